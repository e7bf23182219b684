import type { PlatformServices } from '@/platform/services';

import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import { Appearance, Linking } from 'react-native';
import { uses24HourClock } from 'react-native-localize';
import { getRandomValues, subtle } from 'react-native-quick-crypto';

import { createAccessRequester, subscribeToAccess } from './camera/access';
import { FaceCamera } from './camera/FaceCamera';
import { QrCamera } from './camera/QrCamera';
import { captureView } from './captureView';
import { clock } from './clock';
import { createFeedbackPlayer } from './createFeedbackPlayer';
import { DateTimePicker } from './DateTimePicker';
import { createOutputFile } from './files/createOutputFile';
import { pickInputFile } from './files/pickInputFile';
import { deleteStaleFiles } from './files/temporaryDirectories';
import { keyStore } from './keyStore';
import { loadModel } from './loadModel';
import { openConnection } from './openConnection';

export const nativeServices: PlatformServices = {
  camera: {
    FaceCamera,
    openSettings: () => Linking.openSettings(),
    QrCamera,
    requestAccess: createAccessRequester(),
    subscribeToAccess,
  },
  captureView,
  clock,
  crypto: { getRandomValues, subtle },
  DateTimePicker,
  files: { createOutputFile, deleteStaleFiles, pickInputFile },
  keyStore,
  loadModel,
  openConnection,
  playFeedback: createFeedbackPlayer(),
  setColorScheme: (colorScheme) =>
    Appearance.setColorScheme(
      colorScheme === 'system' ? 'unspecified' : colorScheme,
    ),
  setKeepAwake: (isEnabled) =>
    isEnabled ? activateKeepAwake() : deactivateKeepAwake(),
  uses24HourClock,
};
