import type { Face } from '../analysis/faceChecks';
import type { FaceMatch } from '../matching/gallery';
import type { TurnDirection } from '../types';
import type { EvidenceDetector } from './evidenceDetector';

import { createBlinkDetector } from './blinkDetector';
import { createTurnDetector } from './turnDetector';

/** Returning to the front from the opposite side is not the required turn. */
const MIN_REQUIRED_TURN_OFFSET = 0.15;
/** Closed eyes and a turned head lower the score by up to this much. */
const EVIDENCE_SCORE_TOLERANCE = 0.2;

function createDetectors(
  requiredTurn: TurnDirection | null,
): EvidenceDetector[] {
  return requiredTurn === null
    ? [
        createBlinkDetector(),
        createTurnDetector('left'),
        createTurnDetector('right'),
      ]
    : [createTurnDetector(requiredTurn, MIN_REQUIRED_TURN_OFFSET)];
}

/**
 * Collects the liveness evidence of one track. Evidence counts only after the
 * caller has identified each of its faces, so that it is bound to one person.
 */
export class LivenessCheck {
  /** Null accepts a blink or a turn in either direction. */
  readonly requiredTurn: TurnDirection | null;

  private detectors: EvidenceDetector[];
  private nearestEmployees: (FaceMatch | null)[] = [];
  private unidentifiedFaces: Face[] = [];

  constructor(requiredTurn: TurnDirection | null) {
    this.requiredTurn = requiredTurn;
    this.detectors = createDetectors(requiredTurn);
  }

  hasEvidence(): boolean {
    return (
      this.nearestEmployees.length > 0 && this.unidentifiedFaces.length === 0
    );
  }

  addFace(face: Face, timeMs: number): void {
    if (this.hasEvidence() || this.unidentifiedFaces.length > 0) {
      return;
    }
    for (const detectEvidence of this.detectors) {
      const evidence = detectEvidence(face, timeMs);
      if (evidence !== null) {
        this.unidentifiedFaces = evidence;
        this.restartDetection();
        return;
      }
    }
  }

  /** Discards a movement in progress, and keeps completed evidence. */
  restartDetection(): void {
    this.detectors = createDetectors(this.requiredTurn);
  }

  getUnidentifiedFace(): Face | null {
    return this.unidentifiedFaces.at(0) ?? null;
  }

  /** Records the employee nearest to the face from `getUnidentifiedFace`. */
  identifyFace(nearestEmployee: FaceMatch | null): void {
    this.unidentifiedFaces.shift();
    this.nearestEmployees.push(nearestEmployee);
  }

  /** Discards the evidence unless each identified face is that of `employeeId`. */
  bindToEmployee(employeeId: string, matchThreshold: number): void {
    const isSameEmployee = this.nearestEmployees.every(
      (nearest) =>
        nearest?.employeeId === employeeId &&
        nearest.matchScore >= matchThreshold - EVIDENCE_SCORE_TOLERANCE,
    );
    if (!isSameEmployee) {
      this.nearestEmployees = [];
      this.unidentifiedFaces = [];
    }
  }
}
