/**
 * Remote procedure calls in both directions over an open WebSocket.
 * Returns `callRemote(method, ...parameters)`, which resolves with the result of the peer's handler.
 */
function createChannel(socket, handlers) {
  const pendingCalls = new Map();
  let lastCallId = 0;

  function sendMessage(message) {
    if (socket.readyState === socket.OPEN) socket.send(JSON.stringify(message));
  }

  socket.addEventListener('message', async ({ data }) => {
    const { callId, method, parameters, result, errorMessage } = JSON.parse(data);
    if (method === undefined) {
      const { resolve, reject } = pendingCalls.get(callId);
      pendingCalls.delete(callId);
      return errorMessage === undefined ? resolve(result) : reject(new Error(errorMessage));
    }
    try {
      sendMessage({ callId, result: await handlers[method](...parameters) });
    } catch (error) {
      sendMessage({ callId, errorMessage: `${method}: ${error.message}` });
    }
  });

  return function callRemote(method, ...parameters) {
    return new Promise((resolve, reject) => {
      lastCallId += 1;
      pendingCalls.set(lastCallId, { resolve, reject });
      sendMessage({ callId: lastCallId, method, parameters });
    });
  };
}

module.exports = { createChannel };
