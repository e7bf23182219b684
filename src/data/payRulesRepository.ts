import type { BreakRule, PayRules } from '@/domain/attendance/payRules';
import type { SqlExecutor } from './database';

import { replaceRow } from './sql';

/** `breakRule` is stored as JSON. */
type PayRulesRow = Omit<PayRules, 'breakRule'> & { breakRule: string };

/** Resolves every version, earliest first. */
export async function listPayRules(executor: SqlExecutor): Promise<PayRules[]> {
  const rows = await executor.execute<PayRulesRow>(
    'SELECT * FROM payRules ORDER BY effectiveFrom',
  );
  return rows.map((row) => ({
    ...row,
    breakRule: JSON.parse(row.breakRule) as BreakRule | null,
  }));
}

/** Stores `rules` in place of any version with the same `effectiveFrom`. */
export function savePayRules(
  executor: SqlExecutor,
  rules: PayRules,
): Promise<void> {
  return replaceRow(executor, 'payRules', {
    ...rules,
    breakRule: JSON.stringify(rules.breakRule),
  });
}
