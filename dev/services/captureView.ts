import type { ViewCapture } from '@/platform/viewCapture';

import { Buffer } from 'buffer';
import { getFontEmbedCSS, toCanvas } from 'html-to-image';

const MIME_TYPES = { jpg: 'image/jpeg', png: 'image/png' };

/** The styles that a card uses. Copying every computed style takes several times as long. */
const STYLE_PATTERN =
  /^(align-items|background-color|box-sizing|color|(column|row)-gap|display|flex-|font-(family|size)$|height|justify-content|line-height|max-width|overflow-wrap|padding-(bottom|left|right|top)|text-align$|width)/;

/** Every captured view is a row of cards, so the first one's fonts serve them all. */
let fontCss: string | undefined;

export const captureView: ViewCapture = async (
  view,
  { format, height, width },
) => {
  if (!(view instanceof HTMLElement)) {
    throw new TypeError('view is not an HTMLElement, expected a mounted View');
  }
  fontCss ??= await getFontEmbedCSS(view);
  const canvas = await toCanvas(view, {
    canvasHeight: height,
    canvasWidth: width,
    fontEmbedCSS: fontCss,
    includeStyleProperties: [...getComputedStyle(view)].filter((name) =>
      STYLE_PATTERN.test(name),
    ),
    pixelRatio: 1,
  });
  const [, base64] = canvas.toDataURL(MIME_TYPES[format]).split(',');
  return new Uint8Array(Buffer.from(base64, 'base64'));
};
