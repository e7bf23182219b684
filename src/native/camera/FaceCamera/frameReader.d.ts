import type { Frame, MirrorMode, Size } from 'react-native-vision-camera';
import type { CameraFrame } from '@/platform/cameraFrame';

/** The mode that mirrors the front preview and leaves no flip pending on a frame. */
export const MIRROR_MODE: MirrorMode;

export const TARGET_RESOLUTION: Size;

/** A worklet that copies an upright `frame` into plain data. The caller disposes `frame`. */
export function readFrame(frame: Frame): CameraFrame;
