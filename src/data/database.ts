import type { SqlConnection, SqlValue } from '@/platform/database';

import { createTaskQueue } from '@/utils/scheduling';

/** The database, or one open transaction on it. Repositories accept either. */
export interface SqlExecutor {
  execute<Row = never>(sql: string, params?: SqlValue[]): Promise<Row[]>;
}

export interface Database extends SqlExecutor {
  /**
   * Runs `work` atomically and resolves after the commit. Other callers wait
   * until then, so `work` must use `transaction`: using the database deadlocks.
   */
  runTransaction<Result>(
    work: (transaction: SqlExecutor) => Promise<Result>,
  ): Promise<Result>;
}

export function createDatabase(connection: SqlConnection): Database {
  const enqueueTask = createTaskQueue();
  const executor: SqlExecutor = {
    execute: <Row>(sql: string, params: SqlValue[] = []) =>
      connection.execute(sql, params) as Promise<Row[]>,
  };

  return {
    execute: (sql, params) => enqueueTask(() => executor.execute(sql, params)),
    runTransaction: (work) =>
      enqueueTask(async () => {
        try {
          await executor.execute('BEGIN');
          const result = await work(executor);
          await executor.execute('COMMIT');
          return result;
        } catch (error) {
          // After a full disk SQLite has already rolled back, so ROLLBACK fails.
          await executor.execute('ROLLBACK').catch(() => undefined);
          throw error;
        }
      }),
  };
}
