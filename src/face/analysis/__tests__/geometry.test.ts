import type { Point, Quad } from '../geometry';

import fc from 'fast-check';

import {
  computeDistance,
  computeMovement,
  fitCrop,
  mapByHomography,
  mapCropPoint,
} from '../geometry';

const PROPERTY_OPTIONS = { seed: 7 };
const UNIT_SQUARE: Quad = [
  { x: 0, y: 0 },
  { x: 1, y: 0 },
  { x: 1, y: 1 },
  { x: 0, y: 1 },
];

const createNumberArbitrary = (min: number, max: number) =>
  fc.double({ max, min, noNaN: true });
const createPointArbitrary = (min: number, max: number) =>
  fc.record({
    x: createNumberArbitrary(min, max),
    y: createNumberArbitrary(min, max),
  });
const cropArbitrary = fc.record({
  angleRad: createNumberArbitrary(-3, 3),
  center: createPointArbitrary(0, 1000),
  size: createNumberArbitrary(10, 1000),
});

describe('fitCrop', () => {
  it('recovers any crop from the images of its corners', () => {
    fc.assert(
      fc.property(cropArbitrary, (crop) => {
        const fittedCrop = fitCrop(
          UNIT_SQUARE.slice(1),
          UNIT_SQUARE.slice(1).map((point) => mapCropPoint(crop, point)),
        );

        expect(computeMovement(fittedCrop, crop)).toBeCloseTo(0, 6);
        expect(fittedCrop.angleRad).toBeCloseTo(crop.angleRad, 6);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('mapByHomography', () => {
  it('undoes any perspective view of a plane', () => {
    fc.assert(
      fc.property(
        cropArbitrary,
        createPointArbitrary(-0.3, 0.3),
        createPointArbitrary(0, 1),
        (crop, tilt, point) => {
          const projectPoint = ({ x, y }: Point) => {
            const depth = 1 + tilt.x * x + tilt.y * y;
            return mapCropPoint(crop, { x: x / depth, y: y / depth });
          };

          const restoredPoint = mapByHomography(
            UNIT_SQUARE.map(projectPoint) as Quad,
            UNIT_SQUARE,
            projectPoint(point),
          );

          expect(computeDistance(restoredPoint, point)).toBeCloseTo(0, 6);
        },
      ),
      PROPERTY_OPTIONS,
    );
  });
});

describe('computeMovement', () => {
  const crop = { angleRad: 0, center: { x: 0, y: 0 }, size: 100 };

  it('measures a translation in crop sizes', () => {
    expect(computeMovement(crop, { ...crop, center: { x: 30, y: 40 } })).toBe(
      0.5,
    );
  });

  it('measures a change in size against the smaller crop', () => {
    expect(computeMovement(crop, { ...crop, size: 80 })).toBe(0.25);
  });
});
