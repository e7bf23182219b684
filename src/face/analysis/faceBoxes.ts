import type { Box, CameraFrame } from '@/platform/cameraFrame';
import type { Crop, Point } from './geometry';

import { computeMean } from '../statistics';
import {
  computeAngleRad,
  computeCentroid,
  computeDistance,
  mapCropPoint,
} from './geometry';

export const DETECTOR_INPUT = { maxValue: 1, minValue: -1, size: 128 };

/** A logit of 0 is a probability of 0.5. */
const MIN_FACE_LOGIT = 0;
const REGRESSORS_PER_ANCHOR = 16;
/** Boxes whose centres are closer than this fraction of the box size are one face. */
const MAX_SAME_FACE_DISTANCE = 0.5;
const MIN_SIMILAR_SIZE_RATIO = 0.7;

function buildAnchorGrid(gridSize: number, anchorsPerCell: number): Point[] {
  return Array.from(
    { length: gridSize * gridSize * anchorsPerCell },
    (_, index) => {
      const cellIndex = Math.floor(index / anchorsPerCell);
      return {
        x: ((cellIndex % gridSize) + 0.5) / gridSize,
        y: (Math.floor(cellIndex / gridSize) + 0.5) / gridSize,
      };
    },
  );
}

const ANCHORS = [...buildAnchorGrid(16, 2), ...buildAnchorGrid(8, 6)];

/** Returns the smallest square around `box`, which is in the possibly mirrored coordinates of `frame`. */
export function convertBoxToCrop(frame: CameraFrame, box: Box): Crop {
  const centerX = box.x + box.width / 2;
  return {
    angleRad: 0,
    center: {
      x: frame.isMirrored ? frame.width - centerX : centerX,
      y: box.y + box.height / 2,
    },
    size: Math.max(box.width, box.height),
  };
}

function decodeAnchor(
  regressors: Float32Array,
  anchorIndex: number,
  inputCrop: Crop,
): Crop {
  const anchor = ANCHORS[anchorIndex];
  const readValue = (offset: number) =>
    regressors[anchorIndex * REGRESSORS_PER_ANCHOR + offset] /
    DETECTOR_INPUT.size;
  const readPoint = (offset: number) => ({
    x: anchor.x + readValue(offset),
    y: anchor.y + readValue(offset + 1),
  });
  // The regressors start with the centre, the size, the right eye and the left eye.
  return {
    angleRad: computeAngleRad(readPoint(4), readPoint(6)),
    center: mapCropPoint(inputCrop, readPoint(0)),
    size: readValue(2) * inputCrop.size,
  };
}

/** Averages the candidates of each face, which is steadier between frames than the best candidate. */
function mergeCandidates(candidates: Crop[]): Crop[] {
  const clusters: Crop[][] = [];
  for (const candidate of candidates) {
    const cluster = clusters.find(
      ([{ center, size }]) =>
        computeDistance(center, candidate.center) <
        MAX_SAME_FACE_DISTANCE * Math.max(size, candidate.size),
    );
    if (cluster) {
      cluster.push(candidate);
    } else {
      clusters.push([candidate]);
    }
  }
  return clusters.map((cluster) => ({
    angleRad: computeMean(cluster.map(({ angleRad }) => angleRad)),
    center: computeCentroid(cluster.map(({ center }) => center)),
    size: computeMean(cluster.map(({ size }) => size)),
  }));
}

/** Returns one box per face from the outputs of BlazeFace for `inputCrop`. */
export function decodeFaceBoxes(
  [regressors, logits]: Float32Array[],
  inputCrop: Crop,
): Crop[] {
  const candidates: Crop[] = [];
  const anchorCount = logits.length;
  for (let anchorIndex = 0; anchorIndex < anchorCount; anchorIndex++) {
    if (logits[anchorIndex] > MIN_FACE_LOGIT) {
      candidates.push(decodeAnchor(regressors, anchorIndex, inputCrop));
    }
  }
  return mergeCandidates(candidates);
}

/** Returns the largest box and those of similar size, largest first. Smaller faces are people in the background. */
export function selectForegroundBoxes(boxes: Crop[]): Crop[] {
  const sortedBoxes = [...boxes].sort((left, right) => right.size - left.size);
  return sortedBoxes.filter(
    ({ size }) => size >= MIN_SIMILAR_SIZE_RATIO * sortedBoxes[0].size,
  );
}
