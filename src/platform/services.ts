import type { ComponentType } from 'react';
import type { CameraService } from './camera';
import type { Clock } from './clock';
import type { CryptoProvider } from './crypto';
import type { SqlConnection } from './database';
import type { DateTimePickerProps } from './dateTimePicker';
import type { FileService } from './files';
import type { KeyStore } from './keyStore';
import type { ModelLoader } from './models';
import type { ViewCapture } from './viewCapture';

export type FeedbackType = 'failure' | 'success';

/** Everything that the device supplies. The entry point passes it to `App`. */
export interface PlatformServices {
  camera: CameraService;
  captureView: ViewCapture;
  clock: Clock;
  crypto: CryptoProvider;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  files: FileService;
  keyStore: KeyStore;
  loadModel: ModelLoader;
  openConnection: () => Promise<SqlConnection>;
  /** Plays the haptic pattern and the sound for `type`. Never throws. */
  playFeedback: (type: FeedbackType) => void;
  /** Makes the system's pickers and dialogs follow the app's theme. */
  setColorScheme: (colorScheme: 'dark' | 'light' | 'system') => void;
  setKeepAwake: (isEnabled: boolean) => void;
  uses24HourClock: () => boolean;
}
