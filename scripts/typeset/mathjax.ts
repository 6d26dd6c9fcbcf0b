import { MathJaxTexFont } from '@mathjax/mathjax-tex-font/js/svg.js';
import { liteAdaptor } from '@mathjax/src/js/adaptors/liteAdaptor.js';
import { RegisterHTMLHandler } from '@mathjax/src/js/handlers/html.js';
import { TeX } from '@mathjax/src/js/input/tex.js';
import '@mathjax/src/js/input/tex/ams/AmsConfiguration.js';
import '@mathjax/src/js/input/tex/boldsymbol/BoldsymbolConfiguration.js';
import '@mathjax/src/js/input/tex/braket/BraketConfiguration.js';
import '@mathjax/src/js/input/tex/configmacros/ConfigMacrosConfiguration.js';
import '@mathjax/src/js/input/tex/mhchem/MhchemConfiguration.js';
import '@mathjax/src/js/input/tex/textmacros/TextMacrosConfiguration.js';
import { mathjax } from '@mathjax/src/js/mathjax.js';
import { SVG } from '@mathjax/src/js/output/svg.js';
import { withUnitSigns } from '../../src/components/typeset/page/formula';
import { parseFragment } from './dom';

const macros = {
  // What KaTeX knows and MathJax does not.
  degree: '{{}^\\circ}',
  bm: '\\boldsymbol',
  C: '\\mathbb{C}',
  N: '\\mathbb{N}',
  R: '\\mathbb{R}',
  Z: '\\mathbb{Z}',
  // mhchem's arrows are not in the TeX font.
  mhchemlongrightarrow: '\\longrightarrow',
  mhchemlongleftarrow: '\\longleftarrow',
  mhchemlongleftrightarrow: '\\longleftrightarrow',
  mhchemlongrightleftharpoons: '\\rightleftharpoons',
  mhchemlongleftrightarrows: '\\rightleftarrows',
  mhchemxrightarrow: '\\xrightarrow',
  mhchemxleftarrow: '\\xleftarrow',
};

const adaptor = liteAdaptor();
RegisterHTMLHandler(adaptor);

const typesetter = mathjax.document('', {
  InputJax: new TeX({
    packages: [
      'base',
      'ams',
      'boldsymbol',
      'braket',
      'configmacros',
      'mhchem',
      'textmacros',
    ],
    macros,
    formatError(_: unknown, error: { message: string }): never {
      throw new Error(error.message);
    },
  }),
  OutputJax: new SVG({ fontData: MathJaxTexFont, fontCache: 'none' }),
});

/** MathJax's `<svg>` for a formula, in display style so that fractions are full size. */
export function typesetSvg(tex: string): Element {
  const container = typesetter.convert(withUnitSigns(tex), { display: true });
  return parseFragment(adaptor.innerHTML(container)).children[0];
}
