import { z } from 'zod';

import { Log } from '@/lib/diagnostics/Log';
import type { Clock } from '@/lib/services/Clock';
import type { KeyValueStore, OpenStore } from '@/lib/services/KeyValueStore';

import {
  type Account,
  accountSchema,
  DEFAULT_ACCOUNT,
  DEFAULT_SETTINGS,
  type Settings,
  settingsSchema,
  sourceSchema,
} from './configSchemas';
import {
  type FailedPath,
  failedPathSchema,
  type IndexRow,
  indexRowSchema,
  type UploadSession,
  uploadSessionSchema,
} from './fileSchemas';
import {
  DEFAULT_SCHEDULE_STATE,
  type Runs,
  runsSchema,
  type ScheduleState,
  scheduleStateSchema,
} from './runSchemas';
import { SourceList } from './SourceList';
import { StoredRecord } from './StoredRecord';
import { Table } from './Table';

const FORMAT_VERSION = 1;
const FORMAT_VERSION_KEY = 'formatVersion';

export class NewerFormatError extends Error {}

/** The tables of one source, keyed by relative path. */
export interface SourceTables {
  index: Table<IndexRow>;
  sessions: Table<UploadSession>;
  failedPaths: Table<FailedPath>;
}

/**
 * All persistent state. A kill during compaction can empty an MMKV instance, so the rarely written
 * `config` instance holds everything that cannot be rebuilt.
 */
export class Storage {
  readonly account: StoredRecord<Account>;
  readonly settings: StoredRecord<Settings>;
  readonly sources: SourceList;
  readonly runs: StoredRecord<Runs>;
  readonly schedule: StoredRecord<ScheduleState>;
  readonly log: Log;
  private readonly runStore: KeyValueStore;

  /** Throws, and changes nothing, when `config` is invalid or from a newer release. */
  constructor(
    private readonly openStore: OpenStore,
    clock: Clock,
  ) {
    const config = { store: openStore('config'), onInvalid: throwInvalidConfig };
    checkFormatVersion(config.store);
    this.account = new StoredRecord({
      ...config,
      key: 'account',
      schema: accountSchema,
      defaultValue: DEFAULT_ACCOUNT,
    });
    this.settings = new StoredRecord({
      ...config,
      key: 'settings',
      schema: settingsSchema,
      defaultValue: DEFAULT_SETTINGS,
    });
    this.sources = new SourceList({
      ...config,
      key: 'sources',
      schema: z.object({ sources: z.array(sourceSchema) }),
      defaultValue: { sources: [] },
    });

    this.log = new Log(openStore('log'), clock);
    this.runStore = openStore('runs');
    const runState = {
      store: this.runStore,
      onInvalid: (key: string) => this.log.write('warn', `Ignored invalid stored record "${key}"`),
    };
    this.runs = new StoredRecord<Runs>({
      ...runState,
      key: 'runs',
      schema: runsSchema,
      defaultValue: { activeRun: null, lastRun: null },
    });
    this.schedule = new StoredRecord({
      ...runState,
      key: 'schedule',
      schema: scheduleStateSchema,
      defaultValue: DEFAULT_SCHEDULE_STATE,
    });
  }

  openSourceTables(sourceId: string, writeSignal?: AbortSignal): SourceTables {
    return {
      index: new Table(this.openIndexStore(sourceId), '', indexRowSchema, writeSignal),
      sessions: this.openSessions(sourceId, writeSignal),
      failedPaths: new Table(this.runStore, `failed/${sourceId}/`, failedPathSchema, writeSignal),
    };
  }

  openSessions(sourceId: string, writeSignal?: AbortSignal): Table<UploadSession> {
    return new Table(this.runStore, `session/${sourceId}/`, uploadSessionSchema, writeSignal);
  }

  clearFailedPaths(): void {
    new Table(this.runStore, 'failed/', failedPathSchema).clear();
  }

  /** Deletes the index rows and upload sessions of a source. */
  clearSourceTables(sourceId: string): void {
    this.openIndexStore(sourceId).clear();
    this.openSessions(sourceId).clear();
  }

  /** Rows go before the id, so that a kill in between cannot leave rows for a new Drive folder. */
  clearSourceDriveState(sourceId: string): void {
    this.clearSourceTables(sourceId);
    this.sources.updateSource(sourceId, {
      driveFolderId: null,
      lastRunStatus: 'none',
      lastCounts: null,
    });
  }

  clearDriveState(): void {
    for (const source of this.sources.getAll()) this.clearSourceDriveState(source.id);
    this.account.update({ rootFolderId: null, isRootRenamePending: false });
  }

  clear(): void {
    this.clearDriveState();
    for (const record of [this.account, this.settings, this.sources, this.runs, this.schedule]) {
      record.reset();
    }
    this.runStore.clear();
    this.log.clear();
  }

  private openIndexStore(sourceId: string): KeyValueStore {
    return this.openStore(`index-${sourceId}`);
  }
}

function checkFormatVersion(config: KeyValueStore): void {
  const version = config.get(FORMAT_VERSION_KEY);
  if (version === undefined) {
    config.set(FORMAT_VERSION_KEY, String(FORMAT_VERSION));
  } else if (Number(version) > FORMAT_VERSION) {
    throw new NewerFormatError(
      `Storage format ${version} is newer than supported format ${FORMAT_VERSION}`,
    );
  }
}

/** Falling back to defaults would drop the user's sources without a word. */
function throwInvalidConfig(key: string): never {
  throw new Error(`Stored record "${key}" is invalid`);
}
