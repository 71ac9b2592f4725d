import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import type { OperatorEnvironment } from './session';

/** Throws for a `demo-` project without an emulator, since such a project exists nowhere else. */
export function describeProject(projectId: string, emulatorHost: string | undefined): string {
  if (emulatorHost) return `${projectId} (emulator at ${emulatorHost})`;
  if (projectId.startsWith('demo-'))
    throw new Error(`project=${projectId} needs FIRESTORE_EMULATOR_HOST, such as 127.0.0.1:8080`);
  return `${projectId} (live)`;
}

/** The Admin SDK uses the operator's Application Default Credentials, or the emulator. */
export const openProject: OperatorEnvironment['openProject'] = (projectId) => {
  const description = describeProject(projectId, process.env.FIRESTORE_EMULATOR_HOST);
  const firestore = getFirestore(initializeApp({ projectId }));
  return { description, context: { firestore, clock: { now: () => Date.now() } } };
};
