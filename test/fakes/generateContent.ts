import { CHUNK_BYTES } from '@/lib/backup/limits';

/** A prime, so that no two chunks of a file are equal. */
const PERIOD_BYTES = 1_000_003;

const pattern = new Uint8Array(PERIOD_BYTES + CHUNK_BYTES);
for (let index = 0, state = 1; index < PERIOD_BYTES; index++) {
  state = Math.imul(state, 1_664_525) + 1_013_904_223;
  pattern[index] = state >>> 24;
}
for (let offset = PERIOD_BYTES; offset < pattern.length; offset += PERIOD_BYTES) {
  pattern.copyWithin(offset, 0, PERIOD_BYTES);
}

/** Up to a chunk of the endless content named by `seed`, without allocating it. */
export function generateContent(seed: number, offset: number, length: number): Uint8Array {
  const start = (seed * 7919 + offset) % PERIOD_BYTES;
  return pattern.subarray(start, start + length);
}
