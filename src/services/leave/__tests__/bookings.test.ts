import { listLeaveTaken } from '@/data/leaveTakenRepository';
import { ALL_DATES, listDates } from '@/domain/time/dates';
import { createKiosk, seedEmployee, seedPunches } from '@test/builders/device';
import { seedGrant } from '@test/builders/leave';
import { limitDiskSpace, MULTI_PAGE_TEXT } from '@test/faults/fullDisk';
import { listAtomicityViolations } from '@test/faults/statementFailures';

import { cancelLeave, shortenLeave, takeLeave } from '../bookings';
import { loadLeaveBalances } from '../loadLeaveBalances';

const MONDAY = '2027-01-11';
const TUESDAY = '2027-01-12';

let kiosk;
let employeeId;

beforeEach(async () => {
  kiosk = await createKiosk();
  ({ id: employeeId } = await seedEmployee(kiosk));
});

const addGrant = (fields) => seedGrant(kiosk, employeeId, fields);
const bookLeave = (date, days = 1) =>
  takeLeave(kiosk, employeeId, { date, days });
const listCharges = () =>
  listLeaveTaken(kiosk.database, [employeeId], ALL_DATES);

async function getSummary(date) {
  const [{ leave }] = await loadLeaveBalances(kiosk.database, date);
  return leave;
}

describe('allocation', () => {
  it('draws on the oldest grant first', async () => {
    await addGrant({ expiresOn: '2027-02-01' });
    const grantId = await addGrant({ grantedOn: '2026-06-01' });

    await bookLeave(MONDAY);

    expect(await listCharges()).toMatchObject([{ days: 1, grantId }]);
  });

  it('breaks a tie by the earlier expiry', async () => {
    await addGrant();
    const grantId = await addGrant({ expiresOn: '2027-03-31' });

    await bookLeave(MONDAY);

    expect(await listCharges()).toMatchObject([{ grantId }]);
  });

  it('draws a full day from the halves of two grants', async () => {
    const firstGrantId = await addGrant({ days: 0.5, grantedOn: '2026-06-01' });
    const secondGrantId = await addGrant();

    await bookLeave(MONDAY);

    expect(await listCharges()).toMatchObject([
      { days: 0.5, grantId: firstGrantId },
      { days: 0.5, grantId: secondGrantId },
    ]);
  });

  it('judges validity on each leave date of a week that spans two grants', async () => {
    await addGrant({ days: 5, expiresOn: '2027-03-31' });
    await addGrant({ grantedOn: '2027-04-01' });

    for (const date of listDates({
      endDate: '2027-04-02',
      startDate: '2027-03-29',
    })) {
      await bookLeave(date);
    }

    expect(await getSummary('2027-04-02')).toMatchObject({ balanceDays: 8 });
  });

  it('reports the unused days that expire next', async () => {
    await addGrant({ days: 5, expiresOn: '2027-03-31' });
    await addGrant();

    await bookLeave(MONDAY, 0.5);

    expect(await getSummary(MONDAY)).toMatchObject({
      nextExpiry: { date: '2027-03-31', days: 4.5 },
    });
  });
});

describe('refusals', () => {
  it('names the empty balance before any other reason', async () => {
    await seedPunches(kiosk, employeeId, `in ${MONDAY} 09:00`);

    await expect(bookLeave(MONDAY)).rejects.toThrow('No leave balance');
  });

  it('refuses a Saturday', async () => {
    await addGrant();

    await expect(bookLeave('2027-01-09')).rejects.toThrow('weekend');
  });

  it('refuses a punched date', async () => {
    await addGrant();
    await seedPunches(kiosk, employeeId, `in ${MONDAY} 09:00`);

    await expect(bookLeave(MONDAY)).rejects.toThrow(
      'Already punched on 11 Jan',
    );
  });

  it('accepts the date on which a night shift ended', async () => {
    await addGrant();
    await seedPunches(
      kiosk,
      employeeId,
      `in ${MONDAY} 22:00`,
      `out ${TUESDAY} 06:00`,
    );

    await bookLeave(TUESDAY);

    expect(await listCharges()).toMatchObject([{ date: TUESDAY }]);
  });

  it('refuses a date that has leave', async () => {
    await addGrant();
    await bookLeave(MONDAY, 0.5);

    await expect(bookLeave(MONDAY, 0.5)).rejects.toThrow('Leave already taken');
  });

  it('refuses a full day on a balance of half a day', async () => {
    await addGrant({ days: 0.5 });

    await expect(bookLeave(MONDAY)).rejects.toThrow('Only half a day is left');
  });
});

describe('a booked day', () => {
  beforeEach(async () => {
    await addGrant();
    await bookLeave(MONDAY);
  });

  it('can be shortened to half a day after a punch', async () => {
    await seedPunches(
      kiosk,
      employeeId,
      `in ${MONDAY} 09:00`,
      `out ${MONDAY} 13:00`,
    );

    await shortenLeave(kiosk, employeeId, MONDAY);

    expect(await getSummary(MONDAY)).toMatchObject({ balanceDays: 9.5 });
  });

  it('returns to the balance when it is cancelled', async () => {
    await cancelLeave(kiosk, employeeId, MONDAY);

    expect(await getSummary(MONDAY)).toMatchObject({ balanceDays: 10 });
  });

  it('stops flagging a punch on its date when it is cancelled', async () => {
    await seedPunches(
      kiosk,
      employeeId,
      `in ${MONDAY} 09:00`,
      `out ${MONDAY} 17:00`,
    );

    await cancelLeave(kiosk, employeeId, MONDAY);

    expect(await kiosk.database.execute('SELECT * FROM flagIndex')).toEqual([]);
  });

  it('is cancelled atomically', async () => {
    expect(
      await listAtomicityViolations(kiosk, (services) =>
        cancelLeave(services, employeeId, MONDAY),
      ),
    ).toEqual([]);
  });
});

it('books leave atomically', async () => {
  await addGrant();

  expect(
    await listAtomicityViolations(kiosk, (services) =>
      takeLeave(services, employeeId, { date: MONDAY, days: 1 }),
    ),
  ).toEqual([]);
});

it('books nothing on a full disk', async () => {
  await addGrant({ id: MULTI_PAGE_TEXT });
  limitDiskSpace(kiosk.sqlite);

  await expect(bookLeave(MONDAY)).rejects.toThrow('disk is full');

  expect(await listCharges()).toEqual([]);
});
