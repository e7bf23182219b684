import { listEmployees } from '@/data/employeeRepository';
import { listLeaveGrants } from '@/data/leaveGrantRepository';
import { readRoster } from '@/domain/employees/roster/readRoster';
import { createKiosk, seedEmployee } from '@test/builders/device';
import { limitDiskSpace } from '@test/faults/fullDisk';
import {
  dumpDatabase,
  listAtomicityViolations,
} from '@test/faults/statementFailures';

import { importRoster } from '../importRoster';

function buildRoster(...lines: string[]) {
  return readRoster(['Code;Name;Leave days;Leave expiry', ...lines].join('\n'));
}

function buildLargestRoster() {
  return buildRoster(
    ...Array.from(
      { length: 5000 },
      (_, index) => `${index};Person;10;2027-12-31`,
    ),
  );
}

const ROSTER = buildRoster('0047;Amara Okafor;12,5;2027-12-31', '48;Tom Lee;;');

let kiosk: Awaited<ReturnType<typeof createKiosk>>;

beforeEach(async () => {
  kiosk = await createKiosk();
});

it('adds the people as active employees', async () => {
  await importRoster(kiosk, ROSTER);

  expect(await listEmployees(kiosk.database)).toMatchObject([
    { active: true, code: '0047', name: 'Amara Okafor' },
    { active: true, code: '48', name: 'Tom Lee' },
  ]);
});

it('grants leave from today to those who have some', async () => {
  await importRoster(kiosk, ROSTER);

  const [amara, tom] = await listEmployees(kiosk.database);
  expect(
    await listLeaveGrants(kiosk.database, [amara.id, tom.id]),
  ).toMatchObject([
    {
      days: 12.5,
      employeeId: amara.id,
      expiresOn: '2027-12-31',
      grantedOn: '2027-01-12',
    },
  ]);
});

it('changes nothing the second time', async () => {
  await importRoster(kiosk, ROSTER);
  const expectedData = dumpDatabase(kiosk.sqlite);

  await importRoster(kiosk, ROSTER);

  expect(dumpDatabase(kiosk.sqlite)).toEqual(expectedData);
});

it('adds 5,000 people', async () => {
  await importRoster(kiosk, buildLargestRoster());

  expect(await listEmployees(kiosk.database)).toHaveLength(5000);
});

it('is atomic', async () => {
  expect(
    await listAtomicityViolations(kiosk, (services) =>
      importRoster(services, ROSTER),
    ),
  ).toEqual([]);
});

it('adds nobody when the disk fills up', async () => {
  limitDiskSpace(kiosk.sqlite);

  await expect(importRoster(kiosk, buildLargestRoster())).rejects.toThrow(
    'disk is full',
  );

  expect(await listEmployees(kiosk.database)).toEqual([]);
});

describe('beside stored employees', () => {
  beforeEach(async () => {
    await seedEmployee(kiosk, { code: '0031', name: 'Lucía Moreno' });
    await seedEmployee(kiosk, { code: '9', deletedAt: 0, name: 'Hana Sato' });
  });

  it.each(['31;Lucía Moreno;;', '0031;MORENO, Lucia;;'])(
    'recognises %s as already stored',
    async (line) => {
      const plan = await importRoster(kiosk, buildRoster(line));

      expect(plan).toMatchObject({
        errors: [],
        existingEntries: [{ line: 2 }],
        newEntries: [],
      });
    },
  );

  it('adds another person whose code differs only in leading zeros', async () => {
    const plan = await importRoster(kiosk, buildRoster('31;Tom Lee;;'));

    expect(plan.newEntries).toHaveLength(1);
  });

  it.each([
    ['0031;Tom Lee;;', 'Lucía Moreno already has code 0031'],
    ['9;Hana Sato;;', 'stays reserved for Hana Sato'],
    ['50;Tom Lee;5;2027-01-11', 'expired on 11 Jan 2027'],
  ])('refuses %s', async (line, expectedText) => {
    const plan = await importRoster(kiosk, buildRoster(line));

    expect(plan).toMatchObject({
      errors: [{ line: 2, message: expect.stringContaining(expectedText) }],
      newEntries: [],
    });
  });
});
