import { createKiosk, seedEmployee, seedPunches } from '@test/builders/device';
import { JANUARY, JANUARY_QUERY } from '@test/reports/reportDevice';

import { loadReportOverview } from '../loadReportOverview';

const SHIFT = ['in 2027-01-11 09:00', 'out 2027-01-11 17:00'];

let kiosk: Awaited<ReturnType<typeof createKiosk>>;

async function seedWorkingEmployee(fields = {}) {
  const { id } = await seedEmployee(kiosk, fields);
  await seedPunches(kiosk, id, ...SHIFT);
  return id;
}

async function listEmployeeIds(query = JANUARY_QUERY) {
  const { employees } = await loadReportOverview(kiosk, query);
  return employees.map(({ employee }) => employee.id);
}

beforeEach(async () => {
  kiosk = await createKiosk();
});

it('lists an active employee without records', async () => {
  const { id } = await seedEmployee(kiosk);

  expect(await listEmployeeIds()).toEqual([id]);
});

it('lists only the selected employees', async () => {
  await seedWorkingEmployee();
  const id = await seedWorkingEmployee();

  expect(await listEmployeeIds({ employeeIds: [id], range: JANUARY })).toEqual([
    id,
  ]);
});

describe.each([
  ['an inactive', { active: false }],
  ['a deleted', { deletedAt: 1 }],
])('%s employee', (_, fields) => {
  it('is listed with records in the period', async () => {
    const id = await seedWorkingEmployee(fields);

    expect(await listEmployeeIds()).toEqual([id]);
  });

  it('is not listed without records in the period', async () => {
    const { id } = await seedEmployee(kiosk, fields);
    await seedPunches(kiosk, id, 'in 2026-12-31 09:00', 'out 2026-12-31 17:00');

    expect(await listEmployeeIds()).toEqual([]);
  });
});

describe('a report of three batches', () => {
  const yearQuery = {
    employeeIds: null,
    range: { ...JANUARY, endDate: '2027-12-31' },
  };

  beforeEach(async () => {
    for (let index = 0; index < 7; index++) {
      await seedWorkingEmployee();
    }
  });

  it('sums a date over all batches', async () => {
    const { dates } = await loadReportOverview(kiosk, yearQuery);

    expect(dates).toMatchObject([
      { date: '2027-01-11', figures: { workedMin: 7 * 480 } },
    ]);
  });

  it('reports progress after each batch', async () => {
    const fractions: number[] = [];

    await loadReportOverview(kiosk, yearQuery, (fraction) =>
      fractions.push(fraction),
    );

    expect(fractions).toEqual([1 / 3, 2 / 3, 1]);
  });
});
