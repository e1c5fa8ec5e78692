import axios from 'axios';
import WebSocket from 'ws';
import { createSignal } from '../../services/signal';

const overHttp = axios.getAdapter('fetch');

// What can become of a call. `pass` hands it to the server, and gives the answer.
export const arrives = (pass) => pass();
export const getsLost = () => Promise.reject(new Error('No answer'));
export const losesItsAnswer = (pass) => pass().then(getsLost);
export const hangs = () => new Promise(() => {});
export const isAnsweredWith = (status, data) => async () => ({ status, data, headers: {} });

/** One phone's way to the server. A test sets `fateOf(call)`, where a call reads like `GET /me`. */
export function createNetwork() {
  const sockets = new Set();
  const changes = createSignal();

  const network = {
    isUp: true,
    fateOf: () => arrives,
    /** Each call that the server answered, like `GET /me 200`. */
    answered: [],

    transport(request) {
      const call = `${request.method.toUpperCase()} ${request.url}`;
      async function pass() {
        // What has left the phone arrives, even if the app has gone by then.
        const response = await overHttp({ ...request, signal: undefined });
        network.answered.push(`${call} ${response.status}`);
        return response;
      }
      return (network.isUp ? network.fateOf(call) : getsLost)(pass);
    },

    openSocket(url, { onOpen, onMessage, onClose }) {
      const socket = new WebSocket(url);
      const unlessSilent = (listener) => (value) => sockets.has(socket) && listener(value);
      sockets.add(socket);
      socket.on('error', () => {});
      socket.on('open', () =>
        (network.isUp ? network.fateOf('GET /ws') : getsLost)(async () => {}).then(unlessSilent(onOpen), () =>
          socket.terminate(),
        ),
      );
      socket.on(
        'message',
        unlessSilent((data) => onMessage(String(data))),
      );
      socket.on('close', unlessSilent(onClose)).on('close', () => sockets.delete(socket));
      return { send: (text) => socket.send(text), close: () => socket.terminate() };
    },

    /** The open sockets carry nothing from now on, and the app is not told. */
    silenceSockets: () => sockets.clear(),

    setUp(isUp) {
      network.isUp = isUp;
      if (!isUp) sockets.forEach((socket) => socket.terminate());
      changes.emit(isUp);
    },

    onChange(listener) {
      listener(network.isUp);
      return changes.on(listener);
    },

    /** From now on, this becomes of the calls that match. The others arrive. */
    treat(pattern, fate) {
      network.fateOf = (call) => (pattern.test(call) ? fate : arrives);
    },

    mend() {
      network.fateOf = () => arrives;
      network.setUp(true);
    },
  };
  return network;
}
