import fc from 'fast-check';

import { addDays } from '@/domain/time/dates';
import { buildPayRules } from '@test/builders/attendance';
import { createKiosk, seedEmployee, seedPunches } from '@test/builders/device';
import { buildShiftDescriptions } from '@test/builders/reports';

import { loadPaidWorkDays } from '../loadPaidWorkDays';

const JANUARY = { endDate: '2027-01-31', startDate: '2027-01-01' };

const januaryDateArbitrary = fc
  .nat(30)
  .map((dayIndex) => addDays(JANUARY.startDate, dayIndex));

const versionsArbitrary = fc.uniqueArray(
  fc
    .record({
      dailyOvertimeThresholdMin: fc.option(fc.integer({ max: 720, min: 60 })),
      effectiveFrom: januaryDateArbitrary,
      weeklyOvertimeThresholdMin: fc.option(fc.integer({ max: 3000, min: 60 })),
      weekStartDay: fc.integer({ max: 7, min: 1 }),
    })
    .map(buildPayRules),
  {
    maxLength: 6,
    minLength: 1,
    selector: ({ effectiveFrom }) => effectiveFrom,
  },
);

/** Resolves a loader for an employee who works 10 h a day from Monday 28 December 2026. */
async function createLoader(dayCount: number) {
  const services = await createKiosk({ weeklyOvertimeThresholdMin: 2400 });
  const { id } = await seedEmployee(services);
  await seedPunches(
    services,
    id,
    ...buildShiftDescriptions('2026-12-28', dayCount, '08:00', '18:00'),
  );
  return async (query: Partial<Parameters<typeof loadPaidWorkDays>[1]>) => {
    const daysByEmployee = await loadPaidWorkDays(services.database, {
      employeeIds: [id],
      range: JANUARY,
      ...query,
    });
    return daysByEmployee.get(id) ?? [];
  };
}

it('uses the earlier days of a week that straddles the start of the range', async () => {
  const loadDays = await createLoader(5);

  expect(await loadDays({})).toMatchObject([
    { date: '2027-01-01', overtimeMin: 600, regularMin: 0 },
  ]);
});

it('applies candidate rules in place of the stored ones', async () => {
  const loadDays = await createLoader(5);
  const payRules = [buildPayRules({ dailyOvertimeThresholdMin: 540 })];

  expect(await loadDays({ payRules })).toMatchObject([
    { overtimeMin: 60, regularMin: 540 },
  ]);
});

it('gives each day the same figures wherever the range is split', async () => {
  const loadDays = await createLoader(35);

  await fc.assert(
    fc.asyncProperty(
      versionsArbitrary,
      januaryDateArbitrary,
      async (payRules, splitDate) => {
        const firstRange = { ...JANUARY, endDate: addDays(splitDate, -1) };
        const secondRange = { ...JANUARY, startDate: splitDate };

        expect([
          ...(await loadDays({ payRules, range: firstRange })),
          ...(await loadDays({ payRules, range: secondRange })),
        ]).toEqual(await loadDays({ payRules }));
      },
    ),
    { numRuns: 100, seed: 1 },
  );
});
