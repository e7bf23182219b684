import type { Database as SqlJsDatabase } from 'sql.js';

/** A row that holds this text does not fit in the free space of an existing page. */
export const MULTI_PAGE_TEXT = 'x'.repeat(10_000);

/** Makes SQLite itself fail with "database or disk is full" as soon as a write needs another page. */
export function limitDiskSpace(sqlite: SqlJsDatabase) {
  sqlite.run('VACUUM');
  // SQLite raises a limit below the current size to that size.
  sqlite.run('PRAGMA max_page_count = 1');
}
