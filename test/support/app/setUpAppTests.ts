import { Agent } from 'node:http';
import { configure } from '@testing-library/react-native';
import { requestConsole } from '../../../dev/console/consoleClient';
import { setFontScale } from './setFontScale';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// Hermes has no Intl.Segmenter, so a screen that uses it must fail here too.
Reflect.deleteProperty(Intl, 'Segmenter');

// Firestore's React Native build uses XMLHttpRequest. xhr2 rejects an empty string as a body.
const NodeXMLHttpRequest = jest.requireActual('xhr2');
// The emulator sometimes resets a reused connection, and Firestore then delays a write by 5 s or more.
NodeXMLHttpRequest.nodejsSet({ httpAgent: new Agent({ keepAlive: false }) });
globalThis.XMLHttpRequest = class extends NodeXMLHttpRequest {
  send(body: unknown) {
    super.send(body || undefined);
  }
} as unknown as typeof XMLHttpRequest;

// Babel can block the event loop past the emulator's keep-alive timeout, which breaks a reused connection.
const nodeFetch = globalThis.fetch;
globalThis.fetch = (url, options) => {
  const headers = new Headers(options?.headers);
  headers.set('connection', 'close');
  return nodeFetch(url, { ...options, headers });
};

// Firestore listeners update the screen at any time, so these updates cannot be wrapped in act().
const printError = console.error;
console.error = (...values: unknown[]) => {
  if (!String(values[0]).includes('act(')) printError(...values);
};

configure({ asyncUtilTimeout: 20_000 });

// React Native's preset reports fontScale=2, which selects the large-text layouts.
beforeEach(() => setFontScale(1));

afterEach(() => requestConsole('POST', 'reset'));
