import { useEffect, useState } from 'react';

/** Epoch milliseconds at render time, with a new render every `intervalMs`. */
export function useCurrentTime(intervalMs: number): number {
  const [, setTickCount] = useState(0);
  useEffect(() => {
    const timer = setInterval(() => setTickCount((count) => count + 1), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);
  return Date.now();
}
