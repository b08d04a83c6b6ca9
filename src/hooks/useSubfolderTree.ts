import { useCallback, useMemo, useState } from 'react';

import { getErrorMessage } from '@/lib/getErrorMessage';
import {
  flattenTree,
  getTreeRoot,
  type Listing,
  listSubfolders,
  type Subfolder,
  type TreeRow,
} from '@/lib/sources/subfolderTree';
import type { BackupSource } from '@/lib/storage/configSchemas';

import { useApplication } from './useApplication';
import { useOnAppOpen } from './useOnAppOpen';

export interface SubfolderTree {
  rows: TreeRow[];
  /** Also retries a listing that failed. */
  expand: (subfolder: Subfolder) => void;
  collapse: (subfolder: Subfolder) => void;
}

/** Lists one level at a time, as the user expands it. */
export function useSubfolderTree({
  treeUri,
  displayName,
  excludedPaths,
  isAvailable,
}: BackupSource): SubfolderTree {
  const { services, storage } = useApplication();
  const [listings, setListings] = useState<ReadonlyMap<string, Listing>>(
    new Map([['', { state: 'loading' }]]),
  );
  const root = useMemo(() => getTreeRoot({ treeUri, displayName }), [treeUri, displayName]);

  const loadListing = useCallback(
    async (parent: Subfolder): Promise<void> => {
      let listing: Listing;
      try {
        listing = {
          state: 'loaded',
          subfolders: await listSubfolders(services.fileSystem, parent),
        };
      } catch (error) {
        storage.log.write(
          'warn',
          `Listing subfolders of ${parent.name} failed: ${getErrorMessage(error)}`,
        );
        listing = { state: 'failed' };
      }
      // The user may have collapsed the subfolder meanwhile.
      setListings((current) =>
        current.has(parent.relativePath)
          ? new Map(current).set(parent.relativePath, listing)
          : current,
      );
    },
    [services, storage],
  );
  useOnAppOpen(
    useCallback(
      async () => (isAvailable ? loadListing(root) : undefined),
      [isAvailable, loadListing, root],
    ),
  );

  return {
    rows: useMemo(
      () => flattenTree(root, listings, excludedPaths),
      [root, listings, excludedPaths],
    ),
    expand(subfolder) {
      setListings((current) => new Map(current).set(subfolder.relativePath, { state: 'loading' }));
      void loadListing(subfolder);
    },
    collapse({ relativePath }) {
      setListings((current) => new Map([...current].filter(([path]) => path !== relativePath)));
    },
  };
}
