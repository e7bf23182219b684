import type { PunchType } from '@/domain/attendance/types';
import type { PendingTapStep, PunchFlowState, ResultStep } from './types';

interface RootState {
  punchFlow: PunchFlowState;
}

/** Returns the pending tap when its employee is at the camera and has passed the liveness check. */
export function selectConfirmableTap({
  punchFlow: { face, step },
}: RootState): PendingTapStep | null {
  if (step.name !== 'pendingTap' || step.employeeId === null) {
    return null;
  }
  return face.employeeId === step.employeeId && face.isLive ? step : null;
}

/** Returns the type that QR and PIN inherit from a tap. A tap whose face has left passes nothing on. */
export function selectChosenType({
  punchFlow: { face, step },
}: RootState): PunchType | undefined {
  const isTap = step.name === 'failedTap' || step.name === 'pendingTap';
  return isTap && step.trackId === face.trackId ? step.type : undefined;
}

/** Returns the type of the punch that is being verified or saved. */
export function selectBusyType({
  punchFlow: { step },
}: RootState): PunchType | null {
  if (step.name === 'saving') {
    return step.request.type;
  }
  return step.name === 'pendingTap' ? step.type : null;
}

export function selectIsPersonPresent({
  punchFlow: { face, step },
}: RootState): boolean {
  return (
    step.name === 'pendingTap' ||
    (face.hint !== 'no_face' && face.hint !== 'too_far')
  );
}

export function selectResultStep({
  punchFlow: { step },
}: RootState): ResultStep | null {
  return step.name === 'result' ? step : null;
}
