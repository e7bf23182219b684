import type { FaceMatch, Gallery } from './gallery';

import { findMatch, scoreGallery } from './gallery';
import { averageVectors } from './vectors';

const MIN_SAMPLE_COUNT = 3;
const MAX_SAMPLE_COUNT = 5;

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
    if (this.sampleScores.length >= MIN_SAMPLE_COUNT) {
      this.match = findMatch(
        averageVectors(this.sampleScores),
        this.gallery,
        this.matchThreshold,
      );
    }
  }

  /** Returns `match` if the latest embedding alone matches the same employee. Otherwise clears the window. */
  confirmLatestEmbedding(): FaceMatch | null {
    const latestMatch =
      this.match &&
      findMatch(this.sampleScores[0], this.gallery, this.matchThreshold);
    if (latestMatch?.employeeId !== this.match?.employeeId) {
      this.clearSamples();
    }
    return this.match;
  }

  clearSamples(): void {
    this.match = null;
    this.sampleScores = [];
  }
}
