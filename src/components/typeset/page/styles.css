/* The build declares the theme's variables; a request sets --font-scale and --accent. */
@import 'katex/dist/katex.css';
@import './wide.css';

html {
  font-size: calc(var(--text-size) * var(--font-scale, 1));
  -webkit-text-size-adjust: none;
  text-size-adjust: none;
  overflow: hidden;
  touch-action: pan-x pan-y;
}

body {
  margin: 0;
  background: transparent;
  color: var(--text);
  font: 1rem/1.45 var(--font-body), sans-serif;
  overflow-wrap: break-word;
  user-select: none;
  -webkit-touch-callout: none;
  -webkit-tap-highlight-color: transparent;
}

main {
  display: flow-root;
}

p,
ul,
ol,
blockquote {
  margin: 0.6rem 0;
}

ul,
ol {
  padding-left: 1.3rem;
}

li + li {
  margin-top: 0.25rem;
}

li::marker {
  color: var(--accent);
  font-weight: 600;
}

strong {
  color: var(--accent);
  font-weight: 600;
}

h1,
h2,
h3,
h4,
h5,
h6 {
  margin: 0.9rem 0 0.3rem;
  font-size: 1rem;
  font-weight: 600;
  line-height: 1.3;
}

blockquote {
  padding-left: 12px;
  border-left: 3px solid var(--accent);
}

hr {
  border: 0;
  border-top: 1px solid var(--line);
}

code,
pre {
  font-family: var(--font-code), monospace;
}

:not(pre) > code {
  padding: 0.05em 0.3em;
  border-radius: 0.35em;
  background: var(--glass);
  font-size: 0.9em;
  white-space: pre-wrap;
  box-decoration-break: clone;
}

section + section {
  margin-top: 16px;
}

section > :first-child {
  margin-top: 0;
}

section > :last-child {
  margin-bottom: 0;
}

header {
  display: flex;
  align-items: baseline;
  gap: 10px;
}

header h2 {
  flex: 1;
  min-width: 0;
  margin: 0;
}

header + p {
  margin-top: 0.4rem;
}

.block-text header h2 {
  font: 1.25rem/1.25 var(--font-display), var(--font-body), sans-serif;
}

.block-step + .block-step {
  padding-top: 16px;
  border-top: 1px solid var(--glassLine);
}

.badge {
  flex: none;
  width: 1.55rem;
  border-radius: 50%;
  background: var(--accent);
  color: var(--ink);
  font: 0.9rem/1.55rem var(--font-display), sans-serif;
  text-align: center;
}

.block-mistake,
.block-takeaway,
.block-note {
  padding: 12px 14px;
  border-radius: var(--radius);
}

:is(.block-mistake, .block-takeaway, .block-note) header + p {
  margin-top: 0.2rem;
}

.block-mistake {
  background: var(--wrongWash);
}

.block-mistake :is(h2, strong) {
  color: var(--wrong);
}

.block-takeaway {
  background: var(--rewardWash);
}

.block-takeaway :is(h2, strong) {
  color: var(--reward);
}

.block-note {
  background: var(--raised);
}

.block-note h2 {
  color: var(--accent);
}
