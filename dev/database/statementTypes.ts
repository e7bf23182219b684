const WRITE_PATTERNS = [
  /^\s*(ALTER|CREATE|DELETE|DROP|INSERT|REPLACE|UPDATE|VACUUM)\b/i,
  /^\s*WITH\b.*\b(DELETE|INSERT|UPDATE)\b/is,
  /^\s*PRAGMA user_version\s*=/i,
];

/** Returns true when `sql` can change the database file. */
export function isWriteStatement(sql: string): boolean {
  return WRITE_PATTERNS.some((pattern) => pattern.test(sql));
}

/** Returns true when `sql` sets an option that lasts only as long as the connection. */
export function isConnectionPragma(sql: string): boolean {
  return /^\s*PRAGMA \w+\s*=/i.test(sql) && !isWriteStatement(sql);
}
