import { MAX_MATCH_THRESHOLD, MIN_MATCH_THRESHOLD } from './defaults';

const THRESHOLD_STEP = 0.05;

export function formatMatchThreshold(threshold: number): string {
  return threshold.toFixed(2);
}

/** Moves `threshold` by `stepCount` steps, within the allowed range and without floating-point drift. */
export function stepMatchThreshold(
  threshold: number,
  stepCount: number,
): number {
  const nextThreshold = Number(
    formatMatchThreshold(threshold + stepCount * THRESHOLD_STEP),
  );
  return Math.min(
    MAX_MATCH_THRESHOLD,
    Math.max(MIN_MATCH_THRESHOLD, nextThreshold),
  );
}
