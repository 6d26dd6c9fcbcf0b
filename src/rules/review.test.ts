import { isDue, reviewsToRetire, scheduleReview } from './review';

const TODAY = '2027-03-10';
const itemWith = change => ({
  questionId: 'c.a.p.1',
  intervalDays: 1,
  ease: 2.5,
  dueDate: TODAY,
  reps: 0,
  ...change,
});
const answer = (item, correct, context = 'review') =>
  scheduleReview(item, { questionId: 'c.a.p.2', correct, context }, TODAY);
const GROWN = itemWith({ intervalDays: 8, ease: 2.7, reps: 2 });

test.each([
  [null, 'lesson', 2.5],
  [GROWN, 'lesson', 2.5],
  [GROWN, 'exam', 2.5],
  [itemWith({ ease: 2.8, reps: 3 }), 'review', 2.6],
  [itemWith({ ease: 1.4 }), 'review', 1.3],
])('a miss of %j in a %s is due tomorrow at ease %d', (item, context, ease) => {
  expect(answer(item, false, context)).toEqual(
    itemWith({ questionId: 'c.a.p.2', ease, dueDate: '2027-03-11' }),
  );
});

test.each(['lesson', 'exam'])(
  'a right answer in a %s changes nothing',
  context => {
    expect(answer(GROWN, true, context)).toBe(GROWN);
    expect(answer(null, true, context)).toBeNull();
  },
);

test.each([
  [2.5, [1, 3, 8, 22]],
  [2.3, [1, 2, 5, 13]],
  [2.1, [1, 2, 4, 9]],
  [1.3, [1, 1, 1, 2, 3, 5, 9, 17]],
])('from ease %d an item waits %j days, then retires', (ease, expected) => {
  const intervals = [];
  for (let item = itemWith({ ease }); item; item = answer(item, true)) {
    intervals.push(item.intervalDays);
  }
  expect(intervals).toEqual(expected);
  expect(reviewsToRetire(itemWith({ ease }))).toBe(expected.length);
});

test('halves round up, ease stops at 3, and lateness does not count', () => {
  expect(answer(itemWith({ intervalDays: 25, ease: 2.3 }), true)).toMatchObject(
    { intervalDays: 58, ease: 2.4 },
  );
  expect(answer(itemWith({ ease: 3, dueDate: '2026-01-01' }), true)).toEqual(
    itemWith({ intervalDays: 3, ease: 3, dueDate: '2027-03-13', reps: 1 }),
  );
});

test.each([
  ['2027-03-09', true],
  ['2027-03-10', true],
  ['2027-03-11', false],
  ['2027-03-13', false],
  ['2027-03-14', true],
])('an item of interval 1 dated %s is due on 10 March: %s', (dueDate, due) => {
  expect(isDue(itemWith({ dueDate }), TODAY)).toBe(due);
});
