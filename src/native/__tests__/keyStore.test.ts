import type { UserCredentials } from 'react-native-keychain';

import { getGenericPassword, setGenericPassword } from 'react-native-keychain';

import { keyStore } from '../keyStore';

const KEY = Uint8Array.from({ length: 32 }, (_, index) => 255 - index);

it('reads the key that it wrote', async () => {
  await keyStore.writeKey(KEY);
  const [[, password, writeOptions]] =
    jest.mocked(setGenericPassword).mock.calls;
  jest
    .mocked(getGenericPassword)
    .mockImplementationOnce(
      async (options) =>
        options?.service === writeOptions?.service &&
        ({ password } as UserCredentials),
    );

  expect(await keyStore.readKey()).toEqual(KEY);
});

it('resolves null when there is no entry', async () => {
  expect(await keyStore.readKey()).toBeNull();
});

it('rejects when the entry is unreadable', async () => {
  jest
    .mocked(getGenericPassword)
    .mockRejectedValueOnce(new Error('Decryption failed'));

  await expect(keyStore.readKey()).rejects.toThrow('Decryption failed');
});

it('stores the key for this device only, without user authentication', async () => {
  await keyStore.writeKey(KEY);

  expect(setGenericPassword).toHaveBeenCalledWith(
    expect.any(String),
    expect.any(String),
    {
      accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
      service: expect.any(String),
      storage: 'KeystoreAESGCM_NoAuth',
    },
  );
});

it('rejects when the write resolves false', async () => {
  jest.mocked(setGenericPassword).mockResolvedValueOnce(false);

  await expect(keyStore.writeKey(KEY)).rejects.toThrow('resolved false');
});
