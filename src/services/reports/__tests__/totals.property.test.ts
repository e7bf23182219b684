import fc from 'fast-check';

import { insertLeaveTaken } from '@/data/leaveTakenRepository';
import { insertRows } from '@/data/sql';
import { addDays } from '@/domain/time/dates';
import { sumValues } from '@/utils/collections';
import {
  payRulesArbitrary,
  punchHistoryArbitrary,
} from '@test/builders/arbitraries';
import { seedEmployee } from '@test/builders/device';
import { seedGrant } from '@test/builders/leave';
import {
  readCsvRows,
  readSheetValues,
  sumColumn,
} from '@test/reports/readExports';
import { createReportDevice } from '@test/reports/reportDevice';

import { loadReportOverview } from '../loadReportOverview';

/** A year, so that four employees take two batches. It starts within their history. */
const QUERY = {
  employeeIds: null,
  range: { endDate: '2028-01-02', startDate: '2027-01-03' },
};

const HOUR_COLUMNS = [
  ['workedMin', 'Worked hours'],
  ['regularMin', 'Regular hours'],
  ['overtimeMin', 'Overtime hours'],
  ['leaveMin', 'Leave hours'],
  ['paidMin', 'Worked + leave hours'],
] as const;

const leaveArbitrary = fc.uniqueArray(
  fc.record({
    date: fc.nat(20).map((dayIndex) => addDays('2027-01-01', dayIndex)),
    days: fc.constantFrom(0.5, 1),
  }),
  { maxLength: 5, selector: ({ date }) => date },
);

const workplaceArbitrary = fc.record({
  employees: fc.array(
    fc.record({ leave: leaveArbitrary, punches: punchHistoryArbitrary }),
    { maxLength: 5 },
  ),
  otherRules: fc.record({
    dailyOvertimeThresholdMin: fc.option(fc.integer({ max: 600, min: 60 })),
    leaveDayHours: fc.constantFrom(7.25, 7.6, 8),
    weeklyOvertimeThresholdMin: fc.option(fc.integer({ max: 2400, min: 60 })),
  }),
  payRules: payRulesArbitrary,
});

type Workplace =
  typeof workplaceArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

async function loadOutputs({ employees, otherRules, payRules }: Workplace) {
  const device = await createReportDevice({ ...payRules, ...otherRules });
  const { services } = device;
  for (const { leave, punches } of employees) {
    const { id: employeeId } = await seedEmployee(services);
    const grantId = await seedGrant(services, employeeId);
    await insertLeaveTaken(
      services.database,
      leave.map((record) => ({ ...record, employeeId, grantId })),
    );
    await insertRows(
      services.database,
      'punches',
      punches.map((punch) => ({
        ...punch,
        deviceMode: 'kiosk',
        employeeId,
        method: 'pin',
      })),
    );
  }
  const workbookBytes = await device.exportWorkbookBytes(QUERY);
  return {
    csvRows: readCsvRows(await device.exportCsvBytes(QUERY)),
    dayRows: readSheetValues(workbookBytes, 'Days'),
    overview: await loadReportOverview(services, QUERY),
    summaryRows: readSheetValues(workbookBytes, 'Summary'),
    totalRows: readSheetValues(workbookBytes, 'Totals'),
  };
}

function sumHoursAsMinutes(...parameters: Parameters<typeof sumColumn>) {
  return Math.round(sumColumn(...parameters) * 60);
}

it('has totals that equal the sum of rows on the screen, in the CSV and in the workbook', async () => {
  await fc.assert(
    fc.asyncProperty(workplaceArbitrary, async (workplace) => {
      const { csvRows, dayRows, overview, summaryRows, totalRows } =
        await loadOutputs(workplace);

      for (const [figureKey, header] of HOUR_COLUMNS) {
        const sumsMin = [
          sumValues(overview.employees, ({ figures }) => figures[figureKey]),
          sumValues(overview.dates, ({ figures }) => figures[figureKey]),
          ...[csvRows, dayRows, summaryRows, totalRows].map((rows) =>
            sumHoursAsMinutes(rows, header),
          ),
          ...[csvRows, dayRows].map((rows) =>
            sumHoursAsMinutes(rows, `Total ${header.toLowerCase()}`),
          ),
        ];

        expect(sumsMin).toEqual(sumsMin.map(() => overview.figures[figureKey]));
      }
    }),
    { numRuns: 30, seed: 1 },
  );
});
