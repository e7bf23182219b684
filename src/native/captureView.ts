import type { View } from 'react-native';
import type { CaptureOptions } from '@/platform/viewCapture';

import { PixelRatio, Platform } from 'react-native';
import { toByteArray } from 'react-native-quick-base64';
import { captureRef } from 'react-native-view-shot';

const JPEG_QUALITY = 0.92;

export async function captureView(
  view: View,
  { format, height, width }: CaptureOptions,
): Promise<Uint8Array> {
  // view-shot takes the size in points on iOS and in pixels on Android.
  const pixelsPerUnit = Platform.OS === 'ios' ? PixelRatio.get() : 1;
  const base64 = await captureRef(view, {
    format,
    height: height / pixelsPerUnit,
    quality: JPEG_QUALITY,
    result: 'base64',
    width: width / pixelsPerUnit,
  });
  return toByteArray(base64);
}
