const PARAGRAPHS = [
  'By November the car parks are empty and the path belongs to the wind. You can walk from the lighthouse to the estuary and meet nobody but a pair of ravens, who will follow you for a mile in case you drop something.',
  'Start early. The light goes at four, and the last bus leaves the harbour soon after. Most of the cafés close for the winter, so carry a flask, more food than seems sensible, and a torch that you have tested.',
  'The first climb is the steepest. Slate steps lead up through the gorse, and at the top the whole bay opens at once: grey water, a line of white along the reef, and the next three headlands, each paler than the last.',
  'After rain the streams run straight across the path. None is deep, but the stones are slick, and it is quicker to accept wet boots than to hunt upstream for a crossing that the sheep have not already ruined.',
  'Seals haul out in the third cove, well below the cliff edge. Lie flat, keep quiet, and give it ten minutes. What looked like a beach of boulders will begin to yawn, scratch itself and complain about its neighbours.',
  'Check the tide before you take the low route over the sands. It saves an hour when the water is out, and costs two when it is not, because the only way back is the way that you came.'
];
const SECTION_TITLES = [
  'Leaving the harbour',
  'The high cliffs',
  'Three coves',
  'Across the sands',
  'The last bus'
];
const ILLUSTRATION = `<svg viewBox="0 0 350 190" role="img" aria-label="Green headlands above the sea">
  <path fill="#f6dcc0" d="M0 0h350v190H0z"/><circle cx="256" cy="70" r="26" fill="#f4a261"/>
  <path fill="#5f9ea8" d="M0 104h350v86H0z"/><path fill="#3d6b5a" d="M0 62q70-14 125 42t106 86H0z"/>
  <path fill="#294c40" d="M0 120q70-8 141 70H0z"/></svg>`;

function renderParagraphs(startIndex, count) {
  const getText = (index) => PARAGRAPHS[(startIndex + index) % PARAGRAPHS.length];
  return Array.from({ length: count }, (_, index) => `<p>${getText(index)}</p>`).join('');
}

function renderSections() {
  return SECTION_TITLES.map(
    (title, index) => `<h2>${title}</h2>${renderParagraphs(index + 1, 5)}`
  ).join('');
}

function renderArticle(title, content, script) {
  return {
    title,
    body: `<div class="kicker">Field notes</div><article><h1>${title}</h1><small>9 min read</small>
      ${ILLUSTRATION}${content}</article>`,
    script
  };
}

module.exports = {
  subdomain: 'fieldnotes',
  name: 'Field notes',
  color: '#8a4b12',
  description: 'Long articles with links; /late grows after it has loaded',
  styles: `body { background: #fffdf9; font: 20px/1.4 'EB Garamond', Georgia, serif; }
    h1 { font-size: 35px; font-weight: 400; line-height: 1.08; letter-spacing: 0; }
    h2 { font-size: 25px; font-weight: 400; }
    svg { display: block; margin: 16px 0; border-radius: 6px; }
    small, .kicker { font: 13px -apple-system, Inter, sans-serif; }
    .kicker { margin-bottom: 10px; color: var(--accent); font-size: 12px; font-weight: 600; letter-spacing: 0.12em; text-transform: uppercase; }`,
  routes: {
    '/': () =>
      renderArticle(
        'Walking the coast path in the off season',
        `<p>Before you go, read <a href="/packing">what to pack</a> and look up the
        <a href="https://wiki.example.test/" target="_blank">tide tables</a>.</p>
        ${renderParagraphs(0, 1)}${renderSections()}`
      ),
    '/packing': () =>
      renderArticle(
        'What to pack for a winter walk',
        `<p>A companion to <a href="/">the coast path</a>.</p>${renderSections()}`
      ),
    '/desktop': () => ({
      ...renderArticle('Notes without a mobile layout', renderSections().repeat(3)),
      hasMobileViewport: false
    }),
    '/late': () =>
      renderArticle(
        'Notes that arrive late',
        '',
        `setTimeout(() => {
          document.querySelector('article').insertAdjacentHTML('beforeend', ${JSON.stringify(renderSections())});
        }, 1000);`
      )
  }
};
