const listeners = new Set<() => void>();

/** Restarts every idle timeout. Call it for input that produces no touch event in the app's window. */
export function reportUserActivity(): void {
  for (const listener of listeners) {
    listener();
  }
}

/** Returns the unsubscribe function. */
export function subscribeToUserActivity(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}
