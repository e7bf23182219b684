import { listEmployees } from '@/data/employeeRepository';
import { listPayRules } from '@/data/payRulesRepository';
import { getSettings } from '@/data/settingsRepository';
import { DEFAULT_PAY_RULES } from '@/domain/attendance/payRules';
import { DEFAULT_SETTINGS } from '@/domain/settings/defaults';
import {
  hasRecoveryCode,
  verifyAdminPin,
  verifyRecoveryCode,
} from '@/services/access/adminCredentials';
import { loadGallery } from '@/services/face/loadGallery';
import { createFreshDevice } from '@test/builders/device';
import {
  dumpDatabase,
  listAtomicityViolations,
} from '@test/faults/statementFailures';
import { buildFaceCapture } from '@test/punch/seedFace';

import { completeSetup } from '../completeSetup';

const KIOSK_INPUT = {
  adminPin: '918273',
  owner: null,
  recoveryCode: null,
  workplaceName: 'Harbour Dental',
};

const PERSONAL_INPUT = {
  ...KIOSK_INPUT,
  owner: {
    code: '0042',
    faceCapture: buildFaceCapture('amara'),
    name: 'Amara Okafor',
    pin: '564738',
  },
  recoveryCode: '7KA2M9XD4TEWH6RC',
};

let device;

beforeEach(async () => {
  device = await createFreshDevice();
});

describe('a kiosk setup', () => {
  beforeEach(() => completeSetup(device, KIOSK_INPUT));

  it('stores the default settings with the workplace name', async () => {
    expect(await getSettings(device.database)).toEqual({
      ...DEFAULT_SETTINGS,
      workplaceName: 'Harbour Dental',
    });
  });

  it('stores the first version of the pay rules', async () => {
    expect(await listPayRules(device.database)).toEqual([DEFAULT_PAY_RULES]);
  });

  it('stores the admin PIN', async () => {
    expect(await verifyAdminPin(device, KIOSK_INPUT.adminPin)).toEqual({
      status: 'accepted',
    });
  });

  it('leaves the recovery code to the admin gate', async () => {
    expect(await hasRecoveryCode(device)).toBe(false);
  });

  it('cannot be overwritten by a second setup', async () => {
    const expectedData = dumpDatabase(device.sqlite);

    await expect(completeSetup(device, PERSONAL_INPUT)).rejects.toThrow(
      'UNIQUE',
    );

    expect(dumpDatabase(device.sqlite)).toEqual(expectedData);
  });
});

describe('a personal setup', () => {
  beforeEach(() => completeSetup(device, PERSONAL_INPUT));

  it('makes the new employee the owner', async () => {
    const [owner] = await listEmployees(device.database);

    expect(await getSettings(device.database)).toMatchObject({
      mode: 'personal',
      ownerEmployeeId: owner.id,
    });
  });

  it('makes the face available for matching', async () => {
    const [owner] = await listEmployees(device.database);

    expect(await loadGallery(device)).toMatchObject({
      employeeIds: [owner.id],
    });
  });

  it('stores the recovery code', async () => {
    expect(
      await verifyRecoveryCode(device, PERSONAL_INPUT.recoveryCode),
    ).toEqual({ status: 'accepted' });
  });

  it('leaves the name, but no secret, readable in the database file', () => {
    const { adminPin, owner, recoveryCode } = PERSONAL_INPUT;
    const fileBytes = Buffer.from(device.sqlite.export());

    const readableTexts = [
      owner.name,
      owner.pin,
      adminPin,
      recoveryCode,
    ].filter((text) => fileBytes.includes(text));

    expect(readableTexts).toEqual([owner.name]);
  });
});

it.each([
  ['kiosk', KIOSK_INPUT],
  ['personal', PERSONAL_INPUT],
])('stores a %s setup atomically', async (_mode, input) => {
  expect(
    await listAtomicityViolations(device, (services) =>
      completeSetup(services, input),
    ),
  ).toEqual([]);
});

it('tells the owner to continue without a face when the key store is unreadable', async () => {
  device.keyStore.isUnreadable = true;

  await expect(completeSetup(device, PERSONAL_INPUT)).rejects.toThrow(
    'Don’t use my face',
  );
});
