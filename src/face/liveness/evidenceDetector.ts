import type { Face } from '../analysis/faceChecks';

/**
 * Receives each face of one track in order. When `face` completes a movement
 * that a photo cannot make, returns the faces that show the movement.
 */
export type EvidenceDetector = (face: Face, timeMs: number) => Face[] | null;
