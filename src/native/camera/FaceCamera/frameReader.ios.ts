import type { Frame, MirrorMode } from 'react-native-vision-camera';
import type { CameraFrame } from '@/platform/cameraFrame';

import {
  CommonResolutions,
  HybridFrameConverter,
} from 'react-native-vision-camera';

import { readRegion } from './readRegion';

/** With `auto`, iOS does not report whether it has mirrored the pixels. */
export const MIRROR_MODE: MirrorMode = 'on';

/** On iOS the preview has the resolution of the frames, and VGA looks blurred. */
export const TARGET_RESOLUTION = CommonResolutions.HD_4_3;

export function readFrame(frame: Frame): CameraFrame {
  'worklet';
  const region = readRegion(
    HybridFrameConverter.convertFrameToImage(frame),
    0,
    0,
  );
  return {
    faceBoxes: null,
    height: region.height,
    isMirrored: true,
    region,
    width: region.width,
  };
}
