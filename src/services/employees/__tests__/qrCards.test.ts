import { findEmployeeByQrToken } from '@/data/employeeRepository';
import { createKiosk, seedEmployee } from '@test/builders/device';
import { listAtomicityViolations } from '@test/faults/statementFailures';

import { ensureQrCards, generateQrToken, replaceQrCard } from '../qrCards';

it('generates a token of 32 hexadecimal digits', async () => {
  const { crypto } = await createKiosk();

  expect(generateQrToken(crypto)).toMatch(/^[0-9a-f]{32}$/);
});

describe('ensureQrCards', () => {
  it('stores the token of a new card', async () => {
    const kiosk = await createKiosk();
    const { id } = await seedEmployee(kiosk);

    const [{ qrToken }] = await ensureQrCards(kiosk, [id]);

    expect(await findEmployeeByQrToken(kiosk.database, qrToken)).toMatchObject({
      id,
    });
  });

  it('keeps a card that was issued before', async () => {
    const kiosk = await createKiosk();
    const { id } = await seedEmployee(kiosk, { qrToken: 'issued' });

    expect(await ensureQrCards(kiosk, [id])).toMatchObject([
      { qrToken: 'issued' },
    ]);
  });

  it('issues all cards or none', async () => {
    const kiosk = await createKiosk();
    const employees = [await seedEmployee(kiosk), await seedEmployee(kiosk)];
    const employeeIds = employees.map(({ id }) => id);

    expect(
      await listAtomicityViolations(kiosk, (services) =>
        ensureQrCards(services, employeeIds),
      ),
    ).toEqual([]);
  });
});

it('revokes a card that is replaced', async () => {
  const kiosk = await createKiosk();
  const { id } = await seedEmployee(kiosk, { qrToken: 'lost' });

  await replaceQrCard(kiosk, id);

  expect(await findEmployeeByQrToken(kiosk.database, 'lost')).toBeNull();
});
