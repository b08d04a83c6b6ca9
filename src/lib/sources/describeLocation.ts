import type { BackupSource } from '@/lib/storage/configSchemas';

const EXTERNAL_STORAGE_TREE =
  /^content:\/\/com\.android\.externalstorage\.documents\/tree\/([^/]+)$/;

/** The source's path in the user's words. Other providers have opaque ids, so it is their name. */
export function describeLocation({ treeUri, displayName }: BackupSource): string {
  const documentId = EXTERNAL_STORAGE_TREE.exec(treeUri)?.[1];
  if (documentId === undefined) return displayName;
  const [volumeId = '', ...pathParts] = decodeURIComponent(documentId).split(':');
  const segments = pathParts.join(':').split('/').filter(Boolean);
  return [describeVolume(volumeId), ...segments].join(' / ');
}

function describeVolume(volumeId: string): string {
  if (volumeId === 'primary') return 'Internal storage';
  return volumeId === 'home' ? 'Internal storage / Documents' : 'SD card or USB drive';
}
