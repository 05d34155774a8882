const { once } = require('node:events');

/** Listens on a free loopback port and resolves with it. */
async function listenOnLoopback(server) {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return server.address().port;
}

function closeServer(server) {
  server.close();
  server.closeAllConnections?.();
}

module.exports = { listenOnLoopback, closeServer };
