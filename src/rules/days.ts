import { lightFormat } from 'date-fns/lightFormat';
import type { Day } from '../types/records';

// A Day parses as UTC midnight, where every day is the same length.
const DAY_MS = 86_400_000;

export function dayOf(moment: Date): Day {
  return lightFormat(moment, 'yyyy-MM-dd');
}

export function daysBetween(from: Day, to: Day): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}

export function plusDays(day: Day, days: number): Day {
  return new Date(Date.parse(day) + days * DAY_MS).toISOString().slice(0, 10);
}
