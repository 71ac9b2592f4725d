import type { AppConfig } from '@/config/appConfig';
import type { Device } from './device/Device';
import type { FirebaseClients } from './firebase/createFirebaseClients';

/** Everything outside the app's own code. An entry point supplies it. */
export interface AppDependencies {
  config: AppConfig;
  device: Device;
  firebase: FirebaseClients;
}

/** The first parameter of a repository function. */
export interface OwnerScope extends AppDependencies {
  ownerId: string;
}

/** An entity with its Firestore document id. */
export type WithId<Data> = Data & { id: string };
