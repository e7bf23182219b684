const TICK_INTERVAL_MS = 250;

/** Calls `listener` several times a second. Polling also notices a changed clock, which a scheduled timeout would not. */
export function subscribeToTicks(listener: () => void): () => void {
  const intervalId = setInterval(listener, TICK_INTERVAL_MS);
  return () => clearInterval(intervalId);
}
