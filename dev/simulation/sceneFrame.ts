import type { Box, CameraFrame, FrameRegion } from '@/platform/cameraFrame';
import type { Scene } from './scene';

const FRAME_WIDTH = 240;
const FRAME_HEIGHT = 320;
const FACE_SIZE_PX = 120;
const STRIPE_HEIGHT_PX = 4;
const MEAN_LEVEL = 130;
const STRIPE_AMPLITUDE = 40;
const BLUE_CHANNEL = 2;

function getFaceBox({ distance, offsetX }: Scene): Box {
  const size = FACE_SIZE_PX / distance;
  return {
    height: size,
    width: size,
    x: (FRAME_WIDTH - size) / 2 + offsetX * FRAME_WIDTH,
    y: (FRAME_HEIGHT - size) / 2,
  };
}

/** Stripes pass the sharpness check, and a smooth gradient fails it. */
function getRowLevel({ brightness, isBlurred }: Scene, row: number): number {
  const stripe = Math.floor(row / STRIPE_HEIGHT_PX) % 2 === 0 ? 1 : -1;
  const gradient = (2 * row) / FRAME_HEIGHT - 1;
  return (
    brightness *
    (MEAN_LEVEL +
      (isBlurred ? gradient * MEAN_LEVEL : stripe * STRIPE_AMPLITUDE))
  );
}

function renderRegion(scene: Scene, sceneIndex: number): FrameRegion {
  const packedPixels = new Uint32Array(FRAME_WIDTH * FRAME_HEIGHT);
  for (let row = 0; row < FRAME_HEIGHT; row++) {
    const level = getRowLevel(scene, row);
    const [pixel] = new Uint32Array(
      Uint8ClampedArray.of(level, level, sceneIndex, 255).buffer,
    );
    packedPixels.fill(pixel, row * FRAME_WIDTH, (row + 1) * FRAME_WIDTH);
  }
  return {
    height: FRAME_HEIGHT,
    pixelFormat: 'RGBA',
    pixels: new Uint8Array(packedPixels.buffer),
    width: FRAME_WIDTH,
    x: 0,
    y: 0,
  };
}

/**
 * Returns a frame whose pixels are a test pattern: the green channel feeds the
 * quality checks, and the blue channel is `sceneIndex`, from 0 to 255.
 */
export function renderSceneFrame(
  scene: Scene,
  sceneIndex: number,
): CameraFrame {
  const frame = { height: FRAME_HEIGHT, isMirrored: false, width: FRAME_WIDTH };
  if (scene.identity === null) {
    return { ...frame, faceBoxes: [], region: null };
  }
  const box = getFaceBox(scene);
  return {
    ...frame,
    faceBoxes: scene.hasSecondFace ? [box, { ...box, x: 0, y: 0 }] : [box],
    region: renderRegion(scene, sceneIndex),
  };
}

/** Reads `sceneIndex` from the centre of a square RGB model input whose values span 0 to `maxValue`. */
export function readSceneIndex(
  input: Float32Array,
  { maxValue, size }: { maxValue: number; size: number },
): number {
  const centerPixelIndex = (size / 2) * size + size / 2;
  return Math.round(
    (input[centerPixelIndex * 3 + BLUE_CHANNEL] / maxValue) * 255,
  );
}
