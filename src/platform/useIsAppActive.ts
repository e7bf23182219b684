import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function subscribeToAppState(listener: () => void) {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** iOS reports `inactive` under a system prompt, where the app is still visible. */
function isAppActive(): boolean {
  return AppState.currentState !== 'background';
}

export function useIsAppActive(): boolean {
  return useSyncExternalStore(subscribeToAppState, isAppActive);
}
