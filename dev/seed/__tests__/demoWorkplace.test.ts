import { listEmployees } from '@/data/employeeRepository';
import { DAY_FLAGS } from '@/domain/attendance/punchLog';
import { ALL_DATES, listDates } from '@/domain/time/dates';
import { loadWorkDays } from '@/services/attendance/loadWorkDays';
import { createFreshDevice } from '@test/builders/device';
import { createFakeClock } from '@test/fakes/fakeClock';

import { generateDemoWorkplace } from '../demoWorkplace';
import { generateWorkplace } from '../generateWorkplace';
import { seedWorkplace } from '../seedWorkplace';

/** New York's clocks change on the Sunday. */
const WEEK_DATES = listDates({
  endDate: '2027-03-17',
  startDate: '2027-03-11',
});

async function loadDemoWorkDays(date: string) {
  const device = await createFreshDevice();
  const { clock, database } = device;
  clock.setTimeZone('America/New_York');
  clock.setTime(`${date}T16:00Z`);
  await seedWorkplace(device, generateDemoWorkplace(clock, 'kiosk'));
  const employees = await listEmployees(database);
  const workDaysByEmployee = await loadWorkDays(database, {
    employeeIds: employees.map(({ id }) => id),
    now: clock.getTime(),
    range: ALL_DATES,
  });
  return [...workDaysByEmployee.values()].flat();
}

describe.each(WEEK_DATES)('the demo workplace on %s', (date) => {
  let workDays: Awaited<ReturnType<typeof loadDemoWorkDays>>;

  beforeAll(async () => {
    workDays = await loadDemoWorkDays(date);
  });

  it('has every flag', () => {
    expect(new Set(workDays.flatMap(({ flags }) => flags))).toEqual(
      new Set(DAY_FLAGS),
    );
  });

  it('has people at work', () => {
    expect(
      workDays.filter(({ state }) => state === 'working').length,
    ).toBeGreaterThanOrEqual(3);
  });
});

describe('generateWorkplace', () => {
  const clock = createFakeClock();

  it('returns the same workplace for the same arguments', () => {
    expect(generateWorkplace(clock, 5, 30)).toEqual(
      generateWorkplace(clock, 5, 30),
    );
  });

  it('generates no punch in the future', () => {
    const punches = generateWorkplace(clock, 25, 7).employees.flatMap(
      (employee) => employee.punches,
    );

    expect(punches.filter(({ rawTime }) => rawTime > clock.getTime())).toEqual(
      [],
    );
  });

  it.each(['code', 'name'] as const)(
    'gives each of 500 employees a different %s',
    (field) => {
      const { employees } = generateWorkplace(clock, 500, 1);

      expect(new Set(employees.map((employee) => employee[field])).size).toBe(
        500,
      );
    },
  );
});
