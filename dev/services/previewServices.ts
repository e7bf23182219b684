import type { CryptoProvider } from '@/platform/crypto';
import type { SqlConnection } from '@/platform/database';
import type { PlatformServices } from '@/platform/services';

import { camera } from '../camera/cameraService';
import { loadModel } from '../camera/models';
import { activity } from '../device/activity';
import { captureView } from './captureView';
import { clock } from './clock';
import { DateTimePicker } from './DateTimePicker';
import { files } from './files';
import { keyStore } from './keyStore';

export function createPreviewServices(
  connection: SqlConnection,
): PlatformServices {
  return {
    camera,
    captureView,
    clock,
    crypto: crypto as CryptoProvider,
    DateTimePicker,
    files,
    keyStore,
    loadModel,
    openConnection: async () => connection,
    playFeedback(type) {
      activity.feedback.push(type);
    },
    setColorScheme(colorScheme) {
      document.body.style.colorScheme =
        colorScheme === 'system' ? 'light dark' : colorScheme;
    },
    setKeepAwake(isEnabled) {
      activity.isKeptAwake = isEnabled;
    },
    uses24HourClock: () => true,
  };
}
