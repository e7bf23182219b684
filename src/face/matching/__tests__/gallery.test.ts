import fc from 'fast-check';

import { getIdentityVector } from '@dev/simulation/identityVectors';
import {
  buildGalleryOf,
  buildTemplateVectors,
  buildVector,
} from '@test/face/vectors';

import {
  buildGallery,
  findConflictingEmployee,
  findMatch,
  scoreGallery,
} from '../gallery';
import { concatenateVectors, normalizeVector } from '../vectors';

const PROPERTY_OPTIONS = { seed: 7 };
const GALLERY = buildGalleryOf({
  alice: buildVector(1),
  bob: getIdentityVector('bob'),
});

describe('buildGallery', () => {
  it('weights enrolment vectors equally whatever their lengths', () => {
    const [first, second] = [buildVector(1), buildVector(0.5)];
    fc.assert(
      fc.property(fc.integer({ max: 1000, min: 1 }), (scale) => {
        const vectors = concatenateVectors([
          first,
          second.map((value) => value * scale),
        ]);
        const gallery = buildGallery([{ employeeId: 'alice', vectors }]);

        expect(scoreGallery(first, gallery)[0]).toBeCloseTo(
          scoreGallery(second, gallery)[0],
          4,
        );
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('rejects a template that holds a partial vector', () => {
    expect(() =>
      buildGallery([{ employeeId: 'alice', vectors: new Float32Array(130) }]),
    ).toThrow('vectors.length of employee alice is 130');
  });
});

describe('findMatch', () => {
  it.each([
    ['accepts a score at the threshold', [0.6, 0.1], 'alice'],
    ['refuses a score below the threshold', [0.59, 0.1], undefined],
    ['accepts a lead above the margin', [0.7, 0.76], 'bob'],
    ['refuses a lead below the margin', [0.7, 0.74], undefined],
    [
      'applies the margin to a second score below the threshold',
      [0.62, 0.58],
      undefined,
    ],
  ])('%s', (_, scores, expectedId) => {
    expect(findMatch(Float32Array.from(scores), GALLERY, 0.6)?.employeeId).toBe(
      expectedId,
    );
  });

  it('matches a face only to its own template, in any gallery', () => {
    fc.assert(
      fc.property(
        fc.shuffledSubarray([...'abcdefgh']),
        fc.constantFrom(...'abcdefgh'),
        (enrolledIds, id) => {
          const gallery = buildGalleryOf(
            Object.fromEntries(
              enrolledIds.map((enrolledId) => [
                enrolledId,
                getIdentityVector(enrolledId),
              ]),
            ),
          );

          const match = findMatch(
            scoreGallery(getIdentityVector(id), gallery),
            gallery,
            0.6,
          );

          expect(match?.employeeId).toBe(
            enrolledIds.find((enrolledId) => enrolledId === id),
          );
        },
      ),
      PROPERTY_OPTIONS,
    );
  });

  it.each([0, Number.NaN, Infinity])(
    'matches nobody to a model output of %d',
    (value) => {
      const gallery = buildGalleryOf({ alice: buildVector(1) });
      const embedding = normalizeVector(buildVector(1).fill(value));

      expect(
        findMatch(scoreGallery(embedding, gallery), gallery, 0.6),
      ).toBeNull();
    },
  );
});

describe('findConflictingEmployee', () => {
  it('returns the employee whom the face matches', () => {
    expect(
      findConflictingEmployee(
        buildTemplateVectors(buildVector(0.65)),
        GALLERY,
        0.6,
      ),
    ).toBe('alice');
  });

  it('returns null for a face below the threshold', () => {
    expect(
      findConflictingEmployee(
        buildTemplateVectors(buildVector(0.55)),
        GALLERY,
        0.6,
      ),
    ).toBeNull();
  });

  it('ignores the margin between two matching employees', () => {
    const gallery = buildGalleryOf({
      alice: buildVector(1),
      bob: buildVector(0.99),
    });

    expect(
      findConflictingEmployee(
        buildTemplateVectors(buildVector(1)),
        gallery,
        0.6,
      ),
    ).toBe('alice');
  });
});
