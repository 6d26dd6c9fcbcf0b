import { lightFormat } from 'date-fns/lightFormat';
import type { Day } from '../types/records';

// A Day parses as UTC midnight, where every day is the same length.
const DAY_MS = 86_400_000;

export function dayOf(moment: Date): Day {
  return lightFormat(moment, 'yyyy-MM-dd');
}

/** Thousands of review items share a few dozen dates. */
const dayNumbers = new Map<Day, number>();

function numberOf(day: Day): number {
  let number = dayNumbers.get(day);
  if (number === undefined) {
    number = Date.parse(day) / DAY_MS;
    dayNumbers.set(day, number);
  }
  return number;
}

export function daysBetween(from: Day, to: Day): number {
  return numberOf(to) - numberOf(from);
}

export function plusDays(day: Day, days: number): Day {
  return new Date((numberOf(day) + days) * DAY_MS).toISOString().slice(0, 10);
}
