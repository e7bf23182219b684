import type { SqlExecutor } from '@/data/database';

/** Runs `operation`, and resolves SQLite's query plan steps for its statements that match `sqlPattern`. */
export async function listPlanSteps(
  database: SqlExecutor,
  sqlPattern: RegExp,
  operation: (executor: SqlExecutor) => Promise<unknown>,
): Promise<string[]> {
  const planSteps: string[] = [];
  await operation({
    async execute(sql, params) {
      if (sqlPattern.test(sql)) {
        const rows = await database.execute<{ detail: string }>(
          `EXPLAIN QUERY PLAN ${sql}`,
          params,
        );
        planSteps.push(...rows.map(({ detail }) => detail));
      }
      return database.execute(sql, params);
    },
  });
  return planSteps;
}
