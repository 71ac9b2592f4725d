import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import type { AppConfig } from '@/config/appConfig';
import type { FirebaseClients } from '@/services/firebase/createFirebaseClients';
import { AUTH_PORT, FIRESTORE_PORT, FUNCTIONS_URL, LOOPBACK_HOST, PROJECT_ID } from './addresses';

export const DEVELOPMENT_APP_CONFIG: AppConfig = {
  FIREBASE_API_KEY: 'development-api-key',
  FIREBASE_PROJECT_ID: PROJECT_ID,
  PUBLIC_BASE_URL: FUNCTIONS_URL,
};

/** Callables need no connection step: they are addressed through `PUBLIC_BASE_URL`. */
export function connectToEmulators(clients: FirebaseClients): FirebaseClients {
  connectAuthEmulator(clients.auth, `http://${LOOPBACK_HOST}:${AUTH_PORT}`, {
    disableWarnings: true,
  });
  connectFirestoreEmulator(clients.firestore, LOOPBACK_HOST, FIRESTORE_PORT);
  return clients;
}
