import type { LivenessLevel } from '@/domain/settings/types';
import type { FaceAnalyzer } from '../faceAnalyzer';
import type { Gallery } from '../matching/gallery';
import type { TurnDirection } from '../types';

export interface RecognitionOptions {
  analyzer: FaceAnalyzer;
  gallery: Gallery;
  livenessLevel: LivenessLevel;
  matchThreshold: number;
  /** Called once per track when `livenessLevel` is `strict`. It should be random. */
  pickTurnDirection: () => TurnDirection;
}
