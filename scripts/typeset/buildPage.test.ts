import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { chromium } from 'playwright-core';
import which from 'which';
import type { Block, PageMessage } from '../../src/components/typeset/messages';
import { buildPage } from './buildPage';

type Layout = Extract<PageMessage, { type: 'laidOut' }>;

const WIDTH = 288;
const html = await buildPage();
const browser = await chromium.launch({
  executablePath: which.sync('chromium', { nothrow: true }) ?? undefined,
});
const page = await browser.newPage({ viewport: { width: WIDTH, height: 600 } });
await page.evaluate(
  'sent = []; ReactNativeWebView = { postMessage: json => sent.push(JSON.parse(json)) }',
);
await page.setContent(html);
await page.waitForFunction(
  () => Reflect.get(window, 'sent')[0]?.type === 'ready',
);
after(() => browser.close());

function show(
  id: string,
  blocks: Block[],
  fontScale = 1,
  target = 'window',
): Promise<Layout> {
  const data = JSON.stringify({ id, blocks, fontScale, accent: '#5EEAD4' });
  return page.evaluate(
    `sent = []; ${target}.dispatchEvent(new MessageEvent('message', ${JSON.stringify(
      { data },
    )})); sent.pop()`,
  );
}

function showText(text: string, fontScale = 1): Promise<Layout> {
  return show(text, [{ kind: 'text', text }], fontScale);
}

test('the page is ASCII and holds its fonts', () => {
  const styles = html.slice(0, html.indexOf('</style>'));
  assert.ok(/^\p{ASCII}*$/u.test(html));
  assert.deepEqual(
    new Set(styles.match(/(?<=url\()[^;)]*/g)),
    new Set(['data:font/woff2', 'data:font/ttf']),
  );
});

test('a request to the window or the document is answered at once', async () => {
  for (const target of ['window', 'document']) {
    const layout = await show(
      target,
      [{ kind: 'text', text: '$x^2$' }],
      1,
      target,
    );
    assert.equal(layout.id, target);
    assert.equal(layout.blocks[0].speech, 'x squared');
  }
});

test('revealing a step keeps what is shown, and numbers only steps', async () => {
  const step: Block = { kind: 'step', title: 'Add', text: 'Then stop.' };
  const blocks: Block[] = [{ kind: 'mistake', text: 'Not so.' }, step];
  const before = await show('steps', blocks);
  const first = await page.locator('.block-step').elementHandle();
  const next = await show('steps', [...blocks, step]);
  assert.ok(await first?.evaluate(element => element.isConnected));
  assert.deepEqual(next.blocks.slice(0, 2), before.blocks);
  assert.equal(next.blocks[2].speech, 'Step 2. Add. Then stop.');
});

test('long chains, reactions and aligned working wrap instead of scrolling', async () => {
  for (const tex of [
    'x = \\frac{v^2}{2a} = \\frac{24^2}{2(6)} = \\frac{576}{12} = 40 + 8 = 48',
    '\\ce{C6H12O6(s) + 6O2(g) -> 6CO2(g) + 6H2O(l)}',
    '\\begin{aligned}(x+2)^3 + (x+1)^2 &= x^3 + 7x^2 + 14x + 9\\\\&= 31\\end{aligned}',
  ]) {
    for (const fontScale of [1, 2]) {
      await showText(`$$${tex}$$`, fontScale);
      assert.equal(
        await page.locator('.scroller:not(.more-right) .katex').count(),
        1,
        tex,
      );
    }
  }
});

test('what cannot wrap scrolls from its very start, with a hint', async () => {
  const root = `\\sqrt{${'a + '.repeat(20)}b}`;
  for (const text of [
    `$$${root}$$`,
    `So $${root}$.`,
    `~~~\n${'word '.repeat(20)}\n~~~`,
    `${'| Heading '.repeat(8)}|\n${'|-'.repeat(8)}|`,
  ]) {
    await showText(text);
    const box = await page
      .locator('.more-right :is(.sqrt, pre, table)')
      .boundingBox();
    assert.ok(box && box.x >= 0 && box.width > WIDTH, text);
    await page.locator('.track').evaluate(track => track.scrollTo(9999, 0));
    await page.locator('.more-left:not(.more-right)').waitFor();
  }
});

test('a change of width is reported with the new height', async () => {
  const narrow = await showText('word '.repeat(60));
  await page.setViewportSize({ width: 2 * WIDTH, height: 600 });
  const message = await page.waitForFunction(
    () => Reflect.get(window, 'sent')[0],
  );
  const wide: Layout = await message.jsonValue();
  assert.equal(wide.id, narrow.id);
  assert.ok(wide.height < narrow.height);
});
