export interface PaymentRequest {
  orderNumber: string;
  amountPaise: number;
}

export interface PaymentGateway {
  /** Returns a URL at which the owner pays. Creating a link charges nothing and can be repeated. */
  createPaymentLink: (request: PaymentRequest) => Promise<string>;
}
