import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import { Linking } from 'react-native';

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
