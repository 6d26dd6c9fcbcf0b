import assert from 'node:assert/strict';
import { test } from 'node:test';
import { renderInline, renderMarkdown } from './markdown';

test('raw HTML and links stay text', () => {
  const html = renderMarkdown(
    '<b>a</b> [b](https://a.example) <https://a.example>',
  );
  assert.doesNotMatch(html, /<(a|b)\b/);
  assert.match(html, /&lt;b&gt;a/);
});

test('a formula that fails shows its TeX, escaped', () => {
  assert.equal(
    renderInline('$\\nope{a<b}$'),
    '<code class="raw-tex">\\nope{a&lt;b}</code>',
  );
});

test('display maths may touch the prose lines around it', () => {
  assert.match(
    renderMarkdown('So\n$$x = 1$$\nholds.'),
    /^<p>So<\/p>\s*<span class="katex-display">.*<p>holds\.<\/p>/s,
  );
});

test('a figure is inlined under its alt text', () => {
  assert.match(
    renderMarkdown('![A "ramp"](figure:a)', { a: '<svg></svg>' }),
    /role="img" aria-label="A &quot;ramp&quot;"><svg><\/svg>/,
  );
});

test('any other image is only its alt text', () => {
  for (const source of [
    'https://a.example/a.png',
    'figure:b',
    'figure:constructor',
  ]) {
    assert.equal(
      renderMarkdown(`![A ramp](${source})`, { a: '<svg></svg>' }),
      '<p>A ramp</p>\n',
    );
  }
});
