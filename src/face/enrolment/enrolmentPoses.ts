import type { FacePose } from '../analysis/pose';
import type { EnrolmentPose } from '../types';

/** In the order in which they are requested. */
export const ENROLMENT_POSES: EnrolmentPose[] = [
  'front',
  'left',
  'right',
  'up',
  'down',
];

/** The front pose has no pitch limit, because a device can be held low or mounted high. */
const MAX_FRONT_YAW_DEG = 12;
const MIN_YAW_CHANGE_DEG = 9;
const MIN_PITCH_CHANGE_DEG = 5;

/**
 * Returns the enrolment pose that `pose` shows, relative to the person's own
 * `frontPose`. While `frontPose` is null, only `front` is recognised.
 */
export function classifyPose(
  pose: FacePose,
  frontPose: FacePose | null,
): EnrolmentPose | null {
  if (frontPose === null) {
    return Math.abs(pose.yawDeg) <= MAX_FRONT_YAW_DEG ? 'front' : null;
  }
  const yawProgress = (pose.yawDeg - frontPose.yawDeg) / MIN_YAW_CHANGE_DEG;
  const pitchProgress =
    (pose.pitchDeg - frontPose.pitchDeg) / MIN_PITCH_CHANGE_DEG;
  if (Math.abs(yawProgress) < 1 && Math.abs(pitchProgress) < 1) {
    return 'front';
  }
  if (Math.abs(yawProgress) >= Math.abs(pitchProgress)) {
    return yawProgress > 0 ? 'left' : 'right';
  }
  return pitchProgress > 0 ? 'up' : 'down';
}
