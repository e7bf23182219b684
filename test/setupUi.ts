import { timeoutManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';

// The first render of a test file also transforms and loads React Native.
configure({ asyncUtilTimeout: 120_000 });

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// An unused query is collected after 5 minutes, and its timer would keep Jest running until then.
timeoutManager.setTimeoutProvider<NodeJS.Timeout>({
  clearInterval: (timer) => clearInterval(timer),
  clearTimeout: (timer) => clearTimeout(timer),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs).unref(),
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
});
