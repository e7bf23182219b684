import type { GrantUsage } from '@/domain/leave/grantUsage';

import { addDays, addMonths } from '@/domain/time/dates';

const DEFAULT_VALIDITY_MONTH_COUNT = 12;

export function getDefaultExpiry(grantedOn: string): string {
  return addDays(addMonths(grantedOn, DEFAULT_VALIDITY_MONTH_COUNT), -1);
}

export function getDefaultValues(grant: GrantUsage | undefined, today: string) {
  return {
    days: grant ? String(grant.days) : '',
    expiresOn: grant?.expiresOn ?? getDefaultExpiry(today),
    grantedOn: grant?.grantedOn ?? today,
  };
}
