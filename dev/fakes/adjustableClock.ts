import { readFileSync, renameSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import type { Clock } from '../../functions/src/dependencies';

// The emulator runs each function in its own process and `Clock.now` is synchronous, so the offset
// is shared through a file. Only the dev console writes it.
function getOffsetPath(): string {
  return join(process.env.DASTAK_STATE_DIRECTORY ?? '.dastak', 'clock-offset');
}

export function readClockOffsetMs(): number {
  return Number(readFileSync(getOffsetPath(), 'utf8'));
}

export function writeClockOffsetMs(offsetMs: number): void {
  writeFileSync(`${getOffsetPath()}.next`, String(offsetMs));
  renameSync(`${getOffsetPath()}.next`, getOffsetPath());
}

export const adjustableClock: Clock = { now: () => Date.now() + readClockOffsetMs() };
