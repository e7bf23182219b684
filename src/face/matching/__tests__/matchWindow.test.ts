import fc from 'fast-check';

import { getIdentityVector } from '@dev/simulation/identityVectors';
import { buildGalleryOf, buildVector } from '@test/face/vectors';

import { MatchWindow } from '../matchWindow';

function buildWindow(matchScores: number[], employeeCount = 1): MatchWindow {
  const colleagues = Array.from({ length: employeeCount - 1 }, (_, index) => [
    index,
    getIdentityVector(String(index)),
  ]);
  const gallery = buildGalleryOf({
    ...Object.fromEntries(colleagues),
    alice: buildVector(1),
  });
  const matchWindow = new MatchWindow(gallery, 0.6);
  matchScores.forEach((matchScore) =>
    matchWindow.addEmbedding(buildVector(matchScore)),
  );
  return matchWindow;
}

describe('MatchWindow', () => {
  it('has no match on a single embedding', () => {
    expect(buildWindow([1]).match).toBeNull();
  });

  it('matches on the mean score', () => {
    expect(buildWindow([0.5, 0.8, 0.8]).match).toEqual({
      employeeId: 'alice',
      matchScore: expect.closeTo(0.7),
    });
  });

  it.each([
    [0.9, 2],
    [0.65, 4],
    [0.601, 10],
  ])(
    'matches a steady score of %d after %i embeddings',
    (matchScore, sampleCount) => {
      const matchScores = new Array(sampleCount).fill(matchScore);

      expect(buildWindow(matchScores.slice(1)).match).toBeNull();
      expect(buildWindow(matchScores).match).not.toBeNull();
    },
  );

  it('requires a higher score among 300 employees than among 50', () => {
    const matchScores = new Array(10).fill(0.62);

    expect(buildWindow(matchScores, 50).match).not.toBeNull();
    expect(buildWindow(matchScores, 300).match).toBeNull();
  });

  it('ignores one high score among low scores', () => {
    expect(buildWindow([0.5, 0.5, 0.7]).match).toBeNull();
  });

  it('never confirms a latest embedding that is below the threshold', () => {
    const lowScoreArbitrary = fc.double({ max: 0.59, min: 0, noNaN: true });
    fc.assert(
      fc.property(
        fc.array(fc.constantFrom(0.7, 0.85, 1)),
        lowScoreArbitrary,
        (earlierScores, latestScore) => {
          expect(
            buildWindow([
              ...earlierScores,
              latestScore,
            ]).confirmLatestEmbedding(),
          ).toBeNull();
        },
      ),
      { seed: 7 },
    );
  });

  it('drops the match after a failed confirmation', () => {
    const matchWindow = buildWindow([1, 1, 0.5]);

    matchWindow.confirmLatestEmbedding();

    expect(matchWindow.match).toBeNull();
  });
});
