import assert from 'node:assert/strict';
import { test } from 'node:test';
import { label, labelMarkup, SIDES } from './labels';

test('a label is escaped', () => {
  assert.equal(labelMarkup('a < b & c'), 'a &lt; b &amp; c');
});

test('text after a script returns to the baseline', () => {
  const shifts = [
    ...labelMarkup('F_{net} = x^2 N').matchAll(/dy="(.+?)"/g),
  ].map(match => Number(match[1]));
  assert.deepEqual(shifts.map(Math.sign), [1, -1, -1, 1]);
  assert.equal(
    shifts.reduce((sum, shift) => sum + shift),
    0,
  );
});

test('a sign becomes a minus, and a hyphen stays', () => {
  assert.equal(labelMarkup('x-axis (-2, -3)'), 'x-axis (−2, −3)');
});

test('TeX is refused, and prices are not', () => {
  assert.throws(() => labelMarkup('$x$'), /plain text/);
  assert.throws(() => labelMarkup('\\theta'), /plain text/);
  assert.equal(labelMarkup('$5 to $10'), '$5 to $10');
});

test('a label stays clear of its point on every side', () => {
  for (const side of Object.values(SIDES)) {
    const { left, top, right, bottom } = label(
      'v_0^2',
      { x: 0, y: 0 },
      { side },
    ).bounds;
    assert.ok(left > 0 || right < 0 || top > 0 || bottom < 0);
  }
});
