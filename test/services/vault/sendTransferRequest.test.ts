import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import { MINUTE_MS } from '@dastak/domain/durations';
import { sendTransferRequest } from '@/services/vault/sendTransferRequest';
import { LOOPBACK_HOST } from '../../../dev/addresses';

globalThis.XMLHttpRequest = jest.requireActual('xhr2');
const server = createServer();

beforeAll(() => once(server.listen(0, LOOPBACK_HOST), 'listening'));
afterEach(() => jest.useRealTimers());
afterAll(() => server.close().closeAllConnections());

/** Resolves when the server has received the request. */
async function startTransfer(body?: Uint8Array<ArrayBuffer>) {
  const abortController = new AbortController();
  const onProgress = jest.fn();
  const result = sendTransferRequest({
    url: `http://${LOOPBACK_HOST}:${(server.address() as AddressInfo).port}/`,
    headers: {},
    body,
    onProgress,
    signal: abortController.signal,
  });
  const [request, response] = (await once(server, 'request')) as [IncomingMessage, ServerResponse];
  return { result, request, response, onProgress, abortController };
}

test('every byte value survives in both directions', async () => {
  const bytes = Uint8Array.from({ length: 256 }, (_, index) => index);
  const { result, request, response } = await startTransfer(bytes);

  response.end(await buffer(request));

  expect(await result).toEqual(bytes);
});

test('the request forbids caching', async () => {
  const { result, request, response } = await startTransfer();
  response.end();
  await result;

  expect(request.headers['cache-control']).toBe('no-store');
});

test('a download reports its progress', async () => {
  const { result, response, onProgress } = await startTransfer();

  response.end('1234');
  await result;

  expect(onProgress).toHaveBeenLastCalledWith(1);
});

test('a refusal keeps its code and details', async () => {
  const { result, response } = await startTransfer();
  const refusal = { code: 'vaultLimitReached', details: { maxCount: 50 } };

  response.writeHead(409).end(JSON.stringify(refusal));

  await expect(result).rejects.toMatchObject(refusal);
});

test('an error page from a proxy is an unknown error', async () => {
  const { result, response } = await startTransfer();

  response.writeHead(502).end('<html>Bad Gateway</html>');

  await expect(result).rejects.toMatchObject({ code: 'unknown' });
});

test('a dropped connection is a timeout', async () => {
  const { result, response } = await startTransfer();

  response.destroy();

  await expect(result).rejects.toMatchObject({ code: 'timeout' });
});

test('a minute without progress is a timeout', async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
  const { result } = await startTransfer();

  jest.advanceTimersByTime(MINUTE_MS);

  await expect(result).rejects.toMatchObject({ code: 'timeout' });
});

test('aborting closes the connection', async () => {
  const { result, response, abortController } = await startTransfer();

  abortController.abort();

  await Promise.all([once(response, 'close'), expect(result).rejects.toThrow()]);
});
