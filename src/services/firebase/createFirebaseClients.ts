import { initializeApp, type FirebaseApp } from 'firebase/app';
import { initializeAuth, type Auth, type Persistence } from 'firebase/auth';
import { getFirestore, type Firestore } from 'firebase/firestore';
import { getFunctions, type Functions } from 'firebase/functions';
import type { AppConfig } from '@/config/appConfig';

export interface FirebaseClients {
  app: FirebaseApp;
  auth: Auth;
  firestore: Firestore;
  functions: Functions;
}

export function createFirebaseClients(
  config: AppConfig,
  persistence: Persistence,
  appName = 'dastak',
): FirebaseClients {
  const app = initializeApp(
    { apiKey: config.FIREBASE_API_KEY, projectId: config.FIREBASE_PROJECT_ID },
    appName,
  );
  return {
    app,
    auth: initializeAuth(app, { persistence }),
    firestore: getFirestore(app),
    functions: getFunctions(app),
  };
}
