import { configure } from '@testing-library/react-native';

// The first render of a test file also transforms and loads React Native.
configure({ asyncUtilTimeout: 30_000 });

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
