import type { ReactNode } from 'react';

import type { FileCounts } from '@/lib/storage/runSchemas';
import { formatNumber } from '@/lib/text/format';

import { StatTiles } from './ui/StatTiles';

export function CountTiles({ counts }: { counts: FileCounts }): ReactNode {
  return (
    <StatTiles
      stats={[
        { label: 'Uploaded', value: formatNumber(counts.filesUploaded) },
        { label: 'Skipped', value: formatNumber(counts.filesSkipped) },
        {
          label: 'Failed',
          value: formatNumber(counts.filesFailed),
          color: counts.filesFailed > 0 ? 'error' : undefined,
        },
      ]}
    />
  );
}
