import { insertAdminCredentials } from '@/data/adminCredentialsRepository';
import { createKiosk } from '@test/builders/device';
import { listAtomicityViolations } from '@test/faults/statementFailures';

import {
  changeAdminPin,
  createAdminCredentials,
  generateRecoveryCode,
  resetAdminPin,
  saveRecoveryCode,
  verifyAdminPin,
  verifyRecoveryCode,
} from '../adminCredentials';

const PIN = '007042';
const NEW_PIN = '918273';
const CODE = '7KA2M9XD4TEWH6RC';
const NEW_CODE = 'ZZZZ1111YYYY2222';
const ACCEPTED = { status: 'accepted' };
const REJECTED = { status: 'rejected' };

let kiosk;

async function exhaustAttempts(verifySecret: typeof verifyAdminPin) {
  for (let attemptIndex = 0; attemptIndex < 5; attemptIndex += 1) {
    await verifySecret(kiosk, 'wrong');
  }
}

beforeEach(async () => {
  kiosk = await createKiosk();
  await insertAdminCredentials(
    kiosk.database,
    await createAdminCredentials(kiosk.crypto, PIN, CODE),
  );
});

describe('verifyAdminPin', () => {
  it('accepts the PIN', async () => {
    expect(await verifyAdminPin(kiosk, PIN)).toEqual(ACCEPTED);
  });

  it('rejects the PIN without its leading zeros', async () => {
    expect(await verifyAdminPin(kiosk, '7042')).toMatchObject(REJECTED);
  });

  it('refuses the PIN after 5 failures', async () => {
    await exhaustAttempts(verifyAdminPin);

    expect(await verifyAdminPin(kiosk, PIN)).toEqual({ status: 'locked' });
  });

  it('accepts the PIN when the database rejects writes', async () => {
    await verifyAdminPin(kiosk, NEW_PIN);
    kiosk.sqlite.run('PRAGMA query_only = ON');

    expect(await verifyAdminPin(kiosk, PIN)).toEqual(ACCEPTED);
  });
});

describe('verifyRecoveryCode', () => {
  it('ignores case and separators', async () => {
    expect(await verifyRecoveryCode(kiosk, '7ka2-m9xd 4tew h6rc')).toEqual(
      ACCEPTED,
    );
  });

  it('accepts the code while the PIN is locked', async () => {
    await exhaustAttempts(verifyAdminPin);

    expect(await verifyRecoveryCode(kiosk, CODE)).toEqual(ACCEPTED);
  });

  it('refuses the code after 5 failures', async () => {
    await exhaustAttempts(verifyRecoveryCode);

    expect(await verifyRecoveryCode(kiosk, CODE)).toEqual({ status: 'locked' });
  });

  it('does not lock the PIN', async () => {
    await exhaustAttempts(verifyRecoveryCode);

    expect(await verifyAdminPin(kiosk, PIN)).toEqual(ACCEPTED);
  });
});

describe('changeAdminPin', () => {
  it('revokes the old PIN', async () => {
    await changeAdminPin(kiosk, NEW_PIN);

    expect(await verifyAdminPin(kiosk, PIN)).toMatchObject(REJECTED);
  });

  it('keeps the recovery code', async () => {
    await changeAdminPin(kiosk, NEW_PIN);

    expect(await verifyRecoveryCode(kiosk, CODE)).toEqual(ACCEPTED);
  });

  it('is atomic', async () => {
    expect(
      await listAtomicityViolations(kiosk, (services) =>
        changeAdminPin(services, NEW_PIN),
      ),
    ).toEqual([]);
  });
});

describe('resetAdminPin', () => {
  it('makes the new PIN usable during a lockout', async () => {
    await exhaustAttempts(verifyAdminPin);

    await resetAdminPin(kiosk, NEW_PIN);

    expect(await verifyAdminPin(kiosk, NEW_PIN)).toEqual(ACCEPTED);
  });

  it('revokes the recovery code', async () => {
    await resetAdminPin(kiosk, NEW_PIN);

    expect(await verifyRecoveryCode(kiosk, CODE)).toMatchObject(REJECTED);
  });

  it('keeps the recovery code when the write fails', async () => {
    kiosk.sqlite.run('PRAGMA query_only = ON');

    await expect(resetAdminPin(kiosk, NEW_PIN)).rejects.toThrow('readonly');

    expect(await verifyRecoveryCode(kiosk, CODE)).toEqual(ACCEPTED);
  });
});

describe('saveRecoveryCode', () => {
  it('makes a generated code usable', async () => {
    const code = generateRecoveryCode(kiosk.crypto);

    await saveRecoveryCode(kiosk, code);

    expect(await verifyRecoveryCode(kiosk, code)).toEqual(ACCEPTED);
  });

  it('revokes the earlier code', async () => {
    await saveRecoveryCode(kiosk, NEW_CODE);

    expect(await verifyRecoveryCode(kiosk, CODE)).toMatchObject(REJECTED);
  });
});

it('leaves no new PIN or recovery code in the database file', async () => {
  await changeAdminPin(kiosk, NEW_PIN);
  await saveRecoveryCode(kiosk, NEW_CODE);

  const fileBytes = Buffer.from(kiosk.sqlite.export());

  expect(
    [NEW_PIN, NEW_CODE].filter((secret) => fileBytes.includes(secret)),
  ).toEqual([]);
});
