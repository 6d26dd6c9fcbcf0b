import { expect } from '@playwright/test';
import { solutionOf, test } from './fixtures';

async function dragDown(page, tile, distance) {
  await tile.hover();
  const { x, y, height } = await tile.boundingBox();
  await page.mouse.move(x + 60, y + height / 2);
  await page.mouse.down();
  await page.waitForTimeout(600);
  for (let moved = 0; moved <= distance; moved += 6) {
    await page.mouse.move(x + 60, y + height / 2 + moved);
    await page.waitForTimeout(30);
  }
  await page.waitForTimeout(300);
  await page.mouse.up();
}

test('each type is answered wrongly, explained, saved and reviewed the next day', async ({
  learner,
  page,
}) => {
  const solution = solutionOf(page).locator('main');
  await learner.firstRun();
  await learner.startLesson('How Far, How Fast');

  await learner.tap('3', '2', '4');
  await learner.button('Check').dblclick();
  await expect(solution).toContainText('That multiplies by 3.6');
  await expect(solution.locator('.katex').first()).toBeVisible();
  await expect(learner.control('group', /90 times 1000 equals/)).toBeAttached();
  await learner.tap('Next step', 'Next step');
  await expect(learner.control('group', /Share the distance/)).toBeInViewport({
    ratio: 0.9,
  });
  await learner.tap('Show the question');
  await expect(learner.control('group', /^A bus travels/)).toBeInViewport();
  await learner.tap('Continue');

  await learner.check(false);
  await expect(solution).toContainText(/Distance goes with.70.m, not.30.m/);
  await learner.tap('Continue');
  const choice = await learner.check(false);
  await expect(solution).toContainText(
    choice.whyWrong[(choice.correctIndex + 1) % 4],
  );

  await page.reload();
  await learner.answer(true, true);
  await expect(learner.control('group', 'XP earned: +46')).toBeVisible();
  await learner.tap('Continue');

  await learner.startLesson('Reading Motion Graphs');
  await learner.answer(true);
  const order = await learner.question();
  const first = learner.control('group', /^1 of 4/);
  const dragged = (await first.getAttribute('aria-label')).slice(1);
  await learner.button('Hint').scrollIntoViewIfNeeded();
  await expect(learner.button('Check')).toBeDisabled();
  await dragDown(page, first, 66);
  await expect(learner.control('group', `2${dragged}`)).toBeVisible();
  await expect(learner.button('Check')).toBeEnabled();
  await learner.check(false);
  await expect(solution).toContainText(order.reasons[0]);

  await learner.tap('Quit', 'Quit lesson', 'Move a day ahead');
  await page.reload();
  await learner.tap('Review (4 due)');
  await learner.answer(true, true, true, false);
  await expect(learner.control('heading', 'Moved up (3)')).toBeVisible();
  await expect(learner.control('heading', 'Slipped (1)')).toBeAttached();
});

test('one miss comes back with new numbers until it is Learned on day 34', async ({
  learner,
  page,
}) => {
  await learner.firstRun();
  await page.getByLabel('Date').fill('2027-03-01');
  await learner.startLesson('How Far, How Fast');
  await learner.check(false);
  await learner.tap('Quit', 'Quit lesson');

  const rows = [];
  for (const [eve, schedule] of [
    ['2027-03-01', 'Back in 3 days'],
    ['2027-03-04', 'Back in 8 days'],
    ['2027-03-12', 'Back in 22 days'],
    ['2027-04-03', 'Learned'],
  ]) {
    await page.getByLabel('Date').fill(eve);
    await expect(learner.button('Review (0 due)')).toContainText(
      'Next review tomorrow',
    );
    await learner.tap('Move a day ahead', 'Review (1 due)');
    rows.push((await learner.check(true)).id.at(-1));
    await expect(page.getByText(schedule, { exact: true })).toBeVisible();
    await learner.tap('Continue', 'Continue');
  }

  expect(rows).toEqual(['1', '2', '3', '1']);
  await learner.tap('Mistake notebook');
  await expect(learner.control('group', 'Learned: 1')).toBeVisible();
});

test('two whole lessons, with every type, are done by keyboard alone', async ({
  learner,
  page,
}) => {
  await learner.firstRun();
  learner.press = async control => {
    await expect(control).toBeEnabled();
    for (
      let tabs = 0;
      !(await control.evaluate(it => it.matches(':focus')));
      tabs++
    ) {
      expect(tabs).toBeLessThan(100);
      await page.keyboard.press('Tab');
    }
    await page.keyboard.press('Enter');
  };

  await learner.startLesson('How Far, How Fast');
  await expect(learner.control('textbox', 'Your answer')).toBeFocused();
  await page.keyboard.type('25 m/s\n');
  await learner.tap('Continue');
  await learner.answer(true, true, true, true);
  await learner.tap('Continue');
  await learner.startLesson('Reading Motion Graphs');
  await learner.answer(true, true, true, true, true);
  await learner.tap('Continue');

  await expect(learner.control('button', /done, 3 stars/)).toHaveCount(2);
});

for (const reducedMotion of ['no-preference', 'reduce']) {
  test(`the current lesson pulses unless motion is reduced: ${reducedMotion}`, async ({
    learner,
    page,
  }) => {
    await page.emulateMedia({ reducedMotion });
    await learner.firstRun();
    const widths = new Set();
    for (let sample = 0; sample < 6; sample++) {
      widths.add((await page.getByTestId('halo').boundingBox()).width);
      await page.waitForTimeout(130);
    }
    expect(widths.size === 1).toBe(reducedMotion === 'reduce');
  });
}
