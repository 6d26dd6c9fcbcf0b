import { expect } from '@playwright/test';
import { builtCourse, builtQuestion } from '../../dev/driver/learner';
import { solutionOf, test } from './fixtures';

test('an exam survives a reload, and its report opens each solution', async ({
  learner,
  page,
}) => {
  const [first, second] = builtCourse('circuit-analysis')
    .examForms[0].questionIds.slice(0, 2)
    .map(builtQuestion);
  await learner.firstRun('Circuit Analysis');
  await learner.tap('Mock exams', 'Start, Full exam 1');
  await learner.give(first, true);
  await learner.tap('Next');
  await learner.give(second, false);
  await learner.tap('Flag', 'Leave exam', 'Leave');
  await page.reload();

  await learner.tap('Resume exam', 'All questions');
  await expect(learner.button('Question 2, answered, flagged')).toBeVisible();
  await learner.tap('Submit');
  await expect(page.getByText('38 questions are blank')).toBeVisible();
  await learner.tap('Submit exam');
  await expect(page.getByText('1 of 40 correct')).toBeVisible();
  await learner.tap(/^2\. /);
  await expect(solutionOf(page).getByText('What went wrong')).toBeVisible();
});

test('a learner edits the profile, buys, and resets without losing the unlock', async ({
  learner,
  page,
}) => {
  await learner.firstRun();
  await learner.openTab('Profile');
  await learner.tap(/edit profile/);
  await learner.control('textbox', 'Name').fill('Ada');
  await page.getByLabel('Storage full').check();
  await learner.tap('Save');
  await expect(page.getByText('Progress could not be saved')).toBeVisible();
  await page.getByLabel('Storage full').uncheck();
  await learner.tap('Retry');

  await learner.control('switch', 'Daily reminder').click();
  await learner.tap(/^Reminder time/);
  await page.getByLabel('Time', { exact: true }).fill('07:45');
  await expect(page.getByText(/Notification due.*7:45/)).toBeVisible();

  await learner.tap('Unlock');
  await page.getByLabel('Offline').check();
  await expect(learner.button('Buy')).toBeDisabled();
  await page.getByLabel('Offline').uncheck();
  await learner.tap('Buy', 'Continue');
  await page.reload();

  await learner.openTab('Profile');
  await expect(learner.button('Ada, edit profile')).toBeVisible();
  await learner.tap('Reset progress', 'Reset');
  await expect(page.getByText('Choose a daily goal')).toBeVisible();
  await learner.firstRun();
  await learner.openTab('Profile');
  await expect(learner.button('Learner, edit profile')).toBeVisible();
  await learner.tap('Unlock');
  await expect(page.getByText('Everything is unlocked')).toBeVisible();
});
