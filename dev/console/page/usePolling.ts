import { useEffect, useState } from 'react';
import { requestConsole } from '../consoleClient';

const POLL_INTERVAL_MS = 1000;

/** The latest response to `GET /api/<path>`; undefined until the first. */
export function usePolling<Result>(path: string): Result | undefined {
  const [result, setResult] = useState<Result>();
  useEffect(() => {
    function poll(): void {
      requestConsole<Result>('GET', path).then(setResult, console.error);
    }
    poll();
    const timer = setInterval(poll, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [path]);
  return result;
}
