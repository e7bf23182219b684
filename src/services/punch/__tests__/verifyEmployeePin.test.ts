import { hashPin } from '@/services/crypto/secretHash';
import { createKiosk, seedEmployee } from '@test/builders/device';

import { verifyEmployeePin } from '../verifyEmployeePin';

let kiosk;

async function seedEmployeeWithPin(pin: string) {
  return seedEmployee(kiosk, await hashPin(kiosk.crypto, pin));
}

beforeEach(async () => {
  kiosk = await createKiosk();
});

it.each([
  ['0070', 'accepted'],
  ['70', 'rejected'],
])('compares %s with the PIN 0070 as a string', async (pin, status) => {
  const employee = await seedEmployeeWithPin('0070');

  expect(await verifyEmployeePin(kiosk, employee, pin)).toMatchObject({
    status,
  });
});

it('rejects an empty PIN for an employee who has none', async () => {
  const employee = await seedEmployee(kiosk);

  expect(await verifyEmployeePin(kiosk, employee, '')).toMatchObject({
    status: 'rejected',
  });
});

describe('after 5 wrong PINs', () => {
  let amara;

  beforeEach(async () => {
    amara = await seedEmployeeWithPin('1111');
    for (let index = 0; index < 5; index++) {
      await verifyEmployeePin(kiosk, amara, '9999');
    }
  });

  it('refuses the correct PIN', async () => {
    expect(await verifyEmployeePin(kiosk, amara, '1111')).toEqual({
      status: 'locked',
    });
  });

  it('accepts the PIN of another employee', async () => {
    const ben = await seedEmployeeWithPin('2222');

    expect(await verifyEmployeePin(kiosk, ben, '2222')).toEqual({
      status: 'accepted',
    });
  });
});
