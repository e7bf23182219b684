import type { Box, FrameRegion } from '@/platform/cameraFrame';
import type { WholeFrame } from './readPhotoFrame';

import { getFaceApiPath } from '../models/modelPaths';
import { buildWholeFrame, readPhotoRegion } from './readPhotoFrame';

const PORTRAIT_SIZE = { height: 480, width: 360 };

/** One box for each person in the group photo whom face-api's tiny detector also finds. */
export const SAMPLE_PORTRAITS: Box[] = [
  { ...PORTRAIT_SIZE, x: 160, y: 430 },
  { ...PORTRAIT_SIZE, x: 1420, y: 220 },
  { ...PORTRAIT_SIZE, x: 1070, y: 250 },
];

/** Returns a copy of the pixels of `region` inside `box`. `region` starts at the frame's origin. */
export function cropRegion(region: FrameRegion, box: Box): FrameRegion {
  const rowLength = box.width * 4;
  const pixels = new Uint8Array(box.height * rowLength);
  for (let row = 0; row < box.height; row++) {
    const start = ((box.y + row) * region.width + box.x) * 4;
    pixels.set(
      region.pixels.subarray(start, start + rowLength),
      row * rowLength,
    );
  }
  return { ...region, ...box, pixels };
}

/** Returns each of `boxes` in a group photo that face-api installs, as a whole frame. */
export function readSampleFrames(boxes: Box[]): WholeFrame[] {
  const photo = readPhotoRegion(getFaceApiPath('demo/sample6.jpg'));
  return boxes.map((box) =>
    buildWholeFrame({ ...cropRegion(photo, box), x: 0, y: 0 }),
  );
}
