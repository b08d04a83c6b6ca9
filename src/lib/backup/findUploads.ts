import { compareWithIndex } from './compareWithIndex';
import type { OpenSource, PassContext } from './PassContext';
import { planUploads, type UploadTask } from './planUploads';
import { resolveRootFolder, resolveSourceFolder } from './resolveFolders';
import { scanSource } from './scanSource';

/** The scanning and comparing phases. */
export async function findUploads(
  context: PassContext,
  sources: OpenSource[],
): Promise<UploadTask[]> {
  const root = await resolveRootFolder(context);
  const scans = [];
  for (const source of sources) {
    const folder = await resolveSourceFolder(context, root, source);
    const tree = await scanSource(context, source);
    if (tree) scans.push({ source, folder, tree });
  }

  context.progress.setPhase('comparing');
  const tasks: UploadTask[] = [];
  for (const { source, folder, tree } of scans) {
    const directory = await compareWithIndex(context, source, tree);
    await context.slicer.forEach(
      await planUploads(context, source, { directory, folder }),
      (task) => {
        tasks.push(task);
        context.progress.addTask(task);
      },
    );
  }
  return tasks;
}
