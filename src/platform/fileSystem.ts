import { Directory, File, FileMode } from 'expo-file-system';

import type { DocumentInfo, FileSystem } from '@/lib/services/FileSystem';

import { BackupNative, type NativeDocument } from '../../modules/backup-native';

/** `Directory.list()` is unfit for scanning: it blocks, and returns `[]` for a revoked grant. */
export const fileSystem: FileSystem = {
  async pickDirectory() {
    let directory: Directory;
    try {
      directory = await Directory.pickDirectoryAsync();
    } catch (error) {
      if ((error as { code?: string }).code === 'ERR_PICKER_CANCELLED') return null;
      throw error;
    }
    // `Directory.uri` has a trailing slash that the grant lacks, and `Directory.name` is the id.
    const treeUri = directory.uri.replace(/\/$/, '');
    return { treeUri, name: toDocumentInfo(await BackupNative.getDocumentInfo(treeUri)).name };
  },

  async listChildren(directoryUri) {
    return (await BackupNative.listChildren(directoryUri)).map(toDocumentInfo);
  },

  // Providers signal a missing document with a null cursor or with one of several exceptions.
  getInfo: (uri) => BackupNative.getDocumentInfo(uri).then(toDocumentInfo, () => null),

  async readBytes(uri, offset, length) {
    const handle = new File(uri).open(FileMode.ReadOnly);
    try {
      handle.offset = offset;
      return await handle.readBytes(length);
    } finally {
      handle.close();
    }
  },

  releaseGrant: (treeUri) => BackupNative.releaseGrant(treeUri),
};

/** Some providers report an unknown value as -1, or an unknown time as 0, instead of null. */
function toDocumentInfo({
  uri,
  name,
  isDirectory,
  size,
  modifiedAt,
}: NativeDocument): DocumentInfo {
  return {
    uri,
    name: name || 'Unnamed',
    isDirectory,
    size: size !== null && size >= 0 ? size : null,
    modifiedAt: modifiedAt !== null && modifiedAt > 0 ? modifiedAt : null,
  };
}
