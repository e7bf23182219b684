import { HOUR_MS, MINUTE_MS } from '@/domain/time/units';
import { createKiosk } from '@test/builders/device';

import { loadLockoutTracker } from '../lockoutTracker';

let kiosk;
let tracker;

beforeEach(async () => {
  kiosk = await createKiosk();
  tracker = kiosk.lockoutTracker;
});

const enterCorrectPin = (subject = 'admin') =>
  tracker.runAttempt(subject, async () => true);

async function enterWrongPins(count) {
  const results = await Promise.all(
    Array.from({ length: count }, () =>
      tracker.runAttempt('admin', async () => false),
    ),
  );
  return results.at(-1);
}

it('reports the tries left after a failure', async () => {
  expect(await enterWrongPins(2)).toEqual({
    remainingAttemptCount: 3,
    status: 'rejected',
  });
});

it('refuses the correct PIN after 5 failures', async () => {
  await enterWrongPins(5);

  expect(await enterCorrectPin()).toEqual({ status: 'locked' });
});

it('accepts the correct PIN 5 minutes later', async () => {
  await enterWrongPins(5);
  kiosk.clock.advanceTime(5 * MINUTE_MS);

  expect(await enterCorrectPin()).toEqual({ status: 'accepted' });
});

it('resets the failure count on success', async () => {
  await enterWrongPins(4);
  await enterCorrectPin();

  expect(await enterWrongPins(1)).toMatchObject({ remainingAttemptCount: 4 });
});

it('counts each subject separately', async () => {
  await enterWrongPins(5);

  expect(await enterCorrectPin('employee:a')).toEqual({ status: 'accepted' });
});

it.each([HOUR_MS, -HOUR_MS])(
  'ignores a wall clock change of %d ms',
  async (shiftMs) => {
    await enterWrongPins(5);
    kiosk.clock.shiftWallClock(shiftMs);

    expect(tracker.getRemainingLockMs('admin')).toBe(5 * MINUTE_MS);
  },
);

it('keeps the remaining time across a restart', async () => {
  await enterWrongPins(5);
  kiosk.clock.advanceTime(2 * MINUTE_MS);

  tracker = await loadLockoutTracker(kiosk.clock, kiosk.database);

  expect(tracker.getRemainingLockMs('admin')).toBe(3 * MINUTE_MS);
});

it('keeps the failure count across a restart', async () => {
  await enterWrongPins(4);

  tracker = await loadLockoutTracker(kiosk.clock, kiosk.database);

  expect(await enterWrongPins(1)).toEqual({ status: 'locked' });
});

it('locks even when the database cannot be written', async () => {
  await kiosk.database.execute('PRAGMA query_only = ON');

  expect(await enterWrongPins(5)).toEqual({ status: 'locked' });
});
