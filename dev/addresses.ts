import { FUNCTIONS_REGION } from '@dastak/domain/region';
import { emulators } from '../firebase.dev.json';

export const PROJECT_ID = 'demo-dastak';
export const LOOPBACK_HOST = '127.0.0.1';
export const CONSOLE_PORT = 4100;
export const CONSOLE_URL = `http://${LOOPBACK_HOST}:${CONSOLE_PORT}`;
export const AUTH_PORT = emulators.auth.port;
export const FIRESTORE_PORT = emulators.firestore.port;
const FUNCTIONS_PORT = emulators.functions.port;
export const FUNCTIONS_URL = `http://${LOOPBACK_HOST}:${FUNCTIONS_PORT}/${PROJECT_ID}/${FUNCTIONS_REGION}`;
