import { getLocalNow } from '@/services/clock/localNow';
import { createKiosk, seedEmployee, seedPunches } from '@test/builders/device';

import { loadShiftStatus } from '../loadShiftStatus';

/** Resolves the status at noon on 12 January. */
async function loadStatusAfter(...punches: string[]) {
  const kiosk = await createKiosk();
  const { id } = await seedEmployee(kiosk);
  await seedPunches(kiosk, id, ...punches);
  return loadShiftStatus(kiosk.database, id, getLocalNow(kiosk.clock));
}

it('counts no time without a punch', async () => {
  expect(await loadStatusAfter()).toMatchObject({ workedMin: 0 });
});

it('counts a finished day', async () => {
  expect(
    await loadStatusAfter('in 2027-01-12 08:00', 'out 2027-01-12 10:00'),
  ).toMatchObject({ workedMin: 120 });
});

it('adds a running session to the finished ones', async () => {
  const status = await loadStatusAfter(
    'in 2027-01-12 08:00',
    'out 2027-01-12 10:00',
    'in 2027-01-12 11:15',
  );

  expect(status.workedMin).toBe(165);
});

it('suggests Clock Out during a night shift', async () => {
  expect(await loadStatusAfter('in 2027-01-11 23:00')).toMatchObject({
    suggestedType: 'out',
  });
});

it('suggests Clock In after a forgotten clock-out', async () => {
  expect(await loadStatusAfter('in 2027-01-11 13:00')).toMatchObject({
    suggestedType: 'in',
  });
});

it('ignores a clock-in that is dated tomorrow', async () => {
  expect(await loadStatusAfter('in 2027-01-13 09:00')).toMatchObject({
    shift: { status: 'absent' },
  });
});
