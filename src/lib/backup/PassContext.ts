import type { TimeSlicer } from '@/lib/async/TimeSlicer';
import type { DriveClient } from '@/lib/drive/DriveClient';
import type { RequestControl } from '@/lib/drive/DriveConnection';
import type { Services } from '@/lib/services/Services';
import type { BackupSource } from '@/lib/storage/configSchemas';
import type { SourceTables, Storage } from '@/lib/storage/Storage';

import type { FailureRecorder } from './FailureRecorder';
import type { IdAllocator } from './IdAllocator';
import type { ProgressTracker } from './ProgressTracker';

/** What the steps of one backup pass share. */
export interface PassContext {
  runId: string;
  services: Pick<Services, 'clock' | 'fileSystem' | 'hasher'>;
  storage: Storage;
  control: RequestControl;
  drive: DriveClient;
  ids: IdAllocator;
  slicer: TimeSlicer;
  progress: ProgressTracker;
  failures: FailureRecorder;
  hasMediaLocation: boolean;
}

/** A source with its tables, which refuse writes once the pass is aborted. */
export type OpenSource = BackupSource & SourceTables;
