import fs from 'node:fs';
import type { Locator, Page } from 'playwright-core';
import { courseIdOf } from '../../src/rules/ids';
import type {
  CourseContent,
  OrderKey,
  Question,
} from '../../src/types/content';
import type { Session } from '../../src/types/records';
import { readRecord } from './storage';

export function builtCourse(id: string): CourseContent {
  return JSON.parse(
    fs.readFileSync(`assets/content/courses/${courseIdOf(id)}.json`, 'utf8'),
  );
}

export function builtQuestion(id: string): Question {
  return builtCourse(id).questions.filter(it => it.id === id)[0];
}

const nameOf = (question: Question, text: string): string =>
  question.tiles?.[text]?.speech ?? text;

/** Uses the preview by its roles and names, for tests, benchmarks and screenshots. */
export class Learner {
  constructor(readonly page: Page) {}

  control(
    role: Parameters<Page['getByRole']>[0],
    name?: string | RegExp,
  ): Locator {
    return this.page.getByRole(role, { name, exact: true });
  }

  button(name: string | RegExp): Locator {
    return this.control('button', name).last();
  }

  press(control: Locator): Promise<void> {
    return control.click();
  }

  async tap(...names: (string | RegExp)[]): Promise<void> {
    for (const name of names) {
      await this.press(this.button(name));
    }
  }

  openTab(name: string): Promise<void> {
    return this.press(this.control('tab', name));
  }

  async pickCourse(title: string): Promise<void> {
    await this.control('textbox', /^Search/).fill(title);
    await this.tap(new RegExp(`^${title},`));
  }

  async firstRun(course = 'Physics: Mechanics'): Promise<void> {
    await this.page.goto('/');
    await this.tap('Continue');
    await this.pickCourse(course);
  }

  /** Opens a lesson and reads its cards. */
  async startLesson(title: string): Promise<void> {
    await this.tap(new RegExp(`^${title},`));
    const caption = await this.control('heading', /^Learn · /).textContent();
    for (let cards = Number(caption?.at(-1)); cards > 0; cards--) {
      await this.tap('Continue');
    }
  }

  /** The question on show, with its key. */
  async question(): Promise<Question> {
    await this.button('Check').waitFor();
    const { queue } = await readRecord<Session>(this.page, 'session');
    return builtQuestion(queue[0]);
  }

  step(question: Question<OrderKey>, step: number, place: number): Locator {
    const { steps } = question;
    return this.control(
      'group',
      `${place + 1} of ${steps.length}: ${nameOf(question, steps[step])}`,
    );
  }

  /** A wrong answer is the first slip, the next option, or the first two items swapped. */
  async give(question: Question, right: boolean): Promise<void> {
    const itemAt = (place: number): number =>
      right || place > 1 ? place : 1 - place;
    switch (question.type) {
      case 'number':
        return this.control('textbox', 'Your answer').fill(
          right ? question.answerText : `${question.slips[0].value}`,
        );
      case 'choice': {
        const { options, correctIndex } = question;
        const option =
          options[(correctIndex + (right ? 0 : 1)) % options.length];
        return this.press(this.control('radio', nameOf(question, option)));
      }
      case 'match':
        return this.tap(
          ...question.pairs.map((_, at, pairs) =>
            nameOf(question, pairs[itemAt(at)].right),
          ),
        );
      case 'order':
        // Moving one step first makes it an answer even if it was dealt as wanted.
        await this.tap(/^Move up/);
        for (const place of question.steps.keys()) {
          const step = itemAt(place);
          while (!(await this.step(question, step, place).count())) {
            await this.tap(
              `Move up: ${nameOf(question, question.steps[step])}`,
            );
          }
        }
    }
  }

  async check(right: boolean): Promise<Question> {
    const question = await this.question();
    await this.give(question, right);
    await this.tap('Check');
    return question;
  }

  async answer(...results: boolean[]): Promise<void> {
    for (const right of results) {
      await this.check(right);
      await this.tap('Continue');
    }
  }
}
