import { DomainError } from '@dastak/domain/errors';
import { useRef, useState } from 'react';
import { useDependencies, useIsOffline, useShowNotice } from './useAppContext';
import { useErrorText } from './useErrorText';
import { useHaptics } from './useHaptics';

interface ActionOptions {
  /** Shows the error somewhere specific, such as beside a field. The default is a notice. */
  onError?: (errorText: string, error: unknown) => void;
  worksOffline?: boolean;
  /** For a write that the screen shows before the server confirms it, such as a switch's. */
  allowsConcurrentRuns?: boolean;
}

export interface Action<Arguments extends unknown[]> {
  /** Never rejects, and by default does nothing while a previous run is in progress. */
  run: (...values: Arguments) => Promise<void>;
  /** `run` without its promise, for an event handler. */
  start: (...values: Arguments) => void;
  isBusy: boolean;
}

/** Runs something that the owner asked for: refused offline, once at a time, with its error shown. */
export function useAction<Arguments extends unknown[]>(
  perform: (...values: Arguments) => Promise<unknown>,
  { onError, worksOffline = false, allowsConcurrentRuns = false }: ActionOptions = {},
): Action<Arguments> {
  const { crashReporter } = useDependencies().device;
  const isOffline = useIsOffline();
  const getErrorText = useErrorText();
  const showNotice = useShowNotice();
  const playHaptic = useHaptics();
  const [isBusy, setIsBusy] = useState(false);
  // State changes only on the next render, which a second press can precede.
  const activeRunCount = useRef(0);

  async function run(...values: Arguments): Promise<void> {
    if (activeRunCount.current > 0 && !allowsConcurrentRuns) return;
    activeRunCount.current++;
    setIsBusy(true);
    try {
      if (isOffline && !worksOffline) throw new DomainError('offline');
      await perform(...values);
    } catch (error) {
      if (!(error instanceof DomainError)) crashReporter.report(error);
      playHaptic('error');
      if (onError) onError(getErrorText(error), error);
      else showNotice({ tone: 'error', text: getErrorText(error) });
    } finally {
      activeRunCount.current--;
      setIsBusy(activeRunCount.current > 0);
    }
  }

  return { run, start: (...values) => void run(...values), isBusy };
}
