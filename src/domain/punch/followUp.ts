import type { PunchRequest, PunchResult } from './types';

/** Returns the request that the employee can confirm after `result`, or null when `result` is final. */
export function getFollowUpRequest(
  request: PunchRequest,
  result: PunchResult,
): PunchRequest | null {
  switch (result.status) {
    case 'already_in':
      return { ...request, isRepeatConfirmed: true };
    case 'duplicate':
      return result.previousPunch.type === request.type
        ? null
        : { ...request, replacedPunchId: result.previousPunch.id };
    case 'failed':
      return request;
    case 'recorded':
    case 'refused':
      return null;
  }
}
