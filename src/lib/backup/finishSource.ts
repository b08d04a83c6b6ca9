import { isSessionExpired } from './isSessionExpired';
import type { OpenSource, PassContext } from './PassContext';
import { checkAvailability } from './scanSource';

/** Notices a source that disappeared during the upload, and deletes its expired sessions. */
export async function finishSource(context: PassContext, source: OpenSource): Promise<void> {
  if (context.storage.sources.find(source.id)?.isAvailable) {
    await checkAvailability(context, source);
  }
  for (const relativePath of source.sessions.getKeys()) {
    const session = source.sessions.get(relativePath);
    if (!session || isSessionExpired(session, context.services.clock.now())) {
      source.sessions.remove(relativePath);
    }
  }
}
