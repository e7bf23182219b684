import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@/domain/time/units';
import { createClockMonitor } from '@/services/clock/clockMonitor';
import { createKiosk, seedEmployee } from '@test/builders/device';
import { buildPunchRequest } from '@test/punch/punches';

import { recordPunch } from '../recordPunch';

let kiosk;

async function recordClockChange(employeeId: string, type) {
  const { punch } = await recordPunch(
    kiosk,
    buildPunchRequest(employeeId, type),
  );
  return punch.clockChange;
}

/** Changes the wall clock while the app is closed, so that the clock monitor cannot notice. */
function restartWithShiftedClock(shiftMs: number) {
  kiosk.clock.shiftWallClock(shiftMs);
  kiosk.clockMonitor = createClockMonitor(kiosk.clock);
}

beforeEach(async () => {
  kiosk = await createKiosk();
  for (const id of ['amara', 'ben', 'chen']) {
    await seedEmployee(kiosk, { id });
  }
});

it('flags a punch after the clock jumped while the app ran', async () => {
  kiosk.clock.shiftWallClock(HOUR_MS);

  expect(await recordClockChange('amara', 'in')).toBe('jump');
});

it('flags a punch that is seconds before the employee’s last one', async () => {
  await recordClockChange('amara', 'in');
  kiosk.clock.shiftWallClock(-5 * SECOND_MS);

  expect(await recordClockChange('amara', 'out')).toBe('backwards');
});

it('tolerates a time correction of seconds between two employees', async () => {
  await recordClockChange('amara', 'in');
  kiosk.clock.shiftWallClock(-5 * SECOND_MS);

  expect(await recordClockChange('ben', 'in')).toBeNull();
});

it('flags each employee who punches soon after the clock was set back', async () => {
  await recordClockChange('amara', 'in');
  restartWithShiftedClock(-30 * MINUTE_MS);

  expect(await recordClockChange('ben', 'in')).toBe('backwards');
  expect(await recordClockChange('chen', 'in')).toBe('backwards');
});

describe.each([1, 365])('after a clock-in dated %i days ahead', (dayCount) => {
  let firstClockChange;

  beforeEach(async () => {
    restartWithShiftedClock(dayCount * DAY_MS);
    await recordClockChange('amara', 'in');
    restartWithShiftedClock(-dayCount * DAY_MS);
    firstClockChange = await recordClockChange('amara', 'in');
  });

  it('stores and flags the first punch on the corrected clock', () => {
    expect(firstClockChange).toBe('backwards');
  });

  it.each([8, 72])('does not flag a punch %i h later', async (hourCount) => {
    kiosk.clock.advanceTime(hourCount * HOUR_MS);

    expect(await recordClockChange('amara', 'out')).toBeNull();
  });

  it('still detects a duplicate', async () => {
    kiosk.clock.advanceTime(10 * SECOND_MS);

    expect(
      await recordPunch(kiosk, buildPunchRequest('amara', 'in')),
    ).toMatchObject({ status: 'duplicate' });
  });
});
