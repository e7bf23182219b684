import type { Frame, MirrorMode } from 'react-native-vision-camera';
import type { Box, CameraFrame, FrameRegion } from '@/platform/cameraFrame';

import {
  CommonResolutions,
  HybridFrameConverter,
} from 'react-native-vision-camera';
import { createFaceDetector } from 'react-native-vision-camera-face-detector';

import { readRegion } from './readRegion';

/** With `on`, the frame converter mirrors the pixels but ML Kit's boxes stay unmirrored. */
export const MIRROR_MODE: MirrorMode = 'auto';

export const TARGET_RESOLUTION = CommonResolutions.VGA_4_3;

/** The side of the copied region, relative to the longer side of the face box. */
const REGION_SCALE = 2;

const faceDetector = createFaceDetector();

function findLargestBox(boxes: Box[]): Box {
  'worklet';
  return boxes.reduce((largest, box) =>
    box.width * box.height > largest.width * largest.height ? box : largest,
  );
}

function readFaceRegion(frame: Frame, faceBox: Box): FrameRegion {
  'worklet';
  const radius = (Math.max(faceBox.width, faceBox.height) * REGION_SCALE) / 2;
  const centerX = faceBox.x + faceBox.width / 2;
  const centerY = faceBox.y + faceBox.height / 2;
  // `crop` throws for a rectangle that extends outside the image.
  const left = Math.max(0, Math.floor(centerX - radius));
  const top = Math.max(0, Math.floor(centerY - radius));
  const right = Math.min(frame.width, Math.ceil(centerX + radius));
  const bottom = Math.min(frame.height, Math.ceil(centerY + radius));

  const image = HybridFrameConverter.convertFrameToImage(frame);
  try {
    return readRegion(image.crop(left, top, right, bottom), left, top);
  } finally {
    image.dispose();
  }
}

export function readFrame(frame: Frame): CameraFrame {
  'worklet';
  const faceBoxes = faceDetector.detectFaces(frame).map((face) => face.bounds);
  return {
    faceBoxes,
    height: frame.height,
    isMirrored: false,
    region:
      faceBoxes.length > 0
        ? readFaceRegion(frame, findLargestBox(faceBoxes))
        : null,
    width: frame.width,
  };
}
