import { useEffect, useEffectEvent } from 'react';

/** Calls `onTimeout` once after `timeoutMs`. Null cancels the timeout, and a new `restartKey` restarts it. */
export function useTimeout(
  timeoutMs: number | null,
  onTimeout: () => void,
  restartKey?: unknown,
): void {
  const handleTimeout = useEffectEvent(onTimeout);
  useEffect(() => {
    if (timeoutMs === null) {
      return undefined;
    }
    const timeoutId = setTimeout(() => handleTimeout(), timeoutMs);
    return () => clearTimeout(timeoutId);
  }, [timeoutMs, restartKey]);
}
