import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { Day } from '../../types/records';

export const percentOf = (share: number): number => Math.round(share * 100);

export const grouped = (count: number): string => count.toLocaleString('en-US');

export const shortDate = (day: Day): string => format(parseISO(day), 'MMM d');

/** Joins the parts of an accessible name, leaving out those that do not apply. */
export const spoken = (...parts: (string | false | undefined)[]): string =>
  parts.filter(Boolean).join(', ');
