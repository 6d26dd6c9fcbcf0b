import fc from 'fast-check';
import { plusDays } from './days';
import { buildQueue } from './reviewQueue';

const TODAY = '2027-03-10';

/** Entry n is problem n, missed n minutes after the first. */
function queueOf(entries) {
  const items = entries.map(({ area, days = 0, reps = 0, row = 1 }, n) => ({
    questionId: `c.${area}.${n}.${row}`,
    intervalDays: 30,
    ease: 2.5,
    dueDate: plusDays(TODAY, days),
    reps,
  }));
  const misses = Object.fromEntries(
    entries.map(({ area, reviewed }, n) => [
      `c.${area}.${n}`,
      { reviewed, missedAt: new Date(n * 60_000).toISOString() },
    ]),
  );
  return buildQueue(items, misses, TODAY, () => 3).map(id => {
    const [, area, n, row] = id.split('.');
    return { area, n: Number(n), row: Number(row) };
  });
}

const anyEntries = fc.array(
  fc.record({
    area: fc.constantFrom('a', 'a', 'b', 'c'),
    days: fc.integer({ min: -20, max: 5 }),
    reviewed: fc.boolean(),
  }),
  { maxLength: 60, size: 'max' },
);

test('a session is the five newest misses and then the longest overdue, each once', () => {
  fc.assert(
    fc.property(anyEntries, entries => {
      const due = [...entries.keys()].filter(n => entries[n].days <= 0);
      const expected = due.filter(n => !entries[n].reviewed).slice(-5);
      for (let days = -20; days <= 0; days++) {
        expected.push(
          ...due.filter(n => entries[n].days === days && !expected.includes(n)),
        );
      }
      expect(
        queueOf(entries)
          .map(it => it.n)
          .sort(),
      ).toEqual(expected.slice(0, 20).sort());
    }),
  );
});

test('two from one area are side by side only as often as they must be', () => {
  fc.assert(
    fc.property(anyEntries, entries => {
      const areas = queueOf(entries).map(it => it.area);
      const most = Math.max(
        0,
        ...areas.map(area => areas.filter(it => it === area).length),
      );
      const together = areas.filter(
        (area, at) => area === areas[at - 1],
      ).length;
      expect(together).toBe(Math.max(0, 2 * most - areas.length - 1));
    }),
  );
});

test('new misses lead, newest first', () => {
  const entries = [
    { area: 'a', days: -2, reviewed: true },
    { area: 'b', days: -9, reviewed: true },
    { area: 'c', reviewed: false },
    { area: 'd', reviewed: false },
  ];
  expect(queueOf(entries).map(it => it.n)).toEqual([3, 2, 1, 0]);
});

test('a review asks the variant missed, then rotates', () => {
  expect(
    [0, 1, 2, 3].map(reps => queueOf([{ area: 'a', row: 2, reps }])[0].row),
  ).toEqual([2, 3, 1, 2]);
});
