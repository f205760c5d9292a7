import {once} from 'node:events';
import {createServer, type RequestListener} from 'node:http';
import type {AddressInfo} from 'node:net';

export const listenOnLoopback = async (
  port: number,
  handleMessage: RequestListener,
) => {
  const server = createServer({keepAliveTimeout: 65_000}, handleMessage).listen(
    port,
    '127.0.0.1',
  );
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close() {
      server.close().closeAllConnections();
    },
  };
};
