import type { Landmark, Landmarks } from '@/face/analysis/landmarks';
import type { Scene } from './scene';

import {
  CROP_TO_FACE_RATIO,
  LANDMARK_INPUT,
  MESH_INDEXES,
} from '@/face/analysis/landmarks';

const MESH_POINT_COUNT = 468;

// Lengths are in face heights, from the centre of the face.
const CAMERA_DISTANCE = 4;
const OPEN_EYE_HEIGHT = 0.05;
const CLOSED_EYE_HEIGHT = 0.01;
const EYE_Y = -0.18;
const EYE_AND_MOUTH_Z = -0.05;

function buildHead(areEyesOpen: boolean): Landmarks {
  const eyelidOffset = (areEyesOpen ? OPEN_EYE_HEIGHT : CLOSED_EYE_HEIGHT) / 2;
  const z = EYE_AND_MOUTH_Z;
  return {
    chin: { x: 0, y: 0.5, z },
    forehead: { x: 0, y: -0.5, z },
    leftCheek: { x: 0.42, y: 0, z: 0.15 },
    leftEyeBottom: { x: 0.18, y: EYE_Y + eyelidOffset, z },
    leftEyeInner: { x: 0.1, y: EYE_Y, z },
    leftEyeOuter: { x: 0.26, y: EYE_Y, z },
    leftEyeTop: { x: 0.18, y: EYE_Y - eyelidOffset, z },
    mouthLeft: { x: 0.144, y: 0.216, z },
    mouthRight: { x: -0.144, y: 0.216, z },
    noseBase: { x: 0, y: 0.1, z: -0.15 },
    noseTip: { x: 0, y: 0.06, z: -0.27 },
    rightCheek: { x: -0.42, y: 0, z: 0.15 },
    rightEyeBottom: { x: -0.18, y: EYE_Y + eyelidOffset, z },
    rightEyeInner: { x: -0.1, y: EYE_Y, z },
    rightEyeOuter: { x: -0.26, y: EYE_Y, z },
    rightEyeTop: { x: -0.18, y: EYE_Y - eyelidOffset, z },
  };
}

function rotatePoint(
  { x, y, z }: Landmark,
  { pitchDeg, yawDeg }: Scene,
): Landmark {
  const pitchRad = (pitchDeg * Math.PI) / 180;
  const yawRad = (yawDeg * Math.PI) / 180;
  const pitchedZ = z * Math.cos(pitchRad) - y * Math.sin(pitchRad);
  return {
    x: x * Math.cos(yawRad) - pitchedZ * Math.sin(yawRad),
    y: y * Math.cos(pitchRad) + z * Math.sin(pitchRad),
    z: x * Math.sin(yawRad) + pitchedZ * Math.cos(yawRad),
  };
}

/** Returns Face Mesh's coordinate tensor for the head in `scene`, given a crop around its face box. */
export function projectHead(scene: Scene): Float32Array {
  const head: Record<string, Landmark> = buildHead(
    scene.areEyesOpen || scene.isPhoto,
  );
  const faceSizePx = LANDMARK_INPUT.size / CROP_TO_FACE_RATIO;
  const centerPx = LANDMARK_INPUT.size / 2;

  const coordinates = new Float32Array(MESH_POINT_COUNT * 3);
  for (const [name, meshIndex] of Object.entries(MESH_INDEXES)) {
    const { x, y, z } = rotatePoint(
      scene.isPhoto ? { ...head[name], z: 0 } : head[name],
      scene,
    );
    const scale = (faceSizePx * CAMERA_DISTANCE) / (CAMERA_DISTANCE + z);
    coordinates.set(
      [centerPx + x * scale, centerPx + y * scale, z * faceSizePx],
      meshIndex * 3,
    );
  }
  return coordinates;
}
