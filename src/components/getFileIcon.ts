import { getMimeType } from '@/lib/drive/mimeTypes';

import type { IconName } from './ui/Icon';

export function getFileIcon(fileName: string): IconName {
  const mimeType = getMimeType(fileName);
  if (mimeType.startsWith('image/')) return 'image';
  if (mimeType.startsWith('video/')) return 'movie';
  return mimeType.startsWith('audio/') ? 'mic' : 'description';
}
