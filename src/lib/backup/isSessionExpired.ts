import type { UploadSession } from '@/lib/storage/fileSchemas';
import { hasElapsed } from '@/lib/time/hasElapsed';

import { MAX_SESSION_AGE_MS } from './limits';

export function isSessionExpired({ createdAt }: UploadSession, now: number): boolean {
  return hasElapsed(createdAt, MAX_SESSION_AGE_MS, now);
}
