import { countFaceTemplates } from '@/data/faceTemplateRepository';
import { createKiosk } from '@test/builders/device';
import { seedEnrolledEmployee } from '@test/punch/seedFace';

import {
  ensureFaceCipher,
  FaceKeyError,
  getFaceKeyStatus,
  isFaceKeyUnusable,
  readFaceCipher,
  resetFaceKey,
} from '../faceKey';

const KEY_FAULTS = [
  ['missing', { key: null }],
  ['unreadable', { isUnreadable: true }],
  ['mismatched', { key: new Uint8Array(32) }],
] as const;

let kiosk;

beforeEach(async () => {
  kiosk = await createKiosk();
});

describe('a device without templates', () => {
  it('is ready without a key', async () => {
    expect(await getFaceKeyStatus(kiosk)).toBe('ready');
    expect(await isFaceKeyUnusable(kiosk)).toBe(false);
  });

  it('generates no key on a read', async () => {
    expect(await readFaceCipher(kiosk)).toBeNull();
    expect(kiosk.keyStore.key).toBeNull();
  });

  it('generates one key for two concurrent enrolments', async () => {
    const writeKey = jest.spyOn(kiosk.keyStore, 'writeKey');

    await Promise.all([
      seedEnrolledEmployee(kiosk, 'Amara'),
      seedEnrolledEmployee(kiosk, 'Ben'),
    ]);

    expect(writeKey).toHaveBeenCalledTimes(1);
  });

  it('generates no key after a rejected read', async () => {
    kiosk.keyStore.isUnreadable = true;

    await expect(ensureFaceCipher(kiosk, kiosk.database)).rejects.toThrow(
      FaceKeyError,
    );
    expect(kiosk.keyStore.key).toBeNull();
  });
});

describe('a device with a template', () => {
  beforeEach(() => seedEnrolledEmployee(kiosk, 'Amara'));

  it('is ready with its own key', async () => {
    expect(await getFaceKeyStatus(kiosk)).toBe('ready');
    expect(await isFaceKeyUnusable(kiosk)).toBe(false);
  });

  it.each(KEY_FAULTS)(
    'reports a key that is %s',
    async (expectedStatus, fault) => {
      Object.assign(kiosk.keyStore, fault);

      expect(await getFaceKeyStatus(kiosk)).toBe(expectedStatus);
      expect(await isFaceKeyUnusable(kiosk)).toBe(true);
    },
  );

  it('does not replace a missing key', async () => {
    kiosk.keyStore.key = null;

    await expect(ensureFaceCipher(kiosk, kiosk.database)).rejects.toThrow(
      FaceKeyError,
    );
    expect(kiosk.keyStore.key).toBeNull();
  });

  it.each(KEY_FAULTS)(
    'is ready after resetting a key that is %s',
    async (_status, fault) => {
      Object.assign(kiosk.keyStore, fault);

      await resetFaceKey(kiosk);

      expect(await getFaceKeyStatus(kiosk)).toBe('ready');
    },
  );

  it('keeps the template when a reset cannot write the key', async () => {
    jest
      .spyOn(kiosk.keyStore, 'writeKey')
      .mockRejectedValue(new Error('key store is locked'));

    await expect(resetFaceKey(kiosk)).rejects.toThrow('key store is locked');
    expect(await countFaceTemplates(kiosk.database)).toBe(1);
  });
});
