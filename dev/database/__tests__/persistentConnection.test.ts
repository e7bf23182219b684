import initSqlJs from 'sql.js';

import { createDatabase } from '@/data/database';
import { yieldToEventLoop } from '@/utils/scheduling';

import { createPersistentConnection } from '../persistentConnection';

async function openTestDatabase() {
  const { Database } = await initSqlJs();
  let savedFile: Uint8Array | undefined;
  const database = createDatabase(
    createPersistentConnection(new Database(), async (bytes) => {
      await yieldToEventLoop();
      savedFile = bytes;
    }),
  );
  await database.execute('CREATE TABLE items (id INTEGER PRIMARY KEY)');
  const listSavedIds = () =>
    new Database(savedFile)
      .exec('SELECT id FROM items')
      .flatMap(({ values }) => values.flat());
  return { database, listSavedIds };
}

describe('createPersistentConnection', () => {
  it('saves a single write before it resolves', async () => {
    const { database, listSavedIds } = await openTestDatabase();

    await database.execute('INSERT INTO items VALUES (1)');

    expect(listSavedIds()).toEqual([1]);
  });

  it('saves a transaction before it resolves', async () => {
    const { database, listSavedIds } = await openTestDatabase();

    await database.runTransaction(async (transaction) => {
      await transaction.execute('INSERT INTO items VALUES (1)');
      await transaction.execute('INSERT INTO items VALUES (2)');
    });

    expect(listSavedIds()).toEqual([1, 2]);
  });

  it('saves only the write that follows a rolled-back transaction', async () => {
    const { database, listSavedIds } = await openTestDatabase();
    await expect(
      database.runTransaction(async (transaction) => {
        await transaction.execute('INSERT INTO items VALUES (1)');
        await transaction.execute('INSERT INTO items VALUES (1)');
      }),
    ).rejects.toThrow('UNIQUE');

    await database.execute('INSERT INTO items VALUES (2)');

    expect(listSavedIds()).toEqual([2]);
  });

  it('keeps the PRAGMAs after a save', async () => {
    const { database } = await openTestDatabase();
    await database.execute('PRAGMA foreign_keys = ON');

    await database.execute('INSERT INTO items VALUES (1)');

    expect(await database.execute('PRAGMA foreign_keys')).toEqual([
      { foreign_keys: 1 },
    ]);
  });
});
