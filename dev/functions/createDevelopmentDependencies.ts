import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { write } from 'firebase-functions/logger';
import type { Clock, Dependencies } from '../../functions/src/dependencies';
import { createLogger, type Logger } from '../../functions/src/platform/logger';
import type { Settings } from '../../functions/src/settings';
import { createFakePaymentGateway } from '../../test/fakes/createFakePaymentGateway';
import { createFakePushSender } from '../../test/fakes/createFakePushSender';
import { AUTH_PORT, FIRESTORE_PORT, LOOPBACK_HOST, PROJECT_ID } from '../addresses';
import { consoleFakeServices } from '../console/consoleClient';
import { adjustableClock } from '../fakes/adjustableClock';
import { createFakeCallGateway } from '../fakes/createFakeCallGateway';
import { createFakeMessagingGateway } from '../fakes/createFakeMessagingGateway';
import type { FakeServices } from '../fakes/fakeServices';
import { DEVELOPMENT_SETTINGS } from '../settings';

interface Overrides {
  projectId?: string;
  services?: FakeServices;
  clock?: Clock;
  logger?: Logger;
  settings?: Settings;
}

/** The emulators and fake gateways. It initialises the default Admin app, so call it once. */
export function createDevelopmentDependencies({
  projectId = PROJECT_ID,
  services = consoleFakeServices,
  clock = adjustableClock,
  logger = createLogger(write),
  settings = DEVELOPMENT_SETTINGS,
}: Overrides = {}): Dependencies {
  process.env.FIRESTORE_EMULATOR_HOST = `${LOOPBACK_HOST}:${FIRESTORE_PORT}`;
  process.env.FIREBASE_AUTH_EMULATOR_HOST = `${LOOPBACK_HOST}:${AUTH_PORT}`;
  process.env.GCLOUD_PROJECT = projectId;
  // These two lines and `serviceAccountId` keep the Admin SDK from querying a metadata server.
  process.env.METADATA_SERVER_DETECTION = 'none';
  delete process.env.K_SERVICE;
  const app = initializeApp({ projectId, serviceAccountId: `development@${projectId}.example` });

  return {
    settings,
    clock,
    logger,
    firestore: getFirestore(app),
    auth: getAuth(app),
    telephony: {
      ...createFakeCallGateway(services, settings),
      ...createFakeMessagingGateway(services),
    },
    paymentGateway: createFakePaymentGateway(services),
    pushSender: createFakePushSender(services),
  };
}
