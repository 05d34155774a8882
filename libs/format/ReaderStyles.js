export const READER_ATTRIBUTE = 'data-facet-reader';
export const TEXT_SCALE_PROPERTY = '--text-scale';

/** Reads the custom properties that buildReaderDocument() defines on the root element. */
export const READER_STYLES = `
  * { box-sizing: border-box; }
  html {
    background: var(--background);
    color: var(--text);
    font-size: calc(19px * var(${TEXT_SCALE_PROPERTY}));
    -webkit-text-size-adjust: 100%;
    --sans-serif: -apple-system, system-ui, sans-serif;
    --rule: color-mix(in srgb, var(--secondary-text) 24%, transparent);
  }
  body {
    max-width: 36rem;
    margin: 0 auto;
    padding: 32px 22px 48px;
    font-family: ui-serif, Charter, Georgia, serif;
    line-height: 1.56;
    overflow-wrap: break-word;
  }
  body:lang(ja), body:lang(zh), body:lang(ko) { line-height: 1.85; }

  header { margin-bottom: 1.5rem; font-family: var(--sans-serif); }
  header::after {
    content: '';
    display: block;
    width: 44px;
    height: 4px;
    margin-top: 1.15rem;
    border-radius: 2px;
    background: var(--accent);
  }
  header p { margin: 0; font-size: 0.79rem; line-height: 1.35; }
  .site-name { color: var(--accent); font-weight: 600; }
  .byline { color: var(--secondary-text); }
  header h1 {
    margin: 0.45rem 0 0.55rem;
    font-size: calc(12px + 1rem);
    line-height: 1.14;
    letter-spacing: -0.02em;
    text-wrap: balance;
  }

  h1, h2, h3, h4, h5, h6 {
    margin: 1.7em 0 0.5em;
    font-family: var(--sans-serif);
    font-size: 1rem;
    line-height: 1.25;
    letter-spacing: -0.01em;
  }
  h1, h2 { font-size: 1.2rem; }
  p, ul, ol, dl { margin: 0 0 1em; }
  ul, ol { padding-inline-start: 1.4em; }
  li { margin: 0.35em 0; }
  li > p { margin-bottom: 0.35em; }
  li::marker { color: var(--secondary-text); }
  dt { font-weight: 600; }
  dd { margin: 0 0 0.6em; padding-inline-start: 1em; }
  sup, sub { font-size: 0.7em; line-height: 0; }
  hr { margin: 2em 0; border: 0; border-top: 1px solid var(--rule); }
  mark { background: var(--fill); color: inherit; }

  a[href] {
    color: var(--accent);
    text-decoration-color: color-mix(in srgb, var(--accent) 40%, transparent);
    text-decoration-thickness: 1px;
    text-underline-offset: 0.16em;
  }
  :is(sup, h2, h3, h4) a[href] { text-decoration: none; }

  blockquote {
    margin: 1.4em 0;
    padding-inline-start: 1em;
    border-inline-start: 3px solid var(--accent);
    color: var(--secondary-text);
  }
  img {
    max-width: 100%;
    height: auto;
    border-radius: 8px;
    color: var(--secondary-text);
    font: 0.74rem/1.4 var(--sans-serif);
    vertical-align: middle;
  }
  figure { margin: 1.6em 0; }
  figure img { display: block; margin: 0 auto; }
  figcaption, caption {
    padding: 0.6em 0;
    color: var(--secondary-text);
    font: 0.74rem/1.4 var(--sans-serif);
    text-align: start;
  }
  figcaption p { margin: 0; }

  pre, code, kbd, samp { font-family: ui-monospace, Menlo, monospace; font-size: 0.8em; }
  code, kbd { padding: 0.12em 0.3em; border-radius: 5px; background: var(--fill); }
  pre {
    margin: 1.5em 0;
    padding: 14px 16px;
    border-radius: 12px;
    background: var(--fill);
    font-size: 0.72rem;
    line-height: 1.5;
    overflow-x: auto;
  }
  pre code { padding: 0; font-size: inherit; }

  table { display: block; margin: 1.5em 0; border-collapse: collapse; overflow-x: auto; }
  table:has(th) { font: 0.79rem/1.4 var(--sans-serif); }
  th, td { text-align: start; vertical-align: top; }
  table:has(th) :is(th, td) {
    padding-block: 0.55em;
    padding-inline: 0 1em;
    border-bottom: 1px solid var(--rule);
  }
  :is(th, td) > :last-child { margin-bottom: 0; }
  /* A table without header cells is usually page layout, and is linearized. */
  table:not(:has(th)):has(img, p, table) :is(table, tbody, tr, td) { display: block; margin: 0; }
  math[display='block'] { overflow-x: auto; }
`;
