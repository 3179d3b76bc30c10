/* appearance.js sets the custom properties from the app's theme. */

:root {
  --font-family: -apple-system, Roboto, sans-serif;
  -webkit-text-size-adjust: none;
  -webkit-tap-highlight-color: transparent;
}

* {
  box-sizing: border-box;
  margin: 0;
  padding: 0;
}

#scroller {
  position: fixed;
  inset: 0;
  overflow: hidden auto;
  background: var(--pageBackground);
}

.ProseMirror {
  min-height: 100%;
  padding: var(--padding-top) var(--padding-horizontal) var(--padding-bottom);
  color: var(--text);
  caret-color: var(--accent);
  outline: none;
}

/* Overrides Tiptap's `break-spaces`, which wraps sooner than the reading view. */
#scroller .ProseMirror {
  white-space: pre-wrap;
}

.ProseMirror > * {
  margin-bottom: var(--blockSpacing);
}

.ProseMirror > p:only-child:has(> br:only-child)::before {
  content: 'Start writing';
  position: absolute;
  color: var(--textSecondary);
  pointer-events: none;
}

p,
h1,
h2,
h3 {
  unicode-bidi: plaintext;
}

p {
  font: var(--font-p) var(--font-family);
}

h1 {
  font: var(--font-h1) var(--font-family);
}

h2 {
  font: var(--font-h2) var(--font-family);
}

h3 {
  font: var(--font-h3) var(--font-family);
}

ul,
ol {
  padding-inline-start: var(--listIndent);
  list-style: none;
}

li {
  position: relative;
}

li::before {
  position: absolute;
  inset-inline-end: 100%;
  font: var(--font-p) var(--font-family);
  white-space: nowrap;
}

ul > li::before {
  content: '•';
  width: var(--listIndent);
  font-weight: 700;
  text-align: center;
}

ol > li::before {
  content: counter(list-item) '.';
  padding-inline-end: var(--numberSpacing);
}

blockquote {
  padding-inline-start: calc(var(--quoteIndent) - var(--quoteBarWidth));
  border-inline-start: var(--quoteBarWidth) solid var(--bookColor);
  color: var(--textSecondary);
}

a {
  color: var(--accentText);
}

mark {
  background: var(--highlight);
  color: var(--onHighlight);
}

code {
  font-family: Menlo, monospace;
  font-size: var(--codeFontSize);
  line-height: 1;
}
