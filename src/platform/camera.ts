import type { ComponentType } from 'react';
import type { CameraFrame } from './cameraFrame';

export type CameraAccess = 'denied' | 'granted' | 'unavailable';

export type CameraPosition = 'back' | 'front';

/** A camera view fills its parent with a preview that is scaled to cover it. */
interface CameraViewProps {
  isActive: boolean;
  /** Reports a failed session. Remounting the view starts a new session. */
  onError: (error: Error) => void;
}

export interface FaceCameraProps extends CameraViewProps {
  /** The minimum time between the starts of two `onFrame` calls. */
  frameIntervalMs: number;
  /** Frames are dropped until the returned promise settles. */
  onFrame: (frame: CameraFrame) => Promise<void>;
}

export interface QrCameraProps extends CameraViewProps {
  /** Called repeatedly for as long as a code is visible. */
  onCodeScanned: (text: string) => void;
  position: CameraPosition;
}

export interface CameraService {
  FaceCamera: ComponentType<FaceCameraProps>;
  openSettings(): Promise<void>;
  QrCamera: ComponentType<QrCameraProps>;
  /** Resolves the current access. Shows the permission prompt at most once per launch. */
  requestAccess(): Promise<CameraAccess>;
  /** Calls `listener` whenever the access may have changed. Returns the unsubscribe function. */
  subscribeToAccess(listener: () => void): () => void;
}
