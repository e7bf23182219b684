import fc from 'fast-check';

import { stepMatchThreshold } from '../matchThreshold';

it('raises the threshold by 0.05', () => {
  expect(stepMatchThreshold(0.55, 1)).toBe(0.6);
});

it('reaches only exact values from 0.55 to 0.8', () => {
  fc.assert(
    fc.property(fc.array(fc.constantFrom(-1, 1)), (stepCounts) => {
      const threshold = stepCounts.reduce(stepMatchThreshold, 0.6);

      expect([0.55, 0.6, 0.65, 0.7, 0.75, 0.8]).toContain(threshold);
    }),
    { seed: 1 },
  );
});
