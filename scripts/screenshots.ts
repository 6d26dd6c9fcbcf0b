import { chromium } from 'playwright-core';
import sharp from 'sharp';
import { Learner } from '../dev/driver/learner';
import { tour } from '../dev/driver/tour';
import { ensureChromium } from './chromium';
import { PHONE, withPreview } from './previewServer';

const SHOWN = ['home', 'order', 'number-solution', 'notebook', 'exam'];
const SCALE = 1.5;
const GAP = 16;

/** Long enough for a toast to come and go. */
const SETTLE_MS = 3000;

const shots = new Map<string, Buffer>();
await withPreview(async baseURL => {
  const browser = await chromium.launch({ executablePath: ensureChromium() });
  const page = await browser.newPage({
    baseURL,
    viewport: PHONE,
    deviceScaleFactor: SCALE,
  });
  await tour(new Learner(page), async name => {
    if (SHOWN.includes(name)) {
      await page.waitForTimeout(SETTLE_MS);
      shots.set(name, await page.screenshot());
    }
  });
  await browser.close();
});

const pitch = PHONE.width * SCALE + GAP;
await sharp({
  create: {
    width: pitch * SHOWN.length - GAP,
    height: PHONE.height * SCALE,
    channels: 4,
    background: 'transparent',
  },
})
  .composite(
    SHOWN.map((name, at) => ({
      input: shots.get(name),
      top: 0,
      left: at * pitch,
    })),
  )
  .png()
  .toFile('docs/screens.png');
