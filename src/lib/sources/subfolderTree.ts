import type { FileSystem } from '@/lib/services/FileSystem';
import type { BackupSource } from '@/lib/storage/configSchemas';

import { joinPath } from './relativePath';

export interface Subfolder {
  uri: string;
  name: string;
  relativePath: string;
}

export type Listing =
  { state: 'loading' | 'failed' } | { state: 'loaded'; subfolders: Subfolder[] };

export type TreeRow =
  | {
      type: 'subfolder';
      key: string;
      depth: number;
      subfolder: Subfolder;
      isExpanded: boolean;
      exclusion: 'none' | 'own' | 'inherited';
    }
  | { type: 'loading' | 'failed' | 'empty'; key: string; depth: number; parent: Subfolder };

const collator = new Intl.Collator('en', { numeric: true });

export function getTreeRoot({
  treeUri,
  displayName,
}: Pick<BackupSource, 'treeUri' | 'displayName'>): Subfolder {
  return { uri: treeUri, name: displayName, relativePath: '' };
}

export async function listSubfolders(
  fileSystem: FileSystem,
  parent: Subfolder,
): Promise<Subfolder[]> {
  return (await fileSystem.listChildren(parent.uri))
    .filter((entry) => entry.isDirectory)
    .map(({ uri, name }) => ({ uri, name, relativePath: joinPath(parent.relativePath, name) }))
    .sort((a, b) => collator.compare(a.name, b.name));
}

/** Flattens the tree below `root` into rows. `listings` has an entry for each expanded path. */
export function flattenTree(
  root: Subfolder,
  listings: ReadonlyMap<string, Listing>,
  excludedPaths: string[],
): TreeRow[] {
  const excluded = new Set(excludedPaths);

  function getRows(parent: Subfolder, depth: number, isParentExcluded: boolean): TreeRow[] {
    const listing = listings.get(parent.relativePath) ?? { state: 'loading' };
    const key = `${parent.relativePath}/`;
    if (listing.state !== 'loaded') return [{ type: listing.state, key, depth, parent }];
    if (listing.subfolders.length === 0) return [{ type: 'empty', key, depth, parent }];

    return listing.subfolders.flatMap((subfolder) => {
      const { relativePath } = subfolder;
      const ownExclusion = excluded.has(relativePath) ? 'own' : 'none';
      const exclusion = isParentExcluded ? 'inherited' : ownExclusion;
      const isExpanded = listings.has(relativePath);
      const row: TreeRow = {
        type: 'subfolder',
        key: relativePath,
        depth,
        subfolder,
        isExpanded,
        exclusion,
      };
      return isExpanded ? [row, ...getRows(subfolder, depth + 1, exclusion !== 'none')] : [row];
    });
  }

  return getRows(root, 0, false);
}
