import type { Face } from '../analysis/faceChecks';
import type { FaceMatch } from '../matching/gallery';
import type { FaceHint, TurnDirection } from '../types';
import type { RecognitionOptions } from './types';

import { computeMovement } from '../analysis/geometry';
import { LivenessCheck } from '../liveness/livenessCheck';
import { findNearestEmployee, scoreGallery } from '../matching/gallery';
import { MatchWindow } from '../matching/matchWindow';
import { isSameFace } from '../matching/score';

/** A track ends, and its face is cleared from the screen, after this long without a frame. */
export const FRAME_TIMEOUT_MS = 500;

/** A larger movement between two frames, in face sizes, may be another face. */
const MAX_FRAME_MOVEMENT = 0.5;
/** Consecutive frames are nearly identical, and embedding each would miss blinks. */
const UNMATCHED_SAMPLE_INTERVAL_MS = 150;
const MATCHED_SAMPLE_INTERVAL_MS = 1000;

interface Observation {
  face: Face;
  hint: FaceHint | null;
  timeMs: number;
}

/** The identity and liveness of one face over consecutive frames. Calls must not overlap. */
export class FaceTrack {
  /** True once an embedding differs from the track's first. The track is then unusable. */
  hasChangedIdentity = false;
  readonly id: number;

  private firstEmbedding: Float32Array | null = null;
  private isLatestFaceSampled = false;
  private lastSampleTimeMs = -Infinity;
  private latest: Observation | null = null;
  private readonly liveness: LivenessCheck | null;
  private readonly matchWindow: MatchWindow;
  private readonly options: RecognitionOptions;

  constructor(id: number, options: RecognitionOptions) {
    const { gallery, livenessLevel, matchThreshold, pickTurnDirection } =
      options;
    const requiredTurn =
      livenessLevel === 'strict' ? pickTurnDirection() : null;
    this.id = id;
    this.liveness =
      livenessLevel === 'off' ? null : new LivenessCheck(requiredTurn);
    this.matchWindow = new MatchWindow(gallery, matchThreshold);
    this.options = options;
  }

  getEmployeeId(): string | null {
    return this.matchWindow.match?.employeeId ?? null;
  }

  getRequiredTurn(): TurnDirection | null {
    return this.isLive() ? null : (this.liveness?.requiredTurn ?? null);
  }

  isLive(): boolean {
    return this.liveness === null || this.liveness.hasEvidence();
  }

  isContinuedBy({ face, timeMs }: Observation): boolean {
    const latest = this.getFreshObservation(timeMs);
    return (
      latest !== null &&
      computeMovement(latest.face.box, face.box) <= MAX_FRAME_MOVEMENT
    );
  }

  /** Computes at most one embedding, so that a slow device stays within `FRAME_TIMEOUT_MS`. */
  async addObservation(observation: Observation): Promise<void> {
    const { face, hint, timeMs } = observation;
    this.latest = observation;
    this.isLatestFaceSampled = false;

    // A face that is turned away is not matched, but may be completing a head turn.
    if (hint !== null && hint !== 'turned_away') {
      this.matchWindow.clearSamples();
      this.liveness?.restartDetection();
      return;
    }

    this.liveness?.addFace(face, timeMs);
    const evidenceFace = this.liveness?.getUnidentifiedFace();
    if (evidenceFace) {
      await this.identifyEvidence(evidenceFace);
    } else if (hint === null && this.isSampleDue(timeMs)) {
      await this.sampleIdentity(observation);
    }
  }

  async confirmMatch(timeMs: number): Promise<FaceMatch | null> {
    const latest = this.getFreshObservation(timeMs);
    const employeeId = this.getEmployeeId();
    if (latest === null || employeeId === null || !this.isLive()) {
      return null;
    }
    // The embedding of a face that is turned away could read as another identity.
    if (latest.hint !== null) {
      return null;
    }
    if (!this.isLatestFaceSampled) {
      await this.sampleIdentity(latest);
    }
    const match = this.matchWindow.confirmLatestEmbedding();
    return !this.hasChangedIdentity && match?.employeeId === employeeId
      ? match
      : null;
  }

  private getFreshObservation(timeMs: number): Observation | null {
    if (this.latest === null || this.hasChangedIdentity) {
      return null;
    }
    return timeMs - this.latest.timeMs < FRAME_TIMEOUT_MS ? this.latest : null;
  }

  private isSampleDue(timeMs: number): boolean {
    const intervalMs =
      this.matchWindow.match === null
        ? UNMATCHED_SAMPLE_INTERVAL_MS
        : MATCHED_SAMPLE_INTERVAL_MS;
    return timeMs - this.lastSampleTimeMs >= intervalMs;
  }

  private async sampleIdentity({ face, timeMs }: Observation): Promise<void> {
    this.matchWindow.addEmbedding(await this.computeEmbedding(face));
    this.isLatestFaceSampled = true;
    this.lastSampleTimeMs = timeMs;
    this.bindEvidenceToMatch();
  }

  private async identifyEvidence(face: Face): Promise<void> {
    const { gallery } = this.options;
    const scores = scoreGallery(await this.computeEmbedding(face), gallery);
    this.liveness?.identifyFace(findNearestEmployee(scores, gallery));
    this.bindEvidenceToMatch();
  }

  private bindEvidenceToMatch(): void {
    const employeeId = this.getEmployeeId();
    if (employeeId !== null) {
      this.liveness?.bindToEmployee(employeeId, this.options.matchThreshold);
    }
  }

  /** Also updates `hasChangedIdentity`. */
  private async computeEmbedding(face: Face): Promise<Float32Array> {
    const embedding = await this.options.analyzer.computeEmbedding(face);
    this.firstEmbedding ??= embedding;
    this.hasChangedIdentity = !isSameFace(embedding, this.firstEmbedding);
    return embedding;
  }
}
