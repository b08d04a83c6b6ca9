/**
 * Calls `callback` for each item, `concurrency` at a time. After a rejection it starts no further
 * item, waits for those in progress, and rejects with the first error.
 */
export async function forEachConcurrently<T>(
  items: readonly T[],
  concurrency: number,
  callback: (item: T) => Promise<void>,
): Promise<void> {
  const iterator = items.values();
  const errors: unknown[] = [];

  async function runWorker(): Promise<void> {
    try {
      for (const item of iterator) {
        if (errors.length > 0) return;
        await callback(item);
      }
    } catch (error) {
      errors.push(error);
    }
  }

  await Promise.all(Array.from({ length: concurrency }, runWorker));
  if (errors.length > 0) throw errors[0];
}
