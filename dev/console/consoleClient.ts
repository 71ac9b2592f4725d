import { CONSOLE_URL } from '../addresses';
import type { FakeServices, Fault } from '../fakes/fakeServices';

/** Calls the dev console's JSON API. */
export async function requestConsole<Result>(
  method: string,
  path: string,
  body?: object,
): Promise<Result> {
  const response = await fetch(`${CONSOLE_URL}/api/${path}`, {
    method,
    headers: { 'content-type': 'application/json' },
    body: body && JSON.stringify(body),
  });
  if (!response.ok)
    throw new Error(
      `${method} /api/${path} returned status=${response.status}: ${await response.text()}`,
    );
  return (await response.json()) as Result;
}

export const consoleFakeServices: FakeServices = {
  getFault: (gatewayName) => requestConsole<Fault>('GET', `faults/${gatewayName}`),
  recordMessage: (message) => requestConsole('POST', 'messages', message),
};
