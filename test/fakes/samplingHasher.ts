import type { Hash, Hasher } from '@/lib/services/Hasher';

const DENSE_PREFIX_BYTES = 256;
const STRIDE_BYTES = 65_521;

/**
 * A cheap replacement for MD5, for scenarios that move gigabytes. It covers the length, the first
 * bytes and every `STRIDE_BYTES`-th byte, so it still detects a wrong offset or a mixed version.
 */
export const samplingHasher: Hasher = {
  createMd5(): Hash {
    let state = 0x811c9dc5;
    let length = 0;
    let nextPosition = 0;
    return {
      update(bytes) {
        for (; nextPosition < length + bytes.length;) {
          state = Math.imul(state ^ (bytes[nextPosition - length] ?? 0), 0x01000193);
          nextPosition += nextPosition < DENSE_PREFIX_BYTES ? 1 : STRIDE_BYTES;
        }
        length += bytes.length;
      },
      digest: () =>
        (state >>> 0).toString(16).padStart(16, '0') + length.toString(16).padStart(16, '0'),
    };
  },
};
