import { setTimeout as sleep } from 'node:timers/promises';

/** Polls `isSatisfied`. `description` completes the timeout's message: "… waiting until". */
export async function waitUntil(
  description: string,
  isSatisfied: () => boolean | Promise<boolean>,
  { timeoutMs = 30_000, pollIntervalMs = 50 } = {},
): Promise<void> {
  const deadline = Date.now() + timeoutMs;
  while (!(await isSatisfied())) {
    if (Date.now() > deadline)
      throw new Error(`Timed out after ${timeoutMs} ms waiting until ${description}`);
    await sleep(pollIntervalMs);
  }
}
