const { once } = require('node:events');
const net = require('node:net');
const path = require('node:path');
const { setTimeout: sleep } = require('node:timers/promises');
const { startEngine } = require('./engine/EngineServer');
const { spawnExpo } = require('./engine/ExpoCli');
const { HTTP_LOGIN, MAIL_ACCOUNTS } = require('./sites/Logins');
const { listSites } = require('./sites/SiteServer');

const DEFAULT_PORT = 8081;
const STATE_DIRECTORY = path.join(__dirname, '..', '.cache', 'preview');

/** Resolves with `preferredPort` if it is free, else with a port that the system picks. */
async function findFreePort(preferredPort) {
  const server = net.createServer();
  try {
    await once(server.listen(preferredPort, 'localhost'), 'listening');
  } catch (error) {
    if (error.code !== 'EADDRINUSE') throw error;
    return findFreePort(0);
  }
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
}

async function waitForServer(url) {
  while (!(await fetch(url).catch(() => null))?.ok) await sleep(250);
}

function printInstructions(previewOrigin) {
  const formatLogin = ({ userName, password }) => `${userName} / ${password}`;
  console.log(`
Facet is running at ${previewOrigin}
The first load builds the bundle and can take a minute. Ctrl-C stops everything.

Test sites, to type into Facet's address bar:
${listSites()
  .map(({ url, description }) => `  ${url.padEnd(34)}${description}`)
  .join('\n')}

Mail logins: ${MAIL_ACCOUNTS.map(formatLogin).join(' and ')}
HTTP authentication: ${formatLogin(HTTP_LOGIN)}
`);
}

async function startPreview() {
  const port = await findFreePort(Number(process.env.PORT ?? DEFAULT_PORT));
  const previewOrigin = `http://localhost:${port}`;
  const engine = await startEngine({ previewOrigin, stateDirectory: STATE_DIRECTORY, scale: 2 });
  const metro = spawnExpo(['start', '--web', '--localhost', '--port', String(port)], {
    EXPO_PUBLIC_ENGINE_PORT: String(engine.port)
  });
  let isStopping = false;
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => {
      isStopping = true;
      metro.kill();
    });
  }
  waitForServer(previewOrigin).then(() => printInstructions(previewOrigin));

  await once(metro, 'exit');
  await engine.close();
  process.exit(isStopping ? 0 : 1);
}

startPreview().catch((error) => {
  console.error(error.message);
  process.exit(1);
});
