export type PixelFormat = 'ABGR' | 'ARGB' | 'BGRA' | 'RGBA';

/** A rectangle in pixels, measured from the top left. */
export interface Box {
  height: number;
  width: number;
  x: number;
  y: number;
}

/** Upright pixels of the frame region that the `Box` fields describe: 4 bytes each, no row padding. */
export interface FrameRegion extends Box {
  pixelFormat: PixelFormat;
  pixels: Uint8Array;
}

export interface CameraFrame {
  /** Every face in frame coordinates, or null when the platform has no face detector. */
  faceBoxes: Box[] | null;
  height: number;
  /** True when the pixels, and so all coordinates, are flipped horizontally. */
  isMirrored: boolean;
  /**
   * The whole frame when `faceBoxes` is null, the area around the largest face
   * when there is one, and null when `faceBoxes` is empty.
   */
  region: FrameRegion | null;
  width: number;
}
