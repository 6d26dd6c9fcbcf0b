import { execFileSync } from 'node:child_process';
import { daysBetween, plusDays } from './days';

// Jest cannot change its own time zone, so each zone gets a process.
const PROBE = `
  const { dayOf, daysBetween, plusDays } = require('./days.ts');
  const { nextReminder } = require('./profile.ts');
  const [from, to] = process.argv.slice(1).map(it => new Date(it));
  const reminder = nextReminder('00:05', from);
  console.log(dayOf(from), daysBetween(dayOf(from), dayOf(to)), plusDays(dayOf(from), 1), dayOf(reminder), reminder.toTimeString().slice(0, 5));`;

test.each([
  [
    'America/New_York',
    '2027-03-14T00:10-05:00',
    '2027-03-15T00:05-04:00',
    1,
    '2027-03-15',
  ],
  [
    'America/New_York',
    '2027-11-07T00:10-04:00',
    '2027-11-07T23:50-05:00',
    0,
    '2027-11-08',
  ],
  [
    'Australia/Lord_Howe',
    '2027-04-04T00:10+11:00',
    '2027-04-04T23:50+10:30',
    0,
    '2027-04-05',
  ],
  [
    'Pacific/Kiritimati',
    '2027-12-31T23:59+14:00',
    '2028-01-01T00:01+14:00',
    1,
    '2028-01-01',
  ],
])('in %s, %s to %s is %i calendar days', (TZ, from, to, days, next) => {
  const printed = execFileSync(
    process.execPath,
    ['-r', 'tsx/cjs', '-e', PROBE, from, to],
    {
      cwd: __dirname,
      env: { ...process.env, TZ, FORCE_COLOR: '0' },
    },
  );
  expect(`${printed}`.trim()).toBe(
    `${from.slice(0, 10)} ${days} ${next} ${next} 00:05`,
  );
});

test('29 February is a day', () => {
  expect(plusDays('2028-02-28', 1)).toBe('2028-02-29');
  expect(daysBetween('2028-02-28', '2028-03-01')).toBe(2);
});
