import { getEmployee } from '@/data/employeeRepository';
import { verifyEmployeePin } from '@/services/punch/verifyEmployeePin';
import { createKiosk, seedEmployee } from '@test/builders/device';

import { removeEmployeePin, setEmployeePin } from '../employeePins';

const LOCKING_FAILURE_COUNT = 5;

let kiosk: Awaited<ReturnType<typeof createKiosk>>;
let employeeId: string;

async function getPinStatus(pin: string) {
  const employee = await getEmployee(kiosk.database, employeeId);
  const { status } = await verifyEmployeePin(kiosk, employee, pin);
  return status;
}

async function lockPinEntry(id: string) {
  for (let index = 0; index < LOCKING_FAILURE_COUNT; index += 1) {
    await kiosk.lockoutTracker.runAttempt(`employee:${id}`, async () => false);
  }
}

function isLocked(id: string): boolean {
  return kiosk.lockoutTracker.getRemainingLockMs(`employee:${id}`) > 0;
}

beforeEach(async () => {
  kiosk = await createKiosk();
  employeeId = (await seedEmployee(kiosk)).id;
});

describe('setEmployeePin', () => {
  it.each(['0070', '123456'])('makes %s the PIN', async (pin) => {
    await setEmployeePin(kiosk, employeeId, pin);

    expect(await getPinStatus(pin)).toBe('accepted');
  });

  it.each(['123', '1234567', '12a4'])('refuses %s', async (pin) => {
    await expect(setEmployeePin(kiosk, employeeId, pin)).rejects.toThrow(
      '4 to 6 digits',
    );
  });

  it('clears the lockout of that employee only', async () => {
    const colleague = await seedEmployee(kiosk);
    await lockPinEntry(employeeId);
    await lockPinEntry(colleague.id);

    await setEmployeePin(kiosk, employeeId, '0070');

    expect([isLocked(employeeId), isLocked(colleague.id)]).toEqual([
      false,
      true,
    ]);
  });
});

describe('removeEmployeePin', () => {
  it('revokes the old PIN', async () => {
    await setEmployeePin(kiosk, employeeId, '0070');

    await removeEmployeePin(kiosk, employeeId);

    expect(await getPinStatus('0070')).toBe('rejected');
  });

  it('clears the lockout', async () => {
    await lockPinEntry(employeeId);

    await removeEmployeePin(kiosk, employeeId);

    expect(isLocked(employeeId)).toBe(false);
  });
});
