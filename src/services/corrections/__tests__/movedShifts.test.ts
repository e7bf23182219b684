import { loadWorkDayDetail } from '@/services/attendance/loadWorkDayDetail';
import { createKiosk, seedEmployee, seedPunches } from '@test/builders/device';

import { addPunch, editPunch, voidPunch } from '../correctPunch';
import { overrideBreak } from '../overrideBreak';

const SUNDAY = '2027-01-10';
const MONDAY = '2027-01-11';
const reason = 'Site visit';

let kiosk;
let employeeId;

beforeEach(async () => {
  kiosk = await createKiosk({
    breakRule: { breakMin: 60, thresholdMin: 360, type: 'threshold' },
  });
  ({ id: employeeId } = await seedEmployee(kiosk));
});

const loadDetail = (date) =>
  loadWorkDayDetail(
    kiosk.database,
    { date, employeeId },
    kiosk.clock.getTime(),
  );

describe('a break override on a shift from 00:05', () => {
  const buildEarlierIn = () => ({
    clockTime: '23:55',
    date: SUNDAY,
    employeeId,
    preferredOffsetMin: null,
    reason,
    type: 'in',
  });
  let punches;

  beforeEach(async () => {
    punches = await seedPunches(
      kiosk,
      employeeId,
      `in ${MONDAY} 00:05`,
      `out ${MONDAY} 08:00`,
    );
    await overrideBreak(kiosk, {
      breakMin: 0,
      date: MONDAY,
      employeeId,
      reason,
    });
  });

  it('follows the shift when its in is edited to the date before', async () => {
    await editPunch(kiosk, { ...buildEarlierIn(), punchId: punches[0].id });

    expect(await loadDetail(SUNDAY)).toMatchObject({ day: { workedMin: 485 } });
  });

  it('leaves its old date when an earlier in is added', async () => {
    await addPunch(kiosk, buildEarlierIn());

    expect(await loadDetail(MONDAY)).toMatchObject({ hasBreakOverride: false });
  });

  it('stays while one of its punches stays', async () => {
    await voidPunch(kiosk, { punchId: punches[0].id, reason });

    expect(await loadDetail(MONDAY)).toMatchObject({ hasBreakOverride: true });
  });
});

describe('a voided out', () => {
  it.each([
    ['its night shift', [`in ${SUNDAY} 22:00`, `out ${MONDAY} 02:00`], SUNDAY],
    [
      'its own date after a finished day shift',
      [`in ${SUNDAY} 09:00`, `out ${SUNDAY} 17:00`],
      MONDAY,
    ],
  ])('is filed under %s', async (_description, shift, expectedDate) => {
    const [{ id: punchId }] = await seedPunches(
      kiosk,
      employeeId,
      `out ${MONDAY} 06:00`,
      ...shift,
    );

    await voidPunch(kiosk, { punchId, reason });

    const { entries } = await loadDetail(expectedDate);
    expect(entries.map(({ punch }) => punch.id)).toContain(punchId);
  });
});
