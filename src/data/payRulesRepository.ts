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

/** Replaces the whole version history with `versions`. */
export async function replacePayRules(
  transaction: SqlExecutor,
  versions: PayRules[],
): Promise<void> {
  await transaction.execute('DELETE FROM payRules');
  for (const version of versions) {
    await savePayRules(transaction, version);
  }
}

/** Resolves true once a punch or a day of leave exists for the rules to apply to. */
export async function hasPayRecords(executor: SqlExecutor): Promise<boolean> {
  const rows = await executor.execute(
    'SELECT 1 FROM punches UNION ALL SELECT 1 FROM leaveTaken LIMIT 1',
  );
  return rows.length > 0;
}
