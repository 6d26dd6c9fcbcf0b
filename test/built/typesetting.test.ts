import assert from 'node:assert/strict';
import { test } from 'node:test';
import index from '../../assets/content/index.json';
import glyphs from '../../assets/content/glyphs.json';
import { builtCourse } from '../../dev/driver/learner';
import { solutionBlocks } from '../../src/components/solution/solutionBlocks';
import {
  renderInline,
  renderMarkdown,
} from '../../src/components/typeset/page/markdown';
import { speechOf } from '../../src/components/typeset/page/speech';
import { parseFragment } from '../../scripts/typeset/dom';

const CODE = /<code(?! class="raw-tex")[^]*?<\/code>/g;
const TEX_SOURCE = /<annotation[^]*?<\/annotation>/g;
const LEFT_RAW = /.{0,40}(raw-tex|\\[a-zA-Z]{2}|\(figure:).{0,40}/;

for (const { id } of index.courses) {
  test(`every text of ${id} typesets, and is spoken in words`, () => {
    const { lessons, questions } = builtCourse(id);
    const pages = [
      ...lessons.flatMap(it =>
        it.teachingCards.map(card => [it.id, [card], card.figures]),
      ),
      ...questions.map(it => [
        it.id,
        [{ text: it.prompt }, ...solutionBlocks(it, null, Infinity, String)],
        it.figures,
      ]),
    ];
    const faults = pages.flatMap(([name, blocks, figures = {}]) => {
      const html = blocks
        .map(
          ({ title = '', text }) =>
            renderInline(title) + renderMarkdown(text, figures),
        )
        .join('')
        .replace(CODE, '');
      // Later rows differ from the first in their values, not their notation.
      const speech = /\.[2-9]$/.test(name) ? '' : speechOf(parseFragment(html));
      const raw = LEFT_RAW.exec(
        html.replace(TEX_SOURCE, '').replace(/<(?!code)[^>]*>/g, '') + speech,
      );
      const drawn = Object.values(figures).every(svg => html.includes(svg));
      return raw || !drawn
        ? `${name}: ${raw?.[0] ?? 'a figure is missing'}`
        : [];
    });
    const undrawn = questions
      .flatMap(it => Object.values(it.tiles ?? {}))
      .flatMap(tile => tile.runs.flatMap(run => run.math?.glyphs ?? []))
      .filter(([glyph]) => !(glyph in glyphs));

    assert.equal([...faults, ...undrawn].join('\n'), '');
  });
}
