import fc from 'fast-check';

import { listPunches } from '@/data/punchRepository';
import { insertRows } from '@/data/sql';
import { computeWorkDays } from '@/domain/attendance/computeWorkDays';
import { addDays, isDateInRange, listDates } from '@/domain/time/dates';
import { punchHistoryArbitrary } from '@test/builders/arbitraries';
import { buildPayRules } from '@test/builders/attendance';
import { createKiosk, seedEmployee, seedPunches } from '@test/builders/device';

import { loadEmployeeWorkDays } from '../loadWorkDays';

it('gives any range the days that the full history gives it', async () => {
  const kiosk = await createKiosk();
  const { database } = kiosk;

  await fc.assert(
    fc.asyncProperty(
      punchHistoryArbitrary,
      fc.nat(10),
      async (history, startIndex) => {
        const { id: employeeId } = await seedEmployee(kiosk);
        await insertRows(
          database,
          'punches',
          history.map((punch) => ({
            ...punch,
            deviceMode: 'kiosk',
            employeeId,
            method: 'pin',
          })),
        );
        const startDate = addDays('2027-01-01', startIndex);
        const range = { endDate: addDays(startDate, 1), startDate };
        const punches = await listPunches(database, [employeeId], {
          endTime: Number.MAX_SAFE_INTEGER,
          startTime: 0,
        });
        const expectedDays = computeWorkDays(punches, [buildPayRules()]).filter(
          ({ date }) => isDateInRange(date, range),
        );

        expect(await loadEmployeeWorkDays(database, employeeId, range)).toEqual(
          expectedDays,
        );
      },
    ),
    { numRuns: 300, seed: 1 },
  );
});

it('pairs three unbroken weeks of night shifts with a break after midnight', async () => {
  const kiosk = await createKiosk();
  const { id } = await seedEmployee(kiosk);
  for (const date of listDates({
    endDate: '2027-01-21',
    startDate: '2027-01-01',
  })) {
    const nextDate = addDays(date, 1);
    await seedPunches(
      kiosk,
      id,
      `in ${date} 20:00+14:00`,
      `out ${nextDate} 00:00+14:00`,
      `in ${nextDate} 01:00+14:00`,
      `out ${nextDate} 04:00+14:00`,
    );
  }

  const days = await loadEmployeeWorkDays(kiosk.database, id, {
    endDate: '2027-01-22',
    startDate: '2027-01-21',
  });

  expect(days).toMatchObject([{ date: '2027-01-21', workedMin: 420 }]);
});
