import type { ProgressListener } from '../orders/stickerBatches';
import type { TextOutput } from './session';

const LOG_STEP_PERCENT = 10;

/** Rewrites one line in a terminal. In a log it adds a line for each 10%. */
export function createProgressDisplay(
  output: TextOutput,
  label: string,
  totalCount: number,
): ProgressListener {
  const stepPercent = output.isTTY ? 1 : LOG_STEP_PERCENT;
  let shownStep = -1;
  return (completedCount) => {
    const percent = Math.floor((100 * completedCount) / totalCount);
    const step = Math.floor(percent / stepPercent);
    if (step === shownStep) return;
    shownStep = step;
    const lineEnd = output.isTTY && completedCount < totalCount ? '\r' : '\n';
    output.write(`${label}: ${completedCount}/${totalCount} (${percent}%)${lineEnd}`);
  };
}
