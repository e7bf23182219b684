import type { CameraFrame } from '@/platform/cameraFrame';
import type { InferenceModel, ModelLoader } from '@/platform/models';
import type { Face } from './analysis/faceChecks';
import type { Crop } from './analysis/geometry';
import type { FaceHint } from './types';

import { createTaskQueue } from '@/utils/scheduling';

import { EMBEDDING_INPUT, getAlignedCrop } from './analysis/alignment';
import {
  convertBoxToCrop,
  decodeFaceBoxes,
  DETECTOR_INPUT,
  selectForegroundBoxes,
} from './analysis/faceBoxes';
import { getFaceHint } from './analysis/faceChecks';
import { computeMovement } from './analysis/geometry';
import { measureImageQuality } from './analysis/imageQuality';
import {
  decodeLandmarks,
  getLandmarkCrop,
  getOutlineBox,
  LANDMARK_INPUT,
} from './analysis/landmarks';
import { measurePose } from './analysis/pose';
import { createImageTensor, warpCrop } from './analysis/warpCrop';
import { normalizeVector } from './matching/vectors';

/** Landmarks are computed again when the face box misses their outline by more than this. */
const MAX_BOX_ERROR = 0.25;
const MAX_BOX_ANGLE_ERROR_RAD = 0.25;

interface FrameAnalysis {
  /** The largest face. */
  face: Face | null;
  /** Null when `face` is the only foreground face and passes every check. */
  hint: FaceHint | null;
}

/** Keeps no state between calls, and runs overlapping calls in order. */
export interface FaceAnalyzer {
  /** The returned face refers to `frame`, whose pixels must not change afterwards. */
  analyzeFrame(frame: CameraFrame): Promise<FrameAnalysis>;
  /** Resolves a unit vector of `EMBEDDING_LENGTH` floats. */
  computeEmbedding(face: Face): Promise<Float32Array>;
}

function createBoxDetector(model: InferenceModel) {
  const input = createImageTensor(DETECTOR_INPUT);
  return async (frame: CameraFrame): Promise<Crop[]> => {
    if (frame.region === null) {
      return [];
    }
    if (frame.faceBoxes !== null) {
      return frame.faceBoxes.map((box) => convertBoxToCrop(frame, box));
    }
    const crop = convertBoxToCrop(frame, frame.region);
    warpCrop(frame, crop, input);
    return decodeFaceBoxes(await model.run(input.data), crop);
  };
}

function createFaceMeasurer(model: InferenceModel) {
  const input = createImageTensor(LANDMARK_INPUT);
  return async (frame: CameraFrame, faceBox: Crop): Promise<Face | null> => {
    const crop = getLandmarkCrop(faceBox);
    warpCrop(frame, crop, input);
    const landmarks = decodeLandmarks(await model.run(input.data), crop);
    if (landmarks === null) {
      return null;
    }
    return {
      box: getOutlineBox(landmarks),
      frame,
      landmarks,
      pose: measurePose(landmarks),
      quality: measureImageQuality(input),
    };
  };
}

function createEmbedder(model: InferenceModel) {
  const input = createImageTensor(EMBEDDING_INPUT);
  return async ({ frame, landmarks }: Face): Promise<Float32Array> => {
    warpCrop(frame, getAlignedCrop(landmarks), input);
    const [embedding] = await model.run(input.data);
    return normalizeVector(embedding);
  };
}

function isBoxAccurate(faceBox: Crop, outlineBox: Crop): boolean {
  return (
    computeMovement(faceBox, outlineBox) <= MAX_BOX_ERROR &&
    Math.abs(faceBox.angleRad - outlineBox.angleRad) <= MAX_BOX_ANGLE_ERROR_RAD
  );
}

export async function createFaceAnalyzer(
  loadModel: ModelLoader,
): Promise<FaceAnalyzer> {
  const [detectBoxes, measureFace, computeEmbedding] = await Promise.all([
    loadModel('face_detector').then(createBoxDetector),
    loadModel('face_landmarks').then(createFaceMeasurer),
    loadModel('face_embedding').then(createEmbedder),
  ]);

  async function analyzeFrame(frame: CameraFrame): Promise<FrameAnalysis> {
    const boxes = selectForegroundBoxes(await detectBoxes(frame));
    let face = boxes.length > 0 ? await measureFace(frame, boxes[0]) : null;
    if (face !== null && !isBoxAccurate(boxes[0], face.box)) {
      face = await measureFace(frame, face.box);
    }
    if (face === null) {
      return { face, hint: 'no_face' };
    }
    return {
      face,
      hint: boxes.length > 1 ? 'multiple_faces' : getFaceHint(face),
    };
  }

  // The input tensors are reused, so only one call may run at a time.
  const enqueueTask = createTaskQueue();
  return {
    analyzeFrame: (frame) => enqueueTask(() => analyzeFrame(frame)),
    computeEmbedding: (face) => enqueueTask(() => computeEmbedding(face)),
  };
}
