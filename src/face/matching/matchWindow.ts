import type { FaceMatch, Gallery } from './gallery';

import { findMatch, scoreGallery } from './gallery';
import { averageVectors } from './vectors';

const MIN_SAMPLE_COUNT = 2;
const MAX_SAMPLE_COUNT = 10;
const EARLY_MATCH_PENALTY = 0.3;
const SMALL_GALLERY_SIZE = 50;
const PENALTY_PER_GALLERY_DOUBLING = 0.015;

/** A mean of few samples is noisy. Returns 0.12 for 2 samples, and 0 for 10. */
function getSampleCountPenalty(sampleCount: number): number {
  return EARLY_MATCH_PENALTY * (1 / sampleCount - 1 / MAX_SAMPLE_COUNT);
}

/** Each employee is another face that a stranger can resemble. Returns 0 up to 50 employees, and 0.04 for 300. */
function getGallerySizePenalty({ employeeIds }: Gallery): number {
  const doublingCount = Math.log2(employeeIds.length / SMALL_GALLERY_SIZE);
  return PENALTY_PER_GALLERY_DOUBLING * Math.max(doublingCount, 0);
}

/**
 * Matches on each employee's mean score over the latest embeddings of one face.
 * Accepting the best single frame would admit far more strangers.
 */
export class MatchWindow {
  match: FaceMatch | null = null;

  private readonly gallery: Gallery;
  private readonly matchThreshold: number;
  private sampleScores: Float32Array[] = [];

  constructor(gallery: Gallery, matchThreshold: number) {
    this.gallery = gallery;
    this.matchThreshold = matchThreshold;
  }

  addEmbedding(embedding: Float32Array): void {
    this.sampleScores = [
      scoreGallery(embedding, this.gallery),
      ...this.sampleScores,
    ].slice(0, MAX_SAMPLE_COUNT);
    const sampleCount = this.sampleScores.length;
    if (sampleCount >= MIN_SAMPLE_COUNT) {
      const minMeanScore =
        this.matchThreshold +
        getSampleCountPenalty(sampleCount) +
        getGallerySizePenalty(this.gallery);
      this.match = findMatch(
        averageVectors(this.sampleScores),
        this.gallery,
        minMeanScore,
      );
    }
  }

  /** Returns `match` if the latest embedding alone matches the same employee. Otherwise clears `match`. */
  confirmLatestEmbedding(): FaceMatch | null {
    const latestMatch =
      this.match &&
      findMatch(this.sampleScores[0], this.gallery, this.matchThreshold);
    if (latestMatch?.employeeId !== this.match?.employeeId) {
      this.match = null;
    }
    return this.match;
  }

  clearSamples(): void {
    this.match = null;
    this.sampleScores = [];
  }
}
