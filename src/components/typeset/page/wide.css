/* What can be wider than the page: maths, tables, code and figures. */

.katex {
  font-size: calc(1em * var(--math-scale));
}

/* Keeps tall maths on neighbouring lines apart. */
.katex .katex-base {
  padding: 0.08em 0;
}

.unbroken,
table .katex {
  white-space: nowrap;
}

.attached {
  font: calc(1em / var(--math-scale)) / 1 var(--font-body), sans-serif;
}

.katex-display {
  margin: 0;
  padding: 0.05rem 0;
}

.katex-display .katex .katex-base {
  padding: 0.22em 0;
}

.clauses {
  display: flex;
  flex-wrap: wrap;
  align-items: baseline;
  justify-content: center;
  column-gap: 1.2em;
}

.clause {
  flex: none;
}

.hanging,
.wrapping {
  display: flex;
  align-items: baseline;
  text-align: left;
}

:is(.hanging, .wrapping) .side {
  display: block;
}

.wrapping,
.flowing {
  box-sizing: border-box;
  width: 100%;
  white-space: normal;
}

.wrapping > .side {
  flex: none;
}

.flowing {
  padding-left: 0.8em;
  text-align: left;
}

.flowing > .side {
  margin-left: -0.8em;
}

.flowing .side,
:is(.wrapping, .flowing) .term {
  display: inline-block;
}

/* A side's later lines start to the right of its relation. */
.flowing .side,
.wrapping .chain .side {
  padding-left: 1.05em;
}

:is(.flowing, .wrapping .chain) .term:first-child {
  margin-left: -1.05em;
}

table,
pre {
  box-sizing: border-box;
  min-width: 100%;
  margin: 0.2rem 0;
  border-radius: var(--radius);
}

table {
  border: 1px solid var(--line);
  border-spacing: 0;
  overflow: hidden;
  font-size: 0.94rem;
  font-variant-numeric: tabular-nums;
  line-height: 1.3;
}

th,
td {
  padding: 0.45em 0.65em;
  text-align: left;
}

th {
  background: var(--glass);
  font-weight: 600;
}

td {
  border-top: 1px solid var(--glass);
}

pre {
  width: max-content;
  padding: 0.75em 0.85em;
  background: var(--shade);
  box-shadow: inset 0 0 0 1px var(--glass);
  font-size: 0.85rem;
  line-height: 1.5;
  tab-size: 4;
}

.figure {
  display: block;
  width: calc(min(100%, var(--natural-width)) * var(--font-scale));
  margin: 0.2rem auto;
}

.figure > svg {
  display: block;
  width: 100%;
  height: auto;
}

.scroller {
  --fade-left: 0px;
  --fade-right: 0px;
  position: relative;
  display: block;
  margin: 0.4rem 0;
}

section > p:first-child > .scroller:only-child {
  margin-top: 0;
}

section > p:last-child > .scroller:last-child {
  margin-bottom: 0;
}

.track {
  display: block;
  overflow-x: auto;
  overflow-y: hidden;
  scrollbar-width: none;
}

.track::-webkit-scrollbar {
  display: none;
}

.more-left {
  --fade-left: 44px;
}

.more-right {
  --fade-right: 44px;
}

:is(.more-left, .more-right) > .track {
  mask-image: linear-gradient(
    to right,
    transparent calc(var(--fade-left) / 3),
    black var(--fade-left),
    black calc(100% - var(--fade-right)),
    transparent calc(100% - var(--fade-right) / 3)
  );
}

.more-left::before,
.more-right::after {
  content: '';
  position: absolute;
  top: calc(50% - 5px);
  width: 8px;
  height: 8px;
  border: solid var(--accent);
  border-width: 2px 2px 0 0;
  border-radius: 1px;
  pointer-events: none;
}

.more-left::before {
  left: 3px;
  transform: rotate(-135deg);
}

.more-right::after {
  right: 3px;
  transform: rotate(45deg);
}
