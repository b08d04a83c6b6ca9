import { forEachConcurrently } from './forEachConcurrently';

/** Visits a tree level by level, `concurrency` nodes at a time. `visit` returns a node's children. */
export async function traverseConcurrently<T>(
  root: T,
  concurrency: number,
  visit: (node: T) => Promise<T[]>,
): Promise<void> {
  let level = [root];
  while (level.length > 0) {
    const children: T[][] = [];
    await forEachConcurrently(level, concurrency, async (node) => {
      children.push(await visit(node));
    });
    level = children.flat();
  }
}
