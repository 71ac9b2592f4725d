export type CallGateway = object;
