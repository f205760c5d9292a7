import {once} from 'node:events';
import {
  createServer,
  type RequestListener,
  type ServerResponse,
} from 'node:http';
import type {AddressInfo, Socket} from 'node:net';
import {SECOND} from '../../domain/time';

/** Above the usual 60 s idle timeout of proxies, which would otherwise reuse a closing connection. */
const KEEP_ALIVE_TIMEOUT = 65 * SECOND;

export const startListener = async (
  handleRequest: RequestListener,
  {host, port}: {host: string; port: number},
) => {
  const latestResponses = new Map<Socket, ServerResponse | undefined>();
  const server = createServer(
    {keepAliveTimeout: KEEP_ALIVE_TIMEOUT},
    (req, res) => {
      latestResponses.set(req.socket, res);
      handleRequest(req, res);
    },
  ).on('connection', socket => {
    latestResponses.set(socket, undefined);
    socket.once('close', () => latestResponses.delete(socket));
  });
  await once(server.listen(port, host), 'listening');

  return {
    port: (server.address() as AddressInfo).port,

    /** Stops accepting connections and resolves when every request in flight has its response. */
    async close() {
      const closed = once(server.close(), 'close');
      // `server.close` alone leaves busy keep-alive connections and unused ones open.
      for (const [socket, response] of latestResponses) {
        if (!response || response.writableEnded) {
          socket.destroySoon();
        } else if (!response.headersSent) {
          response.setHeader('Connection', 'close');
        }
      }
      await closed;
    },
  };
};
