import type { View } from 'react-native';

export interface CaptureOptions {
  format: 'jpg' | 'png';
  /** The image height in pixels. */
  height: number;
  /** The image width in pixels. */
  width: number;
}

/** Encodes `view`, which must be mounted, opaque and `collapsable={false}`, as an image. */
export type ViewCapture = (
  view: View,
  options: CaptureOptions,
) => Promise<Uint8Array>;
