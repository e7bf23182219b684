import type { Face } from '../analysis/faceChecks';
import type { TurnDirection } from '../types';
import type { EvidenceDetector } from './evidenceDetector';

/** A turn of about 20°. */
const MIN_NOSE_OFFSET_CHANGE = 0.2;
const MAX_TURN_DURATION_MS = 3000;
const MEDIAN_FRAME_COUNT = 3;

/** A switch between two photos has no samples in the middle of the turn. */
const MIN_INTERMEDIATE_SAMPLE_COUNT = 2;
const INTERMEDIATE_START = 0.25;
const INTERMEDIATE_END = 0.75;

/** `offsets` are the nose offsets from the start of a possible turn to the latest frame. */
function isGradualTurn(offsets: number[]): boolean {
  const [startOffset] = offsets;
  const [endOffset] = offsets.slice(-1);
  const totalChange = endOffset - startOffset;
  if (totalChange < MIN_NOSE_OFFSET_CHANGE) {
    return false;
  }
  const intermediateOffsets = offsets.filter((offset) => {
    const progress = (offset - startOffset) / totalChange;
    return progress > INTERMEDIATE_START && progress < INTERMEDIATE_END;
  });
  return intermediateOffsets.length >= MIN_INTERMEDIATE_SAMPLE_COUNT;
}

/**
 * Detects a head turn in `direction` that ends with a nose offset of at least
 * `minEndOffset` on that side. The evidence is the face at each end of the turn.
 */
export function createTurnDetector(
  direction: TurnDirection,
  minEndOffset = -Infinity,
): EvidenceDetector {
  const getOffset = ({ pose }: Face) =>
    direction === 'left' ? pose.noseOffset : -pose.noseOffset;
  let recentFaces: Face[] = [];
  let turn: { offsets: number[]; startFace: Face; startTimeMs: number } | null =
    null;

  return (face, timeMs) => {
    recentFaces = [...recentFaces, face].slice(-MEDIAN_FRAME_COUNT);
    if (recentFaces.length < MEDIAN_FRAME_COUNT) {
      return null;
    }
    const [, medianFace] = [...recentFaces].sort(
      (first, second) => getOffset(first) - getOffset(second),
    );
    const offset = getOffset(medianFace);

    if (
      turn === null ||
      offset <= turn.offsets[0] ||
      timeMs - turn.startTimeMs > MAX_TURN_DURATION_MS
    ) {
      turn = { offsets: [], startFace: medianFace, startTimeMs: timeMs };
    }
    turn.offsets.push(offset);
    return offset >= minEndOffset && isGradualTurn(turn.offsets)
      ? [turn.startFace, medianFace]
      : null;
  };
}
