import { addDays } from 'date-fns/addDays';
import { set } from 'date-fns/set';

export const LONGEST_NAME = 24;

export type NameFault = 'empty' | 'tooLong';

/** Length is in code points, after trimming. */
export function nameFault(name: string): NameFault | null {
  const length = [...name.trim()].length;
  if (length === 0) {
    return 'empty';
  }
  return length > LONGEST_NAME ? 'tooLong' : null;
}

/** The next moment after `now` at which the clock shows `HH:mm`. */
export function nextReminder(time: string, now: Date): Date {
  const [hours, minutes] = time.split(':').map(Number);
  const on = (day: Date): Date =>
    set(day, { hours, minutes, seconds: 0, milliseconds: 0 });
  return on(now) > now ? on(now) : on(addDays(now, 1));
}
