import type { Shell } from '@/lib/services/Shell';

import type { Log, LogEntry } from './Log';

/** Shares the whole log as a text file, newest first, one line an entry. */
export function shareLog(log: Log, shell: Shell): Promise<void> {
  const lines = [`Foldkeep ${shell.appVersion} log`, ...log.getEntries().map(formatEntry)];
  return shell.shareTextFile('foldkeep-log.txt', `${lines.join('\n')}\n`);
}

function formatEntry({ at, level, runId, message }: LogEntry): string {
  return `${new Date(at).toISOString()} ${level.toUpperCase()} [${runId ?? '-'}] ${message}`;
}
