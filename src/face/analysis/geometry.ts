import { computeMean } from '../statistics';

export interface Point {
  x: number;
  y: number;
}

/** A rotated square in the coordinates of the unmirrored frame. */
export interface Crop {
  /** The direction of the square's x axis, clockwise from the frame's. */
  angleRad: number;
  center: Point;
  size: number;
}

/** Four points, of which no three are collinear. */
export type Quad = [Point, Point, Point, Point];

export function computeDistance(from: Point, to: Point): number {
  return Math.hypot(to.x - from.x, to.y - from.y);
}

export function computeAngleRad(from: Point, to: Point): number {
  return Math.atan2(to.y - from.y, to.x - from.x);
}

export function computeCentroid(points: Point[]): Point {
  return {
    x: computeMean(points.map(({ x }) => x)),
    y: computeMean(points.map(({ y }) => y)),
  };
}

/** Returns the larger of the translation and the change in size, as a fraction of the smaller crop's size. */
export function computeMovement(from: Crop, to: Crop): number {
  const translation = computeDistance(from.center, to.center);
  const sizeChange = Math.abs(to.size - from.size);
  return Math.max(translation, sizeChange) / Math.min(from.size, to.size);
}

/** Maps `point` from crop coordinates, 0..1 on both axes, to frame coordinates. */
export function mapCropPoint(
  { angleRad, center, size }: Crop,
  point: Point,
): Point {
  const x = (point.x - 0.5) * size;
  const y = (point.y - 0.5) * size;
  return {
    x: center.x + x * Math.cos(angleRad) - y * Math.sin(angleRad),
    y: center.y + x * Math.sin(angleRad) + y * Math.cos(angleRad),
  };
}

/** Returns the crop that maps `cropPoints` to `framePoints` with the least squared error. */
export function fitCrop(cropPoints: Point[], framePoints: Point[]): Crop {
  const cropCentroid = computeCentroid(cropPoints);
  const frameCentroid = computeCentroid(framePoints);
  let dotSum = 0;
  let crossSum = 0;
  let squareSum = 0;
  cropPoints.forEach((cropPoint, index) => {
    const cropX = cropPoint.x - cropCentroid.x;
    const cropY = cropPoint.y - cropCentroid.y;
    const frameX = framePoints[index].x - frameCentroid.x;
    const frameY = framePoints[index].y - frameCentroid.y;
    dotSum += cropX * frameX + cropY * frameY;
    crossSum += cropX * frameY - cropY * frameX;
    squareSum += cropX * cropX + cropY * cropY;
  });

  const angleRad = Math.atan2(crossSum, dotSum);
  const size = Math.hypot(dotSum, crossSum) / squareSum;
  const center = mapCropPoint(
    { angleRad, center: frameCentroid, size },
    { x: 1 - cropCentroid.x, y: 1 - cropCentroid.y },
  );
  return { angleRad, center, size };
}

function computeSignedArea(first: Point, second: Point, third: Point): number {
  return (
    ((second.x - first.x) * (third.y - first.y) -
      (second.y - first.y) * (third.x - first.x)) /
    2
  );
}

/** Returns the unnormalised barycentric coordinates of `point` in the first three corners of the quad. */
function computeBarycentricWeights(
  [first, second, third]: Quad,
  point: Point,
): number[] {
  return [
    computeSignedArea(point, second, third),
    computeSignedArea(first, point, third),
    computeSignedArea(first, second, point),
  ];
}

/**
 * Maps `point` by the homography that maps `source` to `target`. A homography
 * scales each barycentric coordinate by a constant, which the fourth corner fixes.
 */
export function mapByHomography(
  source: Quad,
  target: Quad,
  point: Point,
): Point {
  const sourceCornerWeights = computeBarycentricWeights(source, source[3]);
  const targetCornerWeights = computeBarycentricWeights(target, target[3]);
  const [first, second, third] = computeBarycentricWeights(source, point).map(
    (weight, index) =>
      (weight * targetCornerWeights[index]) / sourceCornerWeights[index],
  );
  const weightSum = first + second + third;
  return {
    x:
      (first * target[0].x + second * target[1].x + third * target[2].x) /
      weightSum,
    y:
      (first * target[0].y + second * target[1].y + third * target[2].y) /
      weightSum,
  };
}
