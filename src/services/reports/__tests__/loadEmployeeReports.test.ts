import { savePayRules } from '@/data/payRulesRepository';
import { buildPayRules } from '@test/builders/attendance';
import { seedGrant } from '@test/builders/leave';
import { buildShiftDescriptions } from '@test/builders/reports';
import { createReportDevice, JANUARY } from '@test/reports/reportDevice';

import { loadEmployeeReport } from '../loadEmployeeReports';

let device: Awaited<ReturnType<typeof createReportDevice>>;

function loadJanuary() {
  return loadEmployeeReport(device.services, device.employeeId, JANUARY);
}

beforeEach(async () => {
  device = await createReportDevice({ weeklyOvertimeThresholdMin: 2400 });
  await seedGrant(device.services, device.employeeId);
});

describe('worked time', () => {
  it('counts a running shift without minutes and without a flag', async () => {
    device.services.clock.setTime('2027-01-12T12:00Z');
    await device.addPunches('in 2027-01-12 09:00');

    expect((await loadJanuary()).figures).toMatchObject({
      flaggedDayCount: 0,
      runningShiftCount: 1,
      workedMin: 0,
    });
  });

  it('counts a day with a missing out as flagged and not as worked', async () => {
    await device.addPunches('in 2027-01-11 09:00');

    expect((await loadJanuary()).figures).toMatchObject({
      flaggedDayCount: 1,
      workedDayCount: 0,
    });
  });

  it('lists work and leave together by date', async () => {
    await device.addPunches('in 2027-01-12 09:00', 'out 2027-01-12 17:00');
    await device.addLeave('2027-01-13');
    await device.addLeave('2027-01-11');

    const { days } = await loadJanuary();

    expect(days.map(({ date }) => date)).toEqual([
      '2027-01-11',
      '2027-01-12',
      '2027-01-13',
    ]);
  });
});

describe('leave', () => {
  it('adds half a day of leave to the work of the same date', async () => {
    await device.addLeave('2027-01-11', 0.5);
    await device.addPunches('in 2027-01-11 09:00', 'out 2027-01-11 12:00');

    expect((await loadJanuary()).days).toMatchObject([
      { figures: { leaveMin: 240, paidMin: 420, workedMin: 180 } },
    ]);
  });

  it('never counts towards overtime', async () => {
    await device.addLeave('2027-01-04');
    await device.addPunches(
      ...buildShiftDescriptions('2027-01-05', 5, '09:00', '17:00'),
    );

    expect((await loadJanuary()).figures).toMatchObject({
      overtimeMin: 0,
      paidMin: 48 * 60,
    });
  });

  it('uses the leave-day hours in force on each leave date', async () => {
    await savePayRules(
      device.services.database,
      buildPayRules({ effectiveFrom: '2027-01-15', leaveDayHours: 7.5 }),
    );
    await device.addLeave('2027-01-14');
    await device.addLeave('2027-01-15');

    const { days } = await loadJanuary();

    expect(days.map(({ figures }) => figures.leaveMin)).toEqual([480, 450]);
  });

  it('counts a day that draws on two grants once', async () => {
    await seedGrant(device.services, device.employeeId, {
      days: 0.5,
      grantedOn: '2026-12-01',
    });
    await device.addLeave('2027-01-11');

    expect((await loadJanuary()).days).toMatchObject([
      { figures: { leaveDays: 1, leaveMin: 480 } },
    ]);
  });

  it('ignores leave after the end of the period', async () => {
    await device.addLeave('2027-01-29');
    await device.addLeave('2027-02-01');

    expect(await loadJanuary()).toMatchObject({
      cumulativeLeaveDays: 1,
      remainingLeaveDays: 9,
    });
  });

  it('counts an expired grant as used but not as remaining', async () => {
    await seedGrant(device.services, device.employeeId, {
      expiresOn: '2026-12-31',
      grantedOn: '2026-01-01',
    });
    await device.addLeave('2026-12-30');

    expect(await loadJanuary()).toMatchObject({
      cumulativeLeaveDays: 1,
      figures: { leaveDays: 0 },
      remainingLeaveDays: 10,
    });
  });
});
