import type { LayoutRectangle } from 'react-native';

import { RADII } from '@/assets/theme';

const VERTICAL_MARGIN = 12;
const MAX_WIDTH_FRACTION = 0.68;
const MAX_OVAL_WIDTH = 380;
const OVAL_HEIGHT_RATIO = 1.3;
const MAX_SQUARE_SIZE = 380;

/** The centre and radii, named as in SVG. */
interface Oval {
  cx: number;
  cy: number;
  rx: number;
  ry: number;
}

function getUsableHeight({ height }: LayoutRectangle): number {
  return Math.max(0, height - 2 * VERTICAL_MARGIN);
}

export function fitOval(bounds: LayoutRectangle): Oval {
  const width = Math.min(
    bounds.width * MAX_WIDTH_FRACTION,
    getUsableHeight(bounds) / OVAL_HEIGHT_RATIO,
    MAX_OVAL_WIDTH,
  );
  return {
    cx: bounds.x + bounds.width / 2,
    cy: bounds.y + bounds.height / 2,
    rx: width / 2,
    ry: (width * OVAL_HEIGHT_RATIO) / 2,
  };
}

/** Returns a path that starts at the top and runs clockwise. */
export function getOvalPath({ cx, cy, rx, ry }: Oval): string {
  const arc = `A${rx} ${ry} 0 0 1`;
  return `M${cx} ${cy - ry}${arc} ${cx} ${cy + ry}${arc} ${cx} ${cy - ry}Z`;
}

/** Ramanujan's approximation. */
export function getOvalPerimeter({ rx, ry }: Oval): number {
  return Math.PI * (3 * (rx + ry) - Math.sqrt((3 * rx + ry) * (rx + 3 * ry)));
}

/** Returns the path of a square with rounded corners, centred in `bounds`. */
export function getSquarePath(bounds: LayoutRectangle): string {
  const size = Math.min(
    bounds.width * MAX_WIDTH_FRACTION,
    getUsableHeight(bounds),
    MAX_SQUARE_SIZE,
  );
  const radius = Math.min(RADII.sheet, size / 2);
  const side = size - 2 * radius;
  const arc = `a${radius} ${radius} 0 0 1`;
  return [
    `M${bounds.x + (bounds.width - side) / 2} ${bounds.y + (bounds.height - size) / 2}`,
    `h${side}${arc} ${radius} ${radius}`,
    `v${side}${arc} ${-radius} ${radius}`,
    `h${-side}${arc} ${-radius} ${-radius}`,
    `v${-side}${arc} ${radius} ${-radius}Z`,
  ].join('');
}
