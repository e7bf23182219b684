export type SqlValue = number | string | Uint8Array | null;

export type SqlRow = Record<string, SqlValue>;

/** One SQLite connection. `src/data/database.ts` adds ordering and transactions. */
export interface SqlConnection {
  close(): Promise<void>;
  /** Runs exactly one statement with positional `params` and returns its rows. */
  execute(sql: string, params: SqlValue[]): Promise<SqlRow[]>;
}
