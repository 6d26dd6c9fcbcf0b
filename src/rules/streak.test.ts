import fc from 'fast-check';
import { plusDays } from './days';
import { countDay, settleStreak } from './streak';

const TODAY = '2027-03-10';
const streakOf = (current, daysAgo) => ({
  current,
  longest: 5,
  lastActiveDate: plusDays(TODAY, -daysAgo),
});

test.each([
  ['yesterday needs no freeze', streakOf(5, 1), 1, streakOf(5, 1), 1],
  ['one missed day spends one', streakOf(5, 2), 2, streakOf(5, 1), 1],
  ['two missed days spend two', streakOf(5, 3), 2, streakOf(5, 1), 0],
  ['too few freezes are kept', streakOf(5, 3), 1, streakOf(0, 3), 1],
  ['a streak of 0 spends nothing', streakOf(0, 2), 2, streakOf(0, 2), 2],
  ['a clock set back resets nothing', streakOf(5, -4), 0, streakOf(5, -4), 0],
])('%s', (_, before, held, streak, freezes) => {
  expect(settleStreak(before, held, TODAY)).toEqual({ streak, freezes });
});

test('settling twice is the same as settling once', () => {
  fc.assert(
    fc.property(
      fc.nat(5),
      fc.integer({ min: -3, max: 5 }),
      fc.nat(2),
      (current, ago, held) => {
        const once = settleStreak(streakOf(current, ago), held, TODAY);
        expect(settleStreak(once.streak, once.freezes, TODAY)).toEqual(once);
      },
    ),
  );
});

test.each([
  [
    'a first day',
    { current: 0, longest: 5, lastActiveDate: null },
    false,
    streakOf(1, 0),
  ],
  ['a new best', streakOf(5, 1), false, { ...streakOf(6, 0), longest: 6 }],
  ['a second lesson today', streakOf(3, 0), true, streakOf(3, 0)],
  ['a date 7 days back', streakOf(3, -7), false, streakOf(3, -7)],
  ['an uncounted date 8 days back', streakOf(3, -8), false, streakOf(3, 0)],
  ['a counted date 8 days back', streakOf(3, -8), true, streakOf(3, -8)],
  [
    'a date once counted under a wrong clock',
    streakOf(3, 1),
    true,
    streakOf(3, 0),
  ],
])('counting %s', (_, before, counted, after) => {
  expect(countDay(before, TODAY, counted)).toEqual(after);
});
