const { setTimeout: sleep } = require('node:timers/promises');
const { createAttachment, escapeHtml, redirectTo, renderList } = require('./Html');
const { HTTP_LOGIN } = require('./Logins');

const SLOW_RESPONSE_DELAY = 5000;
const INDEX_LINKS = {
  'Upload form': '/upload',
  'Links to other apps': '/apps',
  'HTTP authentication': '/protected',
  'Dialogs and media': '/dialogs',
  'User agent': '/user-agent',
  'Single-page app': '/app',
  'Slow page': '/slow',
  Redirect: '/redirect',
  'Interrupted download': '/interrupted-download',
  'Server error': '/500',
  'Redirect loop': '/loop',
  'Untrusted certificate': 'https://untrusted.example.test/',
  'Unknown host': 'https://missing.example.test/',
  'Refused connection': 'https://refused.example.test/',
  'Unencrypted site': 'http://plain.example.test/'
};
const APP_LINKS = {
  'Send an email': 'mailto:hello@example.test',
  'Call us': 'tel:+15550100',
  'Open the Maps app': 'maps://?q=harbour'
};

function renderLinks(links) {
  return renderList(Object.entries(links).map(([text, url]) => `<a href="${url}">${text}</a>`));
}

function createPage(title, body, script) {
  return { title, body: `<h1>${title}</h1>${body}`, script };
}

function renderSinglePageApp() {
  return createPage(
    'Single-page app',
    `<p role="status"></p>
    <button onclick="showRoute('pushState', '/app/inbox')">Inbox</button>
    <button onclick="showRoute('pushState', '/app/calendar')">Calendar</button>
    <button onclick="showRoute('replaceState', '#details')">Details</button>`,
    `function renderRoute() {
      document.title = 'App: ' + location.pathname.split('/').pop();
      showStatus(location.pathname + location.hash);
    }
    function showRoute(method, url) { history[method](null, '', url); renderRoute(); }
    addEventListener('popstate', renderRoute);
    renderRoute();`
  );
}

async function renderUpload({ method, headers, body }) {
  const form = `<form method="post" enctype="multipart/form-data">
    <label>File <input type="file" name="file" required></label><button>Upload</button></form>`;
  if (method !== 'POST') return createPage('Upload form', form);
  const file = (await new Response(body, { headers }).formData()).get('file');
  return createPage(
    'Upload form',
    `<p role="status">Received ${escapeHtml(file.name)} (${file.size} bytes)</p>${form}`
  );
}

function renderProtectedPage({ headers }) {
  const credentials = btoa(`${HTTP_LOGIN.userName}:${HTTP_LOGIN.password}`);
  if (headers.authorization === `Basic ${credentials}`)
    return createPage('Staff area', '<p>Welcome.</p>');
  return {
    ...createPage('Not authorized', '<p>This page needs a password.</p>'),
    statusCode: 401,
    headers: { 'WWW-Authenticate': 'Basic realm="Staff"' }
  };
}

module.exports = {
  subdomain: 'lab',
  name: 'Lab',
  color: '#7048e8',
  description: 'Errors, uploads, dialogs, media, other apps, HTTP authentication',
  routes: {
    '/': () => createPage('Browser lab', renderLinks(INDEX_LINKS)),
    '/upload': renderUpload,
    '/apps': () => createPage('Links to other apps', renderLinks(APP_LINKS)),
    '/protected': renderProtectedPage,
    '/dialogs': () =>
      createPage(
        'Dialogs and media',
        `<p role="status"></p>
        <button onclick="alert('Hello from the page'); showStatus('Alert closed')">Alert</button>
        <button onclick="showStatus('Confirmed: ' + confirm('Continue?'))">Confirm</button>
        <button onclick="showStatus('Name: ' + prompt('Your name?'))">Prompt</button>
        <button onclick="setTimeout(() => showStatus('Confirmed: ' + confirm('Still there?')), 3000)">Confirm in 3 seconds</button>
        <button onclick="playVideo()">Play video</button>
        <video playsinline onplay="showStatus('Playing')" onpause="showStatus('Paused')"></video>`,
        `function playVideo() {
          const canvas = document.createElement('canvas');
          const context = canvas.getContext('2d');
          setInterval(() => {
            context.fillStyle = 'hsl(' + ((Date.now() / 20) % 360) + ' 70% 60%)';
            context.fillRect(0, 0, canvas.width, canvas.height);
          }, 200);
          Object.assign(document.querySelector('video'), { srcObject: canvas.captureStream() }).play();
        }`
      ),
    '/user-agent': ({ headers }) =>
      createPage(
        'User agent',
        `<p role="status">${/iPhone/.test(headers['user-agent']) ? 'Mobile' : 'Desktop'} site</p>
        <small>${escapeHtml(headers['user-agent'])}</small>`
      ),
    '/app': renderSinglePageApp,
    '/app/inbox': renderSinglePageApp,
    '/app/calendar': renderSinglePageApp,
    '/slow': () =>
      sleep(SLOW_RESPONSE_DELAY, createPage('Slow page', '<p>Finally.</p>'), { ref: false }),
    '/stalled': () => new Promise(() => {}),
    '/redirect': () => redirectTo('https://wiki.example.test/'),
    '/interrupted-download': () => ({
      ...createAttachment('archive.zip', 'x'.repeat(4096)),
      isInterrupted: true
    }),
    '/500': () => ({
      ...createPage('Something broke', '<p>Error 500. Try again later.</p>'),
      statusCode: 500
    }),
    '/loop': () => redirectTo('/loop')
  }
};
