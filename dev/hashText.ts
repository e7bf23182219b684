const HASH_MULTIPLIER = 0x5b_d1_e9_95;

/** Returns a signed 32-bit multiply-xorshift hash. */
export function hashText(text: string): number {
  let hash = 1;
  for (let index = 0; index < text.length; index++) {
    hash = Math.imul(hash ^ text.charCodeAt(index), HASH_MULTIPLIER);
    hash ^= hash >>> 15;
  }
  return Math.imul(hash, HASH_MULTIPLIER);
}
