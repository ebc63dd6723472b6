/** Epoch milliseconds from `start` up to, but not including, `end`. */
export interface TimeRange {
  start: number;
  end: number;
}

export interface TimeOfDay {
  hour: number;
  minute: number;
}

/** Returns the device's calendar day that is `dayOffset` days after the one containing `time`. */
export function getCalendarDay(time: number, dayOffset = 0): TimeRange {
  const date = new Date(time);
  const getMidnight = (offset: number): number =>
    new Date(date.getFullYear(), date.getMonth(), date.getDate() + offset).getTime();
  return { start: getMidnight(dayOffset), end: getMidnight(dayOffset + 1) };
}

export function isInRange(time: number, { start, end }: TimeRange): boolean {
  return time >= start && time < end;
}

/** Returns `time` on an arbitrary date that has no clock change, for pickers and formatters. */
export function convertToDate({ hour, minute }: TimeOfDay): Date {
  return new Date(2024, 0, 10, hour, minute);
}
