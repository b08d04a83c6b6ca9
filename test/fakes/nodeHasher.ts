import { createHash } from 'node:crypto';

import type { Hasher } from '@/lib/services/Hasher';

export const nodeHasher: Hasher = { createMd5: () => createHash('md5') };
