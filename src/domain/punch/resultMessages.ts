import type { PunchRequest, PunchResult, RecordedOutcome } from './types';

import { PUNCH_ACTION_LABELS } from '@/domain/attendance/labels';

import {
  formatDeviceTime,
  formatDeviceTimeAndDay,
  PUNCH_RESULT_LABELS,
  REFUSAL_MESSAGES,
} from './labels';

export type UnrecordedPunchResult = Exclude<PunchResult, RecordedOutcome>;

/** Returns what the employee should know about a punch that was stored. */
export function listPunchNotices({
  punch,
  summary,
}: RecordedOutcome): string[] {
  const notices: string[] = [];
  if (punch.type === 'out' && summary === null) {
    notices.push('No clock-in found. Tell your manager.');
  }
  if (summary?.isRepeatedOut) {
    notices.push('You had already clocked out. This later time counts.');
  }
  if (punch.clockChange !== null) {
    notices.push(
      'This device’s clock changed. Your manager will check this time.',
    );
  }
  return notices;
}

/** Explains why `request` stored no punch. */
export function describeUnrecordedResult(
  request: PunchRequest,
  result: UnrecordedPunchResult,
  is24Hour: boolean,
): { detail: string; headline: string } {
  switch (result.status) {
    case 'already_in':
      return {
        detail: result.isOutForgotten
          ? 'That shift has no clock-out. Record this punch to start a new one, and tell your manager.'
          : 'This punch isn’t recorded yet. If you’re leaving, cancel and tap Clock Out.',
        headline: `Already clocked in at ${formatDeviceTimeAndDay(result.openPunch, result.today, is24Hour)} – record anyway?`,
      };
    case 'duplicate': {
      const { previousPunch } = result;
      const action = PUNCH_RESULT_LABELS[previousPunch.type].toLowerCase();
      return {
        detail:
          previousPunch.type === request.type
            ? 'That punch is saved, so this one wasn’t recorded.'
            : `That was less than a minute ago, so this ${PUNCH_ACTION_LABELS[request.type]} wasn’t recorded.`,
        headline: `You just ${action} at ${formatDeviceTime(previousPunch, is24Hour)}`,
      };
    }
    case 'failed':
      return { detail: result.message, headline: 'Punch not saved' };
    case 'refused':
      return {
        detail: REFUSAL_MESSAGES[result.refusal],
        headline: 'Punch not saved',
      };
  }
}

/** Returns the labels of the buttons that confirm and decline the follow-up request of `result`. */
export function getAnswerLabels(
  request: PunchRequest,
  result: PunchResult,
): { confirm: string; decline: string } {
  switch (result.status) {
    case 'already_in':
      return { confirm: 'Record anyway', decline: 'Cancel' };
    case 'duplicate':
      return {
        confirm: `Change to ${PUNCH_ACTION_LABELS[request.type]}`,
        decline: `Keep ${PUNCH_ACTION_LABELS[result.previousPunch.type]}`,
      };
    default:
      return { confirm: 'Try again', decline: 'Cancel' };
  }
}
