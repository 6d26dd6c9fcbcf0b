import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';
import { tour } from '../../dev/driver/tour';
import { test } from './fixtures';

const SETUPS = {
  'a small phone': { width: 320, height: 568, audited: true },
  'a small phone at 200% text': { width: 320, height: 568, fontScale: 2 },
  'a phone in landscape': { width: 740, height: 360 },
  'a tablet': { width: 820, height: 1180 },
};

/** Runs in the page: controls that are too small, and words that leave the screen. */
function layoutFaults() {
  const faults = [];
  const seen = it => it.checkVisibility() && !it.closest('[aria-hidden=true]');
  for (const control of [
    ...document.querySelectorAll('[role=button],[role=radio],[role=tab]'),
  ].filter(seen)) {
    if (Math.min(control.offsetWidth, control.offsetHeight) < 44) {
      faults.push(`small: ${control.ariaLabel}`);
    }
  }
  for (const text of [...document.querySelectorAll('[dir=auto]')].filter(
    seen,
  )) {
    const { left, right } = text.getBoundingClientRect();
    const group = text.closest('[role=radiogroup]');
    const scrolls = group && getComputedStyle(group).overflowX === 'auto';
    if (!scrolls && (left < 0 || right > innerWidth)) {
      faults.push(`cut off: ${text.textContent}`);
    }
  }
  return faults;
}

for (const [name, { fontScale = 1, audited, ...viewport }] of Object.entries(
  SETUPS,
)) {
  test(`every screen works on ${name}, with Reduce Motion`, async ({
    learner,
    page,
  }, info) => {
    await page.setViewportSize(viewport);
    await page.emulateMedia({ reducedMotion: 'reduce' });
    await page.addInitScript(
      `localStorage.preview ??= '{"fontScale":${fontScale}}'`,
    );

    await tour(learner, async screen => {
      await page.waitForTimeout(500);
      await page.screenshot({ path: info.outputPath(`${screen}.png`) });
      expect.soft(await page.evaluate(layoutFaults), screen).toEqual([]);
      if (audited) {
        const { violations } = await new AxeBuilder({ page }).analyze();
        const serious = violations.filter(it =>
          ['serious', 'critical'].includes(it.impact),
        );
        expect
          .soft(
            serious.map(it => `${it.id}: ${it.nodes[0].html}`),
            screen,
          )
          .toEqual([]);
      }
    });
  });
}
