import type { Database, SqlValue } from 'sql.js';

import { types } from 'node:util';
import initSqlJs from 'sql.js';

/** Outlives a connection, as the database file does. */
let database: Database | undefined;
let isOpen = false;

export async function resetSqlite() {
  const sqlJs = await initSqlJs();
  database?.close();
  database = new sqlJs.Database();
}

function toSqlJsValue(value: unknown): SqlValue {
  if (types.isArrayBuffer(value)) {
    return new Uint8Array(value);
  }
  if (
    value === null ||
    typeof value === 'number' ||
    typeof value === 'string'
  ) {
    return value;
  }
  throw new TypeError(`Cannot convert ${String(value)} to any type in variant`);
}

function toNativeRow(row: Record<string, SqlValue>) {
  return Object.fromEntries(
    Object.entries(row).map(([name, value]) => [
      name,
      types.isUint8Array(value) ? value.slice().buffer : value,
    ]),
  );
}

/** The native half of nitro-sqlite, which takes and returns a blob only as an ArrayBuffer. */
export const nitroSqlite = {
  close(name: string) {
    if (!isOpen) {
      throw new Error(`${name} is not open`);
    }
    isOpen = false;
  },
  async executeAsync(name: string, sql: string, params: unknown[]) {
    if (!isOpen || !database) {
      throw new Error(`Database ${name} is not open`);
    }
    const statement = database.prepare(sql, params.map(toSqlJsValue));
    try {
      const results = [];
      while (statement.step()) {
        results.push(toNativeRow(statement.getAsObject()));
      }
      return { results };
    } finally {
      statement.free();
    }
  },
  open: jest.fn<undefined, [name: string, location: string]>((name) => {
    if (isOpen) {
      throw new Error(`Database ${name} is already open`);
    }
    isOpen = true;
  }),
};
