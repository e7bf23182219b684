import type { AppStateStatus } from 'react-native';

import { AppState } from 'react-native';

const listeners = new Set<(state: AppStateStatus) => void>();

export function setAppState(state: AppStateStatus) {
  AppState.currentState = state;
  listeners.forEach((listener) => listener(state));
}

export function resetAppState() {
  listeners.clear();
  AppState.currentState = 'active';
  jest
    .mocked(AppState.addEventListener)
    .mockImplementation((_type, listener) => {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    });
}
