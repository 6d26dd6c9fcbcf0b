import path from 'node:path';
import { chromium } from 'playwright-core';
import type { TypesetRequest } from '../../../src/components/typeset/messages';
import { colors, space } from '../../../src/config/theme';
import { ensureChromium } from '../../chromium';
import { buildPage } from '../../typeset/buildPage';
import { ROOT } from '../paths';
import type { Panel } from './panels';

/** The text width of a question card on a 360 dp phone. */
const TEXT_WIDTH = 304;
const COLUMNS = 4;
const ROWS_OF_FIGURES = 3;

const SHEET = `<body style="margin:0;width:max-content;background:${colors.night};color:${colors.muted};font:13px sans-serif;display:grid;grid-template-columns:repeat(${COLUMNS},auto);align-items:start">
<style>figure{margin:6px;padding:${space.lg}px;border-radius:18px;background:${colors.card}}iframe{display:block;border:0;width:${TEXT_WIDTH}px}</style>`;

/** Draws panels with the app's own typeset page, and returns the pictures' paths. */
export async function photograph(
  name: string,
  panels: Panel[],
): Promise<string[]> {
  if (panels.length === 0) {
    return [];
  }
  const onlyFigures = panels.every(panel => panel.blocks.length === 1);
  const perPicture = COLUMNS * (onlyFigures ? ROWS_OF_FIGURES : 1);
  const html = await buildPage();
  const browser = await chromium.launch({ executablePath: ensureChromium() });
  const files: string[] = [];
  try {
    const page = await browser.newPage();
    await page.addInitScript(`window.ReactNativeWebView = { postMessage(json) {
      const { type, height } = JSON.parse(json);
      if (type === 'ready') postMessage(frameElement.dataset.request, '*');
      else frameElement.height = height;
    } }`);
    for (let from = 0; from < panels.length; from += perPicture) {
      const frames = panels.slice(from, from + perPicture).map(
        ({ caption, ...text }): TypesetRequest => ({
          ...text,
          id: caption,
          fontScale: 1,
          accent: colors.accent,
        }),
      );
      await page.setContent(SHEET);
      await page.evaluate(
        ([srcdoc, requests]) => {
          for (const request of requests) {
            const frame = Object.assign(document.createElement('iframe'), {
              srcdoc,
            });
            frame.dataset.request = JSON.stringify(request);
            document.body
              .appendChild(document.createElement('figure'))
              .append(request.id, frame);
          }
        },
        [html, frames] as const,
      );
      await page.waitForFunction(
        '!document.querySelector("iframe:not([height])")',
      );
      const file = path.join(
        ROOT,
        'build/pictures',
        `${name}-${files.length + 1}.png`,
      );
      await page.locator('body').screenshot({ path: file });
      files.push(path.relative('.', file));
    }
  } finally {
    await browser.close();
  }
  return files;
}
