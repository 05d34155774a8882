const MOBILE_VIEWPORT = '<meta name="viewport" content="width=device-width, initial-scale=1">';
const STYLES = `
  * { box-sizing: border-box; }
  body { margin: 0; background: #f6f7f9; color: #1b1c20; font: 16px/1.45 -apple-system, Inter, sans-serif; }
  header { display: flex; gap: 10px; align-items: center; padding: 16px 20px; background: #fff; border-bottom: 1px solid #e4e5ea; font-size: 18px; font-weight: 700; }
  header img { width: 28px; }
  main { max-width: 680px; margin: auto; padding: 20px 20px 48px; overflow-wrap: anywhere; }
  h1 { margin: 4px 0 12px; font-size: 27px; line-height: 1.15; letter-spacing: -0.02em; }
  h2 { margin: 28px 0 8px; font-size: 19px; }
  a { color: var(--accent); }
  small { display: block; color: #63656e; font-size: 14px; }
  label { display: block; margin: 14px 0; font-size: 14px; font-weight: 600; }
  input { display: block; width: 100%; margin-top: 6px; padding: 13px; border: 1px solid #cfd1d9; border-radius: 10px; background: #fff; font: 16px -apple-system, Inter, sans-serif; }
  button, .button { display: block; width: 100%; margin: 10px 0; padding: 13px; border: 0; border-radius: 10px; background: var(--accent); color: #fff; font: inherit; font-weight: 600; text-align: center; text-decoration: none; }
  .list { margin: 16px 0; padding: 0 16px; border-radius: 14px; background: #fff; box-shadow: 0 1px 3px #0001; list-style: none; }
  .list li { padding: 13px 0; }
  .list li + li { border-top: 1px solid #ecedf1; }
  [role=status]:not(:empty), [role=alert] { padding: 12px 14px; border-radius: 10px; background: color-mix(in srgb, var(--accent) 12%, #fff); }
`;

function escapeHtml(text) {
  return String(text).replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

function renderList(items) {
  return `<ul class="list">${items.map((item) => `<li>${item}</li>`).join('')}</ul>`;
}

function renderFavicon({ name, color }) {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="64" height="64" viewBox="0 0 64 64">
    <rect width="64" height="64" rx="14" fill="${color}"/>
    <text x="32" y="45" fill="#fff" font-family="Inter, sans-serif" font-size="36" font-weight="700" text-anchor="middle">${name[0]}</text>
  </svg>`;
}

/** `body` and `script` are trusted markup. A site with its own `styles` gets no header. */
function renderPage(site, { title, body, script = '', hasMobileViewport = true }) {
  const header = `<header><img src="/favicon.svg" alt="">${site.name}</header>`;
  return `<!doctype html>
<html lang="en">
<meta charset="utf-8">
${hasMobileViewport ? MOBILE_VIEWPORT : ''}
<title>${escapeHtml(title)}</title>
<link rel="icon" href="/favicon.svg" type="image/svg+xml">
<style>:root { --accent: ${site.color}; } ${STYLES} ${site.styles ?? ''}</style>
${site.styles ? '' : header}
<main>${body}</main>
<script>
  function showStatus(text) { document.querySelector('[role=status]').textContent = text; }
  ${script}
</script>`;
}

function redirectTo(location, headers) {
  return { statusCode: 303, headers: { Location: location, ...headers }, content: '' };
}

function createAttachment(fileName, content) {
  const headers = {
    'Content-Type': 'application/octet-stream',
    'Content-Disposition': `attachment; filename="${fileName}"`
  };
  return { headers, content };
}

module.exports = {
  escapeHtml,
  renderList,
  renderFavicon,
  renderPage,
  redirectTo,
  createAttachment
};
