import type { GrantUsage } from '@/domain/leave/grantUsage';

import { addDays, addMonths } from '@/domain/time/dates';

const DEFAULT_VALIDITY_MONTH_COUNT = 12;

export function getDefaultValues(grant: GrantUsage | undefined, today: string) {
  return {
    days: grant ? String(grant.days) : '',
    expiresOn:
      grant?.expiresOn ??
      addDays(addMonths(today, DEFAULT_VALIDITY_MONTH_COUNT), -1),
    grantedOn: grant?.grantedOn ?? today,
  };
}
