import { createFreshDevice } from '@test/builders/device';

import { insertEmployee, listEmployees } from '../employeeRepository';

const EMPLOYEE = {
  code: '1',
  createdAt: 0,
  name: "Robert'); DROP TABLE punches;--",
};

let database;

beforeEach(async () => {
  ({ database } = await createFreshDevice());
});

function runFailingTransaction() {
  return database.runTransaction(async (transaction) => {
    await insertEmployee(transaction, EMPLOYEE);
    throw new Error('injected failure');
  });
}

it('rejects with the error that aborted the transaction', async () => {
  await expect(runFailingTransaction()).rejects.toThrow('injected failure');
});

it('hides uncommitted rows from a concurrent read', async () => {
  const [, readResult] = await Promise.allSettled([
    runFailingTransaction(),
    listEmployees(database),
  ]);

  expect(readResult.value).toEqual([]);
});

it('stores SQL syntax in a name as text', async () => {
  await insertEmployee(database, EMPLOYEE);

  expect(await listEmployees(database)).toMatchObject([EMPLOYEE]);
});

it('enforces foreign keys', async () => {
  await expect(
    database.execute("INSERT INTO uiState VALUES ('unknown', 1)"),
  ).rejects.toThrow('FOREIGN KEY');
});
