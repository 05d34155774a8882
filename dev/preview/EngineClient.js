import { createChannel } from '../shared/Channel';
import { ENGINE_HOST } from './Options';
import { useSystemState } from './SystemState';

/** The methods that the engine calls on each mounted web view, by view id. */
export const viewHandlers = new Map();

const socket = new WebSocket(`ws://${ENGINE_HOST}`);
socket.addEventListener('close', () => useSystemState.setState({ isDisconnected: true }));

export const callEngine = createChannel(socket, {
  async callView(viewId, method, ...parameters) {
    try {
      return (await viewHandlers.get(viewId)?.[method](...parameters)) ?? null;
    } catch (error) {
      reportError(error);
      return null;
    }
  }
});

/** Also resolves when the connection fails, so that the frame can say so. */
export function waitForEngine() {
  return new Promise((resolve) => {
    socket.addEventListener('open', () => resolve(callEngine('waitUntilReady')));
    socket.addEventListener('close', resolve);
  });
}
