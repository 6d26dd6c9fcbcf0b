import type { Learner } from './learner';

/** Visits every screen and sheet as a new learner, and stops at each. */
export async function tour(
  learner: Learner,
  stop: (name: string) => Promise<void>,
): Promise<void> {
  async function visit(
    name: string,
    ...taps: (string | RegExp)[]
  ): Promise<void> {
    await learner.tap(...taps);
    await stop(name);
  }
  async function miss(type: string): Promise<void> {
    await learner.give(await learner.question(), false);
    await stop(type);
    await visit(`${type}-solution`, 'Check');
  }

  await learner.page.goto('/');
  await learner.button('Continue').waitFor();
  await stop('welcome');
  await visit('courses', 'Continue');
  await learner.pickCourse('Physics: Mechanics');
  await visit('empty-notebook', 'Mistake notebook');
  await learner.tap('Back');
  await learner.startLesson('How Far, How Fast');
  await miss('number');
  await visit('teaching-cards', 'Teaching cards');
  await learner.tap('Close', 'Continue');
  await miss('match');
  await learner.tap('Continue');
  await miss('choice');
  await learner.tap('Continue');
  await learner.answer(true, true);
  await stop('results');
  await visit('home', 'Continue');
  await visit('card', /^Reading Motion Graphs/);
  await learner.tap('Continue', 'Continue');
  await learner.answer(true);
  await miss('order');
  await visit('quit', 'Quit');
  await visit('notebook', 'Quit lesson', 'Mistake notebook');
  await visit('miss', /^A road speed/);
  await learner.tap('Back', 'Back', /switch course/);

  await learner.pickCourse('Circuit Analysis');
  await visit('exams', 'Mock exams');
  await visit('exam', 'Start, Full exam 1', 'Flag');
  await visit('navigator', 'All questions');
  await visit('report', 'Submit', 'Submit exam');
  await learner.tap('Back', 'Back');

  await learner.openTab('Progress');
  await stop('progress');
  await learner.openTab('Profile');
  await stop('profile');
  await visit('editor', /edit profile/);
  await visit('unlock', 'Back', 'Unlock');
  await visit('unlocked', 'Buy');
  await visit('settings', 'Continue');
  await visit('about', 'About');
}
