const { once } = require('node:events');
const fs = require('node:fs');
const http = require('node:http');
const os = require('node:os');
const path = require('node:path');
const { spawnExpo } = require('../../dev/engine/ExpoCli');
const { listenOnLoopback } = require('../../dev/engine/Loopback');

const CONTENT_TYPES = { '.html': 'text/html', '.js': 'text/javascript', '.css': 'text/css' };

let previewUrlPromise;

async function servePreviewBuild() {
  const outputDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'facet-build-'));
  process.on('exit', () => fs.rmSync(outputDirectory, { recursive: true, force: true }));
  const expo = spawnExpo(['export', '--platform', 'web', '--output-dir', outputDirectory]);
  const [exitCode] = await once(expo, 'exit');
  if (exitCode !== 0) throw new Error(`expo export exited with code ${exitCode}`);

  const server = http.createServer((request, response) => {
    const { pathname } = new URL(request.url, 'http://127.0.0.1');
    const filePath = path.join(outputDirectory, pathname === '/' ? 'index.html' : pathname);
    fs.readFile(filePath, (error, content) => {
      const contentType = CONTENT_TYPES[path.extname(filePath)] ?? 'application/octet-stream';
      response.writeHead(error ? 404 : 200, { 'Content-Type': contentType }).end(content);
    });
  });
  return `http://127.0.0.1:${await listenOnLoopback(server.unref())}`;
}

/** FACET_PREVIEW_URL if it is set; else exports the preview, once a process, and serves it. */
async function getPreviewUrl() {
  return process.env.FACET_PREVIEW_URL || (previewUrlPromise ??= servePreviewBuild());
}

module.exports = { getPreviewUrl };
