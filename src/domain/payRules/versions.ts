import type { PayRules } from '@/domain/attendance/payRules';

import { createRulesSelector } from '@/domain/attendance/payRules';
import { ALL_DATES } from '@/domain/time/dates';

export type RuleValues = Omit<PayRules, 'effectiveFrom'>;
export type RuleName = keyof RuleValues;

/** In display order. */
export const RULE_NAMES: RuleName[] = [
  'roundUnitMin',
  'roundInDir',
  'roundOutDir',
  'breakRule',
  'dailyOvertimeThresholdMin',
  'weeklyOvertimeThresholdMin',
  'weekStartDay',
  'leaveDayHours',
];

/** Fixes the key order of a serialised `BreakRule`. */
const BREAK_RULE_KEYS = [
  'type',
  'breakMin',
  'thresholdMin',
  'windowStart',
  'windowEnd',
];

export interface RuleChange {
  effectiveFrom: string;
  /** These apply on every date from `effectiveFrom` on. The other rules keep their history. */
  values: Partial<RuleValues>;
}

function serializeRule(value: RuleValues[RuleName]): string {
  return JSON.stringify(value, BREAK_RULE_KEYS);
}

export function listDifferentRules(
  left: RuleValues,
  right: RuleValues,
): RuleName[] {
  return RULE_NAMES.filter(
    (name) => serializeRule(left[name]) !== serializeRule(right[name]),
  );
}

/** Returns the versions that apply from `date` on. The first of them starts on `date`. */
function listVersionsFrom(versions: PayRules[], date: string): PayRules[] {
  return [
    { ...createRulesSelector(versions)(date), effectiveFrom: date },
    ...versions.filter(({ effectiveFrom }) => effectiveFrom > date),
  ];
}

/** Returns the versions that apply before `date`. The first stored version covers all earlier dates. */
function listVersionsBefore(versions: PayRules[], date: string): PayRules[] {
  const [firstVersion, ...laterVersions] = versions;
  return [
    { ...firstVersion, effectiveFrom: ALL_DATES.startDate },
    ...laterVersions,
  ].filter(({ effectiveFrom }) => effectiveFrom < date);
}

function dropRepeatedVersions(versions: PayRules[]): PayRules[] {
  return versions.filter(
    (version, index) =>
      index === 0 ||
      listDifferentRules(versions[index - 1], version).length > 0,
  );
}

/** Returns the versions after `change`. Both `versions` and the result are earliest first. */
export function applyRuleChange(
  versions: PayRules[],
  { effectiveFrom, values }: RuleChange,
): PayRules[] {
  const changedVersions = listVersionsFrom(versions, effectiveFrom).map(
    (version) => ({ ...version, ...values }),
  );
  return dropRepeatedVersions([
    ...listVersionsBefore(versions, effectiveFrom),
    ...changedVersions,
  ]);
}

/** Returns each rule that `change` alters on at least one date, with the versions whose value it overwrites. */
export function listOverwrittenRules(
  versions: PayRules[],
  { effectiveFrom, values }: RuleChange,
): { name: RuleName; oldVersions: PayRules[] }[] {
  const affectedVersions = listVersionsFrom(versions, effectiveFrom);
  return RULE_NAMES.map((name) => ({
    name,
    oldVersions: affectedVersions.filter((version) =>
      listDifferentRules(version, { ...version, ...values }).includes(name),
    ),
  })).filter(({ oldVersions }) => oldVersions.length > 0);
}
