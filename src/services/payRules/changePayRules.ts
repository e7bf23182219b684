import type { RuleChange, RuleName } from '@/domain/payRules/versions';
import type { AppServices } from '@/services/appServices';
import type { ProgressListener } from '@/utils/scheduling';

import {
  hasPayRecords,
  listPayRules,
  replacePayRules,
} from '@/data/payRulesRepository';
import {
  applyRuleChange,
  listOverwrittenRules,
} from '@/domain/payRules/versions';
import { ALL_DATES } from '@/domain/time/dates';
import { refreshFlagIndex } from '@/services/attendance/refreshFlagIndex';
import { processEmployeeBatches } from '@/services/reports/reportBatches';

import { getChangeScope } from './changeScope';

/** These only split the worked minutes, so no flag depends on them. */
const OVERTIME_RULE_NAMES: RuleName[] = [
  'dailyOvertimeThresholdMin',
  'weeklyOvertimeThresholdMin',
  'weekStartDay',
];

/** Stores `change`. While no punch or leave exists, it applies to all dates instead of adding a version. */
export function changePayRules(
  { clock, database }: Pick<AppServices, 'clock' | 'database'>,
  change: RuleChange,
  onProgress: ProgressListener,
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const versions = await listPayRules(transaction);
    const hasRecords = await hasPayRecords(transaction);
    const effectiveFrom = hasRecords
      ? change.effectiveFrom
      : ALL_DATES.startDate;
    await replacePayRules(
      transaction,
      applyRuleChange(versions, { ...change, effectiveFrom }),
    );

    const canChangeFlags = listOverwrittenRules(versions, change).some(
      ({ name }) => !OVERTIME_RULE_NAMES.includes(name),
    );
    if (hasRecords && canChangeFlags) {
      const scope = getChangeScope(clock, change);
      await processEmployeeBatches(
        transaction,
        scope,
        onProgress,
        async (employees) => {
          for (const { id } of employees) {
            await refreshFlagIndex(transaction, id, effectiveFrom);
          }
        },
      );
    }
  });
}
