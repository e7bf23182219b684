import type { PunchRequest, PunchResult } from '@/domain/punch/types';

import { getFollowUpRequest } from '@/domain/punch/followUp';
import { SECOND_MS } from '@/domain/time/units';

export const RECOGNITION_TIMEOUT_MS = 5 * SECOND_MS;
export const LIVENESS_TIMEOUT_MS = 8 * SECOND_MS;
/** How long a failed tap is explained, and its type carried to QR or PIN. */
export const FAILED_TAP_DURATION_MS = 8 * SECOND_MS;
/** A verified identity lasts this long, so that the next person cannot use it. */
export const QUESTION_TIMEOUT_MS = 10 * SECOND_MS;

/** The QR and PIN screens close after this long without input. */
export const IDLE_TIMEOUT_MS = 30 * SECOND_MS;

const SUCCESS_DURATION_MS = 3 * SECOND_MS;
/** For the explanation of a punch that was not stored. */
const NOTICE_DURATION_MS = 5 * SECOND_MS;

export function getResultDurationMs(
  request: PunchRequest,
  result: PunchResult,
): number {
  if (getFollowUpRequest(request, result) !== null) {
    return QUESTION_TIMEOUT_MS;
  }
  return result.status === 'recorded'
    ? SUCCESS_DURATION_MS
    : NOTICE_DURATION_MS;
}
