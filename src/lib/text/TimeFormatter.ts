import dayjs, { type Dayjs } from 'dayjs';
import utc from 'dayjs/plugin/utc';

import { type TimeZone, toWallTime } from '@/lib/time/wallTime';
import { HOUR_MS } from '@/lib/units';

dayjs.extend(utc);

/** Formats timestamps in local time, relative to `now`, in the phone's 12 or 24-hour style. */
export class TimeFormatter {
  constructor(
    readonly now: number,
    private readonly timeZone: TimeZone,
    private readonly uses24HourClock: boolean,
  ) {}

  formatHour(hour: number): string {
    return this.formatClock(dayjs.utc(hour * HOUR_MS));
  }

  formatTime(timestamp: number): string {
    return this.formatClock(this.toLocal(timestamp));
  }

  formatTimeWithSeconds(timestamp: number): string {
    return this.toLocal(timestamp).format(this.uses24HourClock ? 'HH:mm:ss' : 'h:mm:ss A');
  }

  formatDay(timestamp: number): string {
    const date = this.toLocal(timestamp);
    const today = this.toLocal(this.now);
    const dayOffset = date.startOf('day').diff(today.startOf('day'), 'day');
    if (dayOffset === 0) return 'Today';
    if (dayOffset === -1) return 'Yesterday';
    if (dayOffset === 1) return 'Tomorrow';
    if (dayOffset > 1 && dayOffset < 7) return date.format('dddd');
    return date.format(date.year() === today.year() ? 'MMM D' : 'MMM D, YYYY');
  }

  formatDayAndTime(timestamp: number, preposition: 'at' | 'around' = 'at'): string {
    return `${this.formatDay(timestamp)} ${preposition} ${this.formatTime(timestamp)}`;
  }

  private formatClock(date: Dayjs): string {
    return date.format(this.uses24HourClock ? 'HH:mm' : 'h:mm A');
  }

  private toLocal(timestamp: number): Dayjs {
    return dayjs.utc(toWallTime(timestamp, this.timeZone));
  }
}
