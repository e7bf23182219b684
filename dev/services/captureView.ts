import type { ViewCapture } from '@/platform/viewCapture';

import { Buffer } from 'buffer';
import { toCanvas } from 'html-to-image';

const MIME_TYPES = { jpg: 'image/jpeg', png: 'image/png' };

/** html-to-image embeds the fonts that the view uses. */
export const captureView: ViewCapture = async (
  view,
  { format, height, width },
) => {
  if (!(view instanceof HTMLElement)) {
    throw new TypeError('view is not an HTMLElement, expected a mounted View');
  }
  const canvas = await toCanvas(view, {
    canvasHeight: height,
    canvasWidth: width,
    pixelRatio: 1,
  });
  const [, base64] = canvas.toDataURL(MIME_TYPES[format]).split(',');
  return new Uint8Array(Buffer.from(base64, 'base64'));
};
