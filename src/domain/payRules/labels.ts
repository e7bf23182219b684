import type {
  BreakRule,
  RoundingDirection,
} from '@/domain/attendance/payRules';
import type { RuleName, RuleValues } from './versions';

import { formatDurationWithUnits } from '@/domain/time/format';
import { formatCount } from '@/utils/text';

export const RULE_LABELS: Record<RuleName, string> = {
  breakRule: 'Break',
  dailyOvertimeThresholdMin: 'Daily overtime',
  leaveDayHours: 'Leave day',
  roundInDir: 'Clock in',
  roundOutDir: 'Clock out',
  roundUnitMin: 'Round to',
  weeklyOvertimeThresholdMin: 'Weekly overtime',
  weekStartDay: 'Week starts on',
};

export const DIRECTION_LABELS: Record<RoundingDirection, string> = {
  down: 'Round down',
  nearest: 'Nearest',
  up: 'Round up',
};

/** The index is `weekStartDay - 1`. */
export const WEEKDAY_LABELS = [
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
  'Sunday',
];

function formatBreakRule(rule: BreakRule | null): string {
  if (rule === null) {
    return 'None';
  }
  return rule.type === 'window'
    ? `${rule.windowStart}–${rule.windowEnd}`
    : `${rule.breakMin} min after ${formatDurationWithUnits(rule.thresholdMin)}`;
}

function formatOvertimeThreshold(thresholdMin: number | null): string {
  return thresholdMin === null
    ? 'Off'
    : `After ${formatDurationWithUnits(thresholdMin)}`;
}

export function formatRuleValue(name: RuleName, rules: RuleValues): string {
  switch (name) {
    case 'breakRule':
      return formatBreakRule(rules.breakRule);
    case 'dailyOvertimeThresholdMin':
    case 'weeklyOvertimeThresholdMin':
      return formatOvertimeThreshold(rules[name]);
    case 'leaveDayHours':
      return formatCount(rules.leaveDayHours, 'hour');
    case 'roundInDir':
    case 'roundOutDir':
      return DIRECTION_LABELS[rules[name]];
    case 'roundUnitMin':
      return formatCount(rules.roundUnitMin, 'minute');
    case 'weekStartDay':
      return WEEKDAY_LABELS[rules.weekStartDay - 1];
  }
}

/** Returns `15 minutes · break 60 min after 6 h`. */
export function summarizeRounding(rules: RuleValues): string {
  const { breakRule, roundUnitMin } = rules;
  const roundingText =
    roundUnitMin === 1 ? 'No rounding' : formatRuleValue('roundUnitMin', rules);
  const breakText = breakRule
    ? `break ${formatBreakRule(breakRule)}`
    : 'no break';
  return `${roundingText} · ${breakText}`;
}

/** Returns `Off` or `After 8 h a day or 40 h a week`. */
export function summarizeOvertime(rules: RuleValues): string {
  const thresholds: string[] = [];
  if (rules.dailyOvertimeThresholdMin !== null) {
    thresholds.push(
      `${formatDurationWithUnits(rules.dailyOvertimeThresholdMin)} a day`,
    );
  }
  if (rules.weeklyOvertimeThresholdMin !== null) {
    thresholds.push(
      `${formatDurationWithUnits(rules.weeklyOvertimeThresholdMin)} a week`,
    );
  }
  return thresholds.length === 0 ? 'Off' : `After ${thresholds.join(' or ')}`;
}
