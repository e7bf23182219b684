import { act } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

/**
 * Simulates Android until `jest.restoreAllMocks`. The returned function presses
 * the back button, and resolves whether a listener handled the press.
 */
export function mockBackButton() {
  const listeners = new Set<() => unknown>();
  jest.replaceProperty(Platform, 'OS', 'android');
  jest
    .spyOn(BackHandler, 'addEventListener')
    .mockImplementation((_name, listener) => {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    });

  return async function pressBackButton() {
    let isHandled = false;
    await act(async () => {
      isHandled = [...listeners].reverse().some((listener) => listener());
    });
    return isHandled;
  };
}
