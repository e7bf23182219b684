import { insertBreakOverride } from '@/data/breakOverrideRepository';
import { updateEmployee } from '@/data/employeeRepository';
import { updatePunch } from '@/data/punchRepository';
import { updateSettings } from '@/data/settingsRepository';
import { getMonthRange } from '@/domain/time/dates';
import {
  storePunchEdit,
  storePunchVoid,
} from '@/services/attendance/punchWrites';
import { seedGrant } from '@test/builders/leave';
import { buildShiftDescriptions } from '@test/builders/reports';
import { readCsvRows, sumColumn } from '@test/reports/readExports';
import {
  createReportDevice,
  JANUARY,
  JANUARY_QUERY,
} from '@test/reports/reportDevice';

import { exportCsv } from '../exportCsv';

const SHIFT = ['in 2027-01-11 08:53', 'out 2027-01-11 18:07'];

let device: Awaited<ReturnType<typeof createReportDevice>>;

async function exportRows(query = JANUARY_QUERY) {
  return readCsvRows(await device.exportCsvBytes(query));
}

async function exportName(name: string) {
  await updateEmployee(device.services.database, device.employeeId, { name });
  await device.addPunches(...SHIFT);
  const [row] = await exportRows();
  return row.Name;
}

beforeEach(async () => {
  device = await createReportDevice();
});

describe('encoding', () => {
  it('starts with the UTF-8 byte-order mark', async () => {
    const bytes = await device.exportCsvBytes();

    expect(bytes.subarray(0, 3).toString('hex')).toBe('efbbbf');
  });

  it('has only the header line for an empty period', async () => {
    const bytes = await device.exportCsvBytes();

    expect(bytes.toString()).toMatch(/^\uFEFFCode,Name,Date,.*\r\n$/);
  });

  it.each(['Łucja Żak', '森川 葵', 'Ochoa, "Lalo"'])(
    'keeps the name %s',
    async (name) => {
      expect(await exportName(name)).toBe(name);
    },
  );

  it.each(['=1+1', '+1', '-1', '@SUM(A1)', '=1+1\n2'])(
    'keeps %j as text',
    async (name) => {
      expect(await exportName(name)).toBe(`'${name}`);
    },
  );
});

describe('a day row', () => {
  it('has raw times beside rounded ones', async () => {
    device = await createReportDevice({
      breakRule: { breakMin: 60, thresholdMin: 360, type: 'threshold' },
      roundInDir: 'up',
      roundOutDir: 'down',
      roundUnitMin: 15,
    });
    await device.addPunches(...SHIFT);

    expect(await exportRows()).toMatchObject([
      {
        'Break minutes': '60',
        'Clock in': '08:53',
        'Clock out': '18:07',
        'Out day': '',
        'Rounded in': '09:00',
        'Rounded out': '18:00',
        'Worked minutes': '480',
      },
    ]);
  });

  it('shows each time on the clock of its own punch', async () => {
    await device.addPunches(
      'in 2027-01-11 22:00-04:00',
      'out 2027-01-12 06:00-05:00',
    );

    expect(await exportRows()).toMatchObject([
      { 'Clock in': '22:00', 'Clock out': '06:00', 'Worked minutes': '540' },
    ]);
  });

  it('marks a next-day out', async () => {
    await device.addPunches('in 2027-01-31 18:00', 'out 2027-02-01 00:00');

    expect(await exportRows()).toMatchObject([
      { Date: '2027-01-31', 'Out day': 'Next day' },
    ]);
  });

  it('is absent from the month in which its night shift ends', async () => {
    await device.addPunches('in 2027-01-31 18:00', 'out 2027-02-01 00:00');

    expect(
      await exportRows({
        employeeIds: null,
        range: getMonthRange('2027-02-01'),
      }),
    ).toEqual([]);
  });

  it('exists for a date with only leave', async () => {
    await seedGrant(device.services, device.employeeId);
    await device.addLeave('2027-01-11', 0.5);

    expect(await exportRows()).toMatchObject([
      { 'Leave days': '0.5', 'Leave hours': '4.00', Status: 'Leave' },
    ]);
  });

  it('flags a missing out', async () => {
    await device.addPunches('in 2027-01-11 09:00');

    expect(await exportRows()).toMatchObject([
      { 'Clock out': '', Flags: 'No clock-out', Status: 'Incomplete' },
    ]);
  });

  it('shows a running shift as working', async () => {
    device.services.clock.setTime('2027-01-11T12:00Z');
    await device.addPunches('in 2027-01-11 09:00');

    expect(await exportRows()).toMatchObject([
      { Flags: '', Status: 'Working' },
    ]);
  });
});

describe('the Edits column', () => {
  const note = { correctedAt: 0, reason: 'Site visit' };

  it('names an edited punch', async () => {
    const [, outPunch] = await device.addPunches(...SHIFT);
    const newValue = { ...outPunch, rawTime: Date.parse('2027-01-11T19:00Z') };
    await storePunchEdit(device.services.database, outPunch, newValue, note);

    expect(await exportRows()).toMatchObject([
      { Edits: 'Edited Out 19:00 (Site visit)' },
    ]);
  });

  it('names a voided punch', async () => {
    const [, outPunch] = await device.addPunches(...SHIFT);
    await storePunchVoid(device.services.database, outPunch, note);

    expect(await exportRows()).toMatchObject([
      { Edits: 'Voided Out 18:07 (Site visit)' },
    ]);
  });

  it.each([
    [[0], 'Break set to 0 min (Site visit)'],
    [[0, null], ''],
  ])('shows the break overrides %j as %j', async (breakMins, expectedEdits) => {
    const { employeeId, services } = device;
    await device.addPunches(...SHIFT);
    for (const breakMin of breakMins) {
      await insertBreakOverride(services.database, {
        ...note,
        breakMin,
        date: '2027-01-11',
        employeeId,
        oldBreakMin: 60,
      });
    }

    expect(await exportRows()).toMatchObject([{ Edits: expectedEdits }]);
  });
});

describe('21 days of 7:20', () => {
  beforeEach(() =>
    device.addPunches(
      ...buildShiftDescriptions('2027-01-01', 21, '09:00', '16:20'),
    ),
  );

  it('have one total of 154.00 h, on the last row', async () => {
    const totals = (await exportRows()).map((row) => row['Total worked hours']);

    expect(totals).toEqual([...Array.from({ length: 20 }, () => ''), '154.00']);
  });

  it('have daily hours that sum to 154.00', async () => {
    expect(sumColumn(await exportRows(), 'Worked hours').toFixed(2)).toBe(
      '154.00',
    );
  });
});

describe('a personal device', () => {
  it('labels its records after the device has become a kiosk', async () => {
    const [inPunch] = await device.addPunches(...SHIFT);
    await updatePunch(device.services.database, inPunch.id, {
      deviceMode: 'personal',
    });

    expect(await exportRows()).toMatchObject([
      { 'Recorded on': 'Personal device' },
    ]);
  });

  it('labels the file name', async () => {
    const { employeeId, services } = device;
    await updateSettings(services.database, {
      mode: 'personal',
      ownerEmployeeId: employeeId,
    });

    const { fileName } = await exportCsv(services, {
      employeeIds: [employeeId],
      range: JANUARY,
    });

    expect(fileName).toBe(
      'Attendance_Amara-Okafor_2027-01-01-to-2027-01-31_personal-device.csv',
    );
  });
});
