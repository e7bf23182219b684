import type { FaceCameraProps } from '@/platform/camera';

import { useObservable } from '../../device/observable';
import { cameraSource } from '../cameraSource';
import { MediaView } from '../MediaView';
import { deliverImage } from '../models';
import { SimulatedFaceView } from './SimulatedFaceView';

export function FaceCamera({
  frameIntervalMs,
  isActive,
  onError,
  onFrame,
}: FaceCameraProps) {
  const source = useObservable(cameraSource);
  if (!isActive) {
    return null;
  }
  return source === 'simulated' ? (
    <SimulatedFaceView
      frameIntervalMs={frameIntervalMs}
      onError={onError}
      onFrame={onFrame}
    />
  ) : (
    <MediaView
      frameIntervalMs={frameIntervalMs}
      onError={onError}
      onImage={(image) => deliverImage(image, onFrame)}
      source={source}
    />
  );
}
