const { X509Certificate, createHash } = require('node:crypto');
const { once } = require('node:events');
const http = require('node:http');
const https = require('node:https');
const net = require('node:net');
const { buffer } = require('node:stream/consumers');
const selfsigned = require('selfsigned');
const { closeServer, listenOnLoopback } = require('../engine/Loopback');
const { renderFavicon, renderPage } = require('./Html');

const DOMAIN = 'example.test';
const INTERRUPTION_DELAY = 1000;
const PLAIN_SITE = {
  subdomain: 'plain',
  name: 'Parish notices',
  color: '#0c8599',
  description: 'Refuses https',
  isHttpOnly: true,
  routes: {
    '/': () => ({
      title: 'Parish notices',
      body: '<h1>Notices</h1><p>This site has no encryption.</p>'
    })
  }
};
const SITES = [
  require('./MailSite'),
  require('./ArticleSite'),
  require('./WikiSite'),
  ...require('./SignInSites'),
  require('./LabSite'),
  require('./MisbehavingSite'),
  PLAIN_SITE
];
const NOT_FOUND = { statusCode: 404, title: 'Not found', body: '<h1>Not found</h1>' };

/** A route returns a page (`title`, `body`, `script`) or raw `content`, with `statusCode` and `headers`. */
async function buildResponse(request) {
  const { hostname, pathname } = new URL(request.url, `http://${request.headers.host}`);
  const subdomain = hostname.replace(/^www\./, '').split('.')[0];
  // Any other subdomain serves the wiki, for tests that need many hosts or a long one.
  const site = SITES.find((item) => item.subdomain === subdomain) ?? require('./WikiSite');
  if (pathname === '/favicon.svg') {
    return { headers: { 'Content-Type': 'image/svg+xml' }, content: renderFavicon(site) };
  }
  const { method, headers } = request;
  const body = await buffer(request);
  const form = new URLSearchParams(body.toString());
  const result = (await site.routes[pathname]?.({ method, headers, body, form })) ?? NOT_FOUND;
  return { ...result, content: result.content ?? renderPage(site, result) };
}

function generateCertificate() {
  const name = `*.${DOMAIN}`;
  return selfsigned.generate([{ name: 'commonName', value: name }], {
    keyType: 'ec',
    algorithm: 'sha256',
    extensions: [{ name: 'subjectAltName', altNames: [{ type: 2, value: name }] }]
  });
}

/** The local port of a connected socket refuses connections, and no other process can take it. */
async function reserveRefusingPort() {
  const server = net.createServer();
  const port = await listenOnLoopback(server);
  const socket = net.connect({ port, host: '127.0.0.1', localAddress: '127.0.0.1' });
  await Promise.all([once(socket, 'connect'), once(server, 'connection')]);
  server.close();
  return socket;
}

/** Serves the test sites on loopback. `requests` lists each request as `{ method, url }`. */
async function startSites() {
  const requests = [];
  async function handleRequest(request, response) {
    const scheme = request.socket.encrypted ? 'https' : 'http';
    requests.push({
      method: request.method,
      url: `${scheme}://${request.headers.host}${request.url}`
    });
    const {
      statusCode = 200,
      headers,
      content,
      isInterrupted
    } = await buildResponse(request).catch((error) => ({
      statusCode: 400,
      headers: { 'Content-Type': 'text/plain' },
      content: error.message
    }));
    const defaultHeaders = {
      'Content-Type': 'text/html; charset=utf-8',
      'Cache-Control': 'no-store'
    };
    response.writeHead(statusCode, { ...defaultHeaders, ...headers });
    if (!isInterrupted) return response.end(content);
    response.write(content);
    setTimeout(() => response.destroy(), INTERRUPTION_DELAY).unref();
  }

  const [trusted, untrusted] = await Promise.all([generateCertificate(), generateCertificate()]);
  const servers = [
    http.createServer(handleRequest),
    https.createServer({ key: trusted.private, cert: trusted.cert }, handleRequest),
    https.createServer({ key: untrusted.private, cert: untrusted.cert }, handleRequest)
  ];
  const [httpPort, trustedPort, untrustedPort] = await Promise.all(servers.map(listenOnLoopback));
  const refusingSocket = await reserveRefusingPort();
  const publicKey = new X509Certificate(trusted.cert).publicKey.export({
    type: 'spki',
    format: 'der'
  });

  return {
    requests,
    publicKeyHash: createHash('sha256').update(publicKey).digest('base64'),
    resolverRules: [
      `MAP missing.${DOMAIN} ~NOTFOUND`,
      `MAP refused.${DOMAIN} 127.0.0.1:${refusingSocket.localPort}`,
      `MAP plain.${DOMAIN}:443 127.0.0.1:${refusingSocket.localPort}`,
      `MAP untrusted.${DOMAIN}:443 127.0.0.1:${untrustedPort}`,
      `MAP *.${DOMAIN}:80 127.0.0.1:${httpPort}`,
      `MAP *.${DOMAIN}:443 127.0.0.1:${trustedPort}`
    ],
    close() {
      servers.forEach(closeServer);
      refusingSocket.destroy();
    }
  };
}

function listSites() {
  return SITES.map(({ subdomain, description, isHttpOnly }) => ({
    url: `${isHttpOnly ? 'http' : 'https'}://${subdomain}.${DOMAIN}`,
    description
  }));
}

module.exports = { startSites, listSites };
