import type { SqlConnection } from '@/platform/database';

import { fileSystem } from '@test/native/fileSystem';
import { nitroSqlite, resetSqlite } from '@test/native/sqlite';

import { openConnection } from '../openConnection';

let connection: SqlConnection;

beforeEach(async () => {
  await resetSqlite();
  connection = await openConnection();
  await connection.execute('CREATE TABLE items (value)', []);
});

it('opens the database in a directory that is excluded from backup', () => {
  const [[, location]] = nitroSqlite.open.mock.calls;

  expect(
    fileSystem.directories.get(`/documents/${location}`)?.isExcludedFromBackup,
  ).toBe(true);
});

it.each([1.5, 'Zoë', null, Uint8Array.of(1, 2)])(
  'round-trips the value %p',
  async (value) => {
    const rows = await connection.execute(
      'INSERT INTO items VALUES (?) RETURNING value',
      [value],
    );

    expect(rows).toEqual([{ value }]);
  },
);

it('binds only the bytes of a subarray', async () => {
  const subarray = Uint8Array.of(1, 2, 3, 4).subarray(1, 3);

  expect(await connection.execute('SELECT ? AS value', [subarray])).toEqual([
    { value: Uint8Array.of(2, 3) },
  ]);
});

it('returns the result of a PRAGMA', async () => {
  await connection.execute('PRAGMA user_version = 7', []);

  expect(await connection.execute('PRAGMA user_version', [])).toEqual([
    { user_version: 7 },
  ]);
});

it('keeps a transaction open across statements', async () => {
  await connection.execute('BEGIN', []);
  await connection.execute('INSERT INTO items VALUES (1)', []);
  await connection.execute('ROLLBACK', []);

  expect(await connection.execute('SELECT * FROM items', [])).toEqual([]);
});

it("rejects with SQLite's message when the storage is full", async () => {
  await connection.execute('PRAGMA max_page_count = 2', []);

  await expect(
    connection.execute('INSERT INTO items VALUES (zeroblob(99999))', []),
  ).rejects.toThrow('database or disk is full');
});

it('opens the database again after close', async () => {
  await connection.close();
  connection = await openConnection();

  expect(await connection.execute('SELECT * FROM items', [])).toEqual([]);
});

it('replaces a connection that is running a statement', async () => {
  const insertion = connection.execute('INSERT INTO items VALUES (1)', []);

  const newConnection = await openConnection();
  await insertion;

  expect(await newConnection.execute('SELECT * FROM items', [])).toEqual([
    { value: 1 },
  ]);
});

it('rejects a statement on a replaced connection', async () => {
  await openConnection();

  await expect(connection.execute('SELECT 1', [])).rejects.toThrow('is closed');
});

it('opens the database after a reload has left its native handle open', async () => {
  await connection.close();
  nitroSqlite.open('clockface.sqlite', 'database');

  connection = await openConnection();

  expect(await connection.execute('SELECT * FROM items', [])).toEqual([]);
});
