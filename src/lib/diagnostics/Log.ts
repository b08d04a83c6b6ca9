import { v4 as createUuid } from 'uuid';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';

import { getErrorMessage } from '@/lib/getErrorMessage';
import type { Clock } from '@/lib/services/Clock';
import type { KeyValueStore } from '@/lib/services/KeyValueStore';
import { Table } from '@/lib/storage/Table';

import { sanitizeMessage } from './sanitizeMessage';

const MAX_ENTRY_COUNT = 5000;
const WRITE_COUNT_KEY = 'writeCount';

const logEntrySchema = z.object({
  id: z.string(),
  at: z.number(),
  level: z.enum(['info', 'warn', 'error']),
  runId: z.string().nullable(),
  message: z.string(),
});
export type LogEntry = z.infer<typeof logEntrySchema>;
export type LogLevel = LogEntry['level'];

/** A ring buffer with one key an entry, so a write never reads or rewrites other entries. */
export class Log {
  readonly state = createStore(() => ({ writeCount: 0 }));
  private readonly entries: Table<LogEntry>;

  constructor(
    private readonly store: KeyValueStore,
    private readonly clock: Clock,
  ) {
    this.entries = new Table(store, 'entry/', logEntrySchema);
    this.state.setState({ writeCount: Number(store.get(WRITE_COUNT_KEY)) || 0 });
  }

  write(level: LogLevel, message: string, runId: string | null = null): void {
    const { writeCount } = this.state.getState();
    const entry = {
      id: createUuid(),
      at: this.clock.now(),
      level,
      runId,
      message: sanitizeMessage(message),
    };
    this.entries.set(String(writeCount % MAX_ENTRY_COUNT), entry);
    this.store.set(WRITE_COUNT_KEY, String(writeCount + 1));
    this.state.setState({ writeCount: writeCount + 1 });
  }

  /** Resolves when `promise` settles, and logs its rejection as a failure of `operationName`. */
  async catchError(operationName: string, promise: Promise<unknown>): Promise<void> {
    try {
      await promise;
    } catch (error) {
      this.write('error', `${operationName} failed: ${getErrorMessage(error)}`);
    }
  }

  /** Newest first. */
  getEntries(): LogEntry[] {
    const { writeCount } = this.state.getState();
    return Array.from({ length: Math.min(writeCount, MAX_ENTRY_COUNT) }, (_, age) =>
      this.entries.get(String((writeCount - 1 - age) % MAX_ENTRY_COUNT)),
    ).filter((entry) => entry !== undefined);
  }

  clear(): void {
    this.store.clear();
    this.state.setState({ writeCount: 0 });
  }
}
