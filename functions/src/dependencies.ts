import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';
import type { CallGateway } from './gateways/CallGateway';
import type { MessagingGateway } from './gateways/MessagingGateway';
import type { PaymentGateway } from './gateways/PaymentGateway';
import type { PushSender } from './gateways/PushSender';
import type { Logger } from './platform/logger';
import type { Settings } from './settings';

export interface Clock {
  /** Epoch milliseconds. */
  now: () => number;
}

export type Telephony = CallGateway & MessagingGateway;

/** Everything outside the functions' own code. An entry point supplies it. */
export interface Dependencies {
  settings: Settings;
  firestore: Firestore;
  auth: Auth;
  clock: Clock;
  logger: Logger;
  telephony: Telephony;
  paymentGateway: PaymentGateway;
  /** Absent in production, which has no push vendor. */
  pushSender?: PushSender;
}

export type GetDependencies = () => Dependencies;
