import type { QrCameraProps } from '@/platform/camera';

import { useIsAppActive } from '@/platform/useIsAppActive';

import { CameraPreview } from '../CameraPreview';
import { useQrOutput } from './useQrOutput';

export function QrCamera({
  isActive,
  onCodeScanned,
  onError,
  position,
}: QrCameraProps) {
  const isRunning = useIsAppActive() && isActive;
  const output = useQrOutput({
    onError,
    onScan(text) {
      // A result can arrive after the session has stopped.
      if (isRunning && text) {
        onCodeScanned(text);
      }
    },
  });

  return isRunning ? (
    <CameraPreview onError={onError} output={output} position={position} />
  ) : null;
}
