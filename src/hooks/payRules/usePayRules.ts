import type { PayRules } from '@/domain/attendance/payRules';

import { useServices } from '@/context/services';
import { useScreenQuery } from '@/hooks/app/useScreenQuery';

import { hasPayRecords, listPayRules } from '@/data/payRulesRepository';
import { createRulesSelector } from '@/domain/attendance/payRules';
import { getLocalNow } from '@/services/clock/localNow';

export interface PayRulesHistory {
  currentRules: PayRules;
  /** False while no punch or leave exists. */
  hasRecords: boolean;
  /** Earliest first. */
  versions: PayRules[];
}

export function usePayRules() {
  const { clock, database } = useServices();
  return useScreenQuery<PayRulesHistory>({
    // A form reads its initial values once, so it must not get the rules from before an import.
    gcTime: 0,
    async queryFn() {
      const versions = await listPayRules(database);
      return {
        currentRules: createRulesSelector(versions)(getLocalNow(clock).date),
        hasRecords: await hasPayRecords(database),
        versions,
      };
    },
    queryKey: ['payRulesHistory'],
  });
}
