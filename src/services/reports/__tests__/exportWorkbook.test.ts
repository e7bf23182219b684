import { utils } from 'xlsx';

import { insertBreakOverride } from '@/data/breakOverrideRepository';
import { updateEmployee } from '@/data/employeeRepository';
import {
  storePunchEdit,
  storePunchVoid,
} from '@/services/attendance/punchWrites';
import { seedEmployee, seedPunches } from '@test/builders/device';
import {
  buildShiftDescriptions,
  PUNCH_SERIES_SQL,
} from '@test/builders/reports';
import {
  readSheetTexts,
  readSheetValues,
  readWorkbook,
  sumColumn,
} from '@test/reports/readExports';
import { createReportDevice, JANUARY_QUERY } from '@test/reports/reportDevice';

import { findWorkbookRefusal } from '../exportWorkbook';

const SHIFT = ['in 2027-01-11 09:00', 'out 2027-01-11 17:00'];
const NOTE = {
  correctedAt: Date.parse('2027-02-02T10:00Z'),
  reason: 'Site visit',
};

let device: Awaited<ReturnType<typeof createReportDevice>>;

async function exportTexts(sheetName: string) {
  return readSheetTexts(await device.exportWorkbookBytes(), sheetName);
}

async function exportDaySheet() {
  return readWorkbook(await device.exportWorkbookBytes()).Sheets.Days;
}

function insertPunches(punchCount: number) {
  return device.services.database.execute(PUNCH_SERIES_SQL, [
    punchCount,
    device.employeeId,
  ]);
}

beforeEach(async () => {
  device = await createReportDevice();
});

it('has only a header row in each sheet for an empty period', async () => {
  const { SheetNames, Sheets } = readWorkbook(
    await device.exportWorkbookBytes(),
  );

  expect(
    SheetNames.map((name) => [
      name,
      utils.sheet_to_json(Sheets[name], { header: 1 }).length,
    ]),
  ).toEqual([
    ['Days', 1],
    ['Summary', 1],
    ['Punches', 1],
    ['Corrections', 1],
    ['Totals', 1],
  ]);
});

describe('cells', () => {
  it('keeps 0047, 47 and 3E5 as three codes', async () => {
    await device.addPunches(...SHIFT);
    for (const code of ['3E5', '47']) {
      const { id } = await seedEmployee(device.services, { code, name: 'Ben' });
      await seedPunches(device.services, id, ...SHIFT);
    }

    const rows = readSheetValues(await device.exportWorkbookBytes(), 'Days');

    expect(rows.map(({ Code }) => Code)).toEqual(['0047', '3E5', '47']);
  });

  it.each([
    'Łucja Żak',
    '森川 葵',
    '𠮷田',
    'Ochoa, "Lalo"',
    '=1+1',
    '<b>&amp;',
  ])('stores the name %s as text', async (name) => {
    await updateEmployee(device.services.database, device.employeeId, { name });
    await device.addPunches(...SHIFT);

    expect((await exportDaySheet()).B2).toMatchObject({
      t: 's',
      v: name,
      z: '@',
    });
  });

  it('stores a date as a formatted number', async () => {
    await device.addPunches(...SHIFT);

    expect((await exportDaySheet()).C2).toMatchObject({
      t: 'n',
      v: 46_398,
      w: '2027-01-11',
    });
  });

  it('sets the width of the name column', async () => {
    const columns = (await exportDaySheet())['!cols'];

    expect(columns?.[1].wch).toBeCloseTo(28, 0);
  });
});

describe('21 days of 7:20', () => {
  beforeEach(() =>
    device.addPunches(
      ...buildShiftDescriptions('2027-01-01', 21, '09:00', '16:20'),
    ),
  );

  it('have hours that sum to exactly 154', async () => {
    const rows = readSheetValues(await device.exportWorkbookBytes(), 'Days');

    expect(sumColumn(rows, 'Worked hours')).toBeCloseTo(154, 9);
  });

  it('show a total past 24 h', async () => {
    expect(await exportTexts('Summary')).toMatchObject([
      { 'Worked hours': '154.00', 'Worked time': '154:00' },
    ]);
  });
});

describe('the Punches sheet', () => {
  it('lists the out of a night shift under its work date', async () => {
    await device.addPunches(
      'in 2027-01-31 22:00+09:00',
      'out 2027-02-01 06:00+09:00',
    );

    const [, outRow] = await exportTexts('Punches');

    expect(outRow).toMatchObject({
      Date: '2027-01-31',
      Time: '2027-02-01 06:00:00',
    });
  });

  it('does not round the last second of a minute up', async () => {
    await device.addPunches('in 2027-01-11 08:59:59.900');

    expect(await exportTexts('Punches')).toMatchObject([
      { Time: '2027-01-11 08:59:59' },
    ]);
  });

  it('lists the voided punches whose local date is in the period', async () => {
    const punches = await device.addPunches(
      'in 2027-01-01 00:30+09:00',
      'in 2027-02-01 00:30+09:00',
    );
    for (const punch of punches) {
      await storePunchVoid(device.services.database, punch, NOTE);
    }

    expect(await exportTexts('Punches')).toMatchObject([
      { Change: 'Voided', Date: '2027-01-01' },
    ]);
  });
});

describe('the Corrections sheet', () => {
  it('lists every correction of a punch in order', async () => {
    const { database } = device.services;
    const [, punch] = await device.addPunches(...SHIFT);
    const editedPunch = { ...punch, rawTime: Date.parse('2027-01-11T19:00Z') };
    await storePunchEdit(database, punch, editedPunch, NOTE);
    await storePunchVoid(database, editedPunch, {
      ...NOTE,
      reason: 'Wrong person',
    });

    expect(await exportTexts('Corrections')).toMatchObject([
      {
        Change: 'Punch edited',
        'Corrected at': '2027-02-02 10:00:00',
        'New value': 'Out 2027-01-11 19:00',
        'Old value': 'Out 2027-01-11 17:00',
        Reason: 'Site visit',
      },
      { Change: 'Punch voided', Reason: 'Wrong person' },
    ]);
  });

  it('lists a break override', async () => {
    const { employeeId, services } = device;
    await device.addPunches(...SHIFT);
    await insertBreakOverride(services.database, {
      ...NOTE,
      breakMin: 0,
      date: '2027-01-11',
      employeeId,
      oldBreakMin: 60,
    });

    expect(await exportTexts('Corrections')).toMatchObject([
      { Change: 'Break changed', 'New value': '0 min', 'Old value': '60 min' },
    ]);
  });
});

describe('the size limit', () => {
  it('accepts 50,000 punches', async () => {
    await insertPunches(50_000);

    expect(
      await findWorkbookRefusal(device.services.database, JANUARY_QUERY),
    ).toBeNull();
  });

  it('refuses 50,001 punches with the limit and what to do', async () => {
    await insertPunches(50_001);

    await expect(device.exportWorkbookBytes()).rejects.toThrow(
      /up to 50,000 punches.*Export CSV/,
    );
  });
});
