import type { CameraFrame, FrameRegion } from '@/platform/cameraFrame';

import { readFileSync } from 'node:fs';
import { decode } from 'jpeg-js';

/** The frame of a camera that has no face detector. */
export interface WholeFrame extends CameraFrame {
  region: FrameRegion;
}

export function buildWholeFrame(region: FrameRegion): WholeFrame {
  const { height, width } = region;
  return { faceBoxes: null, height, isMirrored: false, region, width };
}

export function readPhotoRegion(photoPath: string): FrameRegion {
  try {
    const { data, height, width } = decode(readFileSync(photoPath), {
      useTArray: true,
    });
    return { height, pixelFormat: 'RGBA', pixels: data, width, x: 0, y: 0 };
  } catch (error) {
    throw new Error(`${photoPath} is not a readable JPEG file`, {
      cause: error,
    });
  }
}

export function readPhotoFrame(photoPath: string): WholeFrame {
  return buildWholeFrame(readPhotoRegion(photoPath));
}
