import { test as base, expect } from '@playwright/test';
import { Learner } from '../../dev/driver/learner';

/** Every test also fails on a console error, or a request that leaves localhost. */
export const test = base.extend({
  async learner({ page, baseURL }, run) {
    const faults = [];
    page.on('pageerror', error => faults.push(error.stack));
    page.on(
      'console',
      message => message.type() === 'error' && faults.push(message.text()),
    );
    page.on('request', request => {
      if (
        !request.url().startsWith('data:') &&
        !request.url().startsWith(baseURL)
      ) {
        faults.push(request.url());
      }
    });
    await run(new Learner(page));
    expect(faults).toEqual([]);
  },
});

export const solutionOf = page => page.locator('iframe').nth(1).contentFrame();
