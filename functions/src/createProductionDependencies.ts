import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { write } from 'firebase-functions/logger';
import type { Dependencies } from './dependencies';
import { createMessagingGateway } from './gateways/createMessagingGateway';
import { createSipCallGateway } from './gateways/createSipCallGateway';
import { createLogger } from './platform/logger';
import { parseSettings } from './settings';

export function createProductionDependencies(environment: NodeJS.ProcessEnv): Dependencies {
  const settings = parseSettings(environment);
  const app = initializeApp();
  return {
    settings,
    firestore: getFirestore(app),
    auth: getAuth(app),
    clock: { now: () => Date.now() },
    logger: createLogger(write),
    telephony: { ...createSipCallGateway(settings), ...createMessagingGateway(settings) },
    paymentGateway: {
      // Imported on first use, so that a finder function's cold start loads no shop code.
      async createPaymentLink(request) {
        const { createUpiPaymentGateway } = await import('./gateways/createUpiPaymentGateway');
        return createUpiPaymentGateway(settings).createPaymentLink(request);
      },
    },
  };
}
