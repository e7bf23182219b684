import type { RuleChange } from '@/domain/payRules/versions';
import type { Clock } from '@/platform/clock';
import type { ReportQuery } from '@/services/reports/reportBatches';

import { getLocalNow } from '@/services/clock/localNow';

/** Returns every employee and the elapsed dates of `change`, which determine the batch size. */
export function getChangeScope(
  clock: Clock,
  { effectiveFrom }: RuleChange,
): ReportQuery {
  const today = getLocalNow(clock).date;
  const endDate = effectiveFrom > today ? effectiveFrom : today;
  return { employeeIds: null, range: { endDate, startDate: effectiveFrom } };
}
