import {once} from 'node:events';
import {connect, createServer, type AddressInfo, type Socket} from 'node:net';
import {pipeline} from 'node:stream';

/** A TCP proxy that simulates outages for its own clients and leaves PostgreSQL untouched. */
export const startDatabaseProxy = async databaseUrl => {
  const {hostname, port} = new URL(databaseUrl);
  const clientSockets = new Set<Socket>();
  let isAvailable = true;

  const server = createServer({noDelay: true}, client => {
    if (!isAvailable) {
      client.resetAndDestroy();
      return;
    }
    const database = connect({
      host: hostname,
      port: Number(port || 5432),
      noDelay: true,
    });
    clientSockets.add(client);
    pipeline(client, database, client, () => clientSockets.delete(client));
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');

  const cutConnections = () =>
    clientSockets.forEach(socket => socket.destroy());

  return {
    url: Object.assign(new URL(databaseUrl), {
      host: `127.0.0.1:${(server.address() as AddressInfo).port}`,
    }).href,
    cutConnections,

    startOutage() {
      isAvailable = false;
      cutConnections();
    },

    endOutage() {
      isAvailable = true;
    },

    close() {
      server.close();
      cutConnections();
    },
  };
};
