import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import { Appearance, Linking } from 'react-native';

import { nativeServices } from '../services';

it('keeps the screen awake', () => {
  nativeServices.setKeepAwake(true);

  expect(activateKeepAwake).toHaveBeenCalledTimes(1);
});

it('lets the screen sleep', () => {
  nativeServices.setKeepAwake(false);

  expect(deactivateKeepAwake).toHaveBeenCalledTimes(1);
});

it('opens the system settings', async () => {
  await nativeServices.camera.openSettings();

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

it.each([
  ['dark', 'dark'],
  ['system', 'unspecified'],
])(
  'passes the %s colour scheme to Appearance as %s',
  (colorScheme, expected) => {
    const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

    nativeServices.setColorScheme(colorScheme);

    expect(setColorScheme).toHaveBeenCalledWith(expected);
  },
);
