import fc from 'fast-check';

import { buildGalleryOf, buildVector } from '@test/face/vectors';

import { MatchWindow } from '../matchWindow';

function buildWindow(matchScores: number[]): MatchWindow {
  const matchWindow = new MatchWindow(
    buildGalleryOf({ alice: buildVector(1) }),
    0.6,
  );
  matchScores.forEach((matchScore) =>
    matchWindow.addEmbedding(buildVector(matchScore)),
  );
  return matchWindow;
}

describe('MatchWindow', () => {
  it('has no match before the third embedding', () => {
    expect(buildWindow([1, 1]).match).toBeNull();
  });

  it('matches on the mean score', () => {
    expect(buildWindow([0.5, 0.8, 0.8]).match).toEqual({
      employeeId: 'alice',
      matchScore: expect.closeTo(0.7),
    });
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
