import { webcrypto } from 'node:crypto';

import { hashSecret, verifySecret } from '../secretHash';

it('verifies the hashed PIN', async () => {
  const secretHash = await hashSecret(webcrypto, '0070');

  expect(await verifySecret(webcrypto, '0070', secretHash)).toBe(true);
});

it('gives equal PINs different hashes', async () => {
  const first = await hashSecret(webcrypto, '1234');
  const second = await hashSecret(webcrypto, '1234');

  expect(first.hash).not.toBe(second.hash);
});
