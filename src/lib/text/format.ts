import prettyBytes from 'pretty-bytes';

import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@/lib/units';

export function formatNumber(value: number): string {
  return value.toLocaleString('en-US');
}

/** `formatCount(2, 'file')` is `2 files`. Hermes has no `Intl.PluralRules`. */
export function formatCount(count: number, noun: string): string {
  return `${formatNumber(count)} ${noun}${count === 1 ? '' : 's'}`;
}

export function formatBytes(byteCount: number): string {
  return prettyBytes(Math.round(byteCount));
}

/** Two significant digits, because a speed is an estimate. */
export function formatSpeed(bytesPerSecond: number): string {
  return `${formatBytes(Number(bytesPerSecond.toPrecision(2)))}/s`;
}

export function formatDuration(durationMs: number): string {
  const seconds = Math.max(1, Math.round(durationMs / SECOND_MS));
  if (seconds * SECOND_MS < MINUTE_MS) return `${seconds} sec`;
  const minutes = Math.round(durationMs / MINUTE_MS);
  if (minutes * MINUTE_MS < HOUR_MS) return `${minutes} min`;
  return minutes % 60 === 0
    ? `${minutes / 60} hr`
    : `${Math.floor(minutes / 60)} hr ${minutes % 60} min`;
}
