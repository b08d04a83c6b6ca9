import { hasElapsed } from '@/lib/time/hasElapsed';

import { MAX_SESSION_AGE_MS } from './limits';
import type { OpenSource, PassContext } from './PassContext';
import { checkAvailability } from './scanSource';

/** Notices a source that disappeared during the upload, and deletes its expired sessions. */
export async function finishSource(context: PassContext, source: OpenSource): Promise<void> {
  if (context.storage.sources.find(source.id)?.isAvailable)
    await checkAvailability(context, source);
  for (const relativePath of source.sessions.getKeys()) {
    const createdAt = source.sessions.get(relativePath)?.createdAt ?? 0;
    if (hasElapsed(createdAt, MAX_SESSION_AGE_MS, context.services.clock.now())) {
      source.sessions.remove(relativePath);
    }
  }
}
