import {once} from 'node:events';
import {connect, createServer, type AddressInfo, type Socket} from 'node:net';
import {pipeline} from 'node:stream';
import {Client} from 'pg';

export interface DatabaseProxy {
  databaseUrl: string;
  /** Drops every connection and refuses new ones, like a PostgreSQL that has stopped. */
  stop(): Promise<void>;
  restart(): Promise<void>;
}

/** Starts a TCP proxy on loopback in front of the server that `databaseUrl` names. */
export async function startDatabaseProxy(
  databaseUrl: string,
): Promise<DatabaseProxy> {
  const {host, port, user = '', password, database} = new Client(databaseUrl);
  const sockets = new Set<Socket>();
  const listener = createServer(socket => {
    const upstream = host.startsWith('/')
      ? connect(`${host}/.s.PGSQL.${port}`)
      : connect(port, host);
    sockets.add(socket).add(upstream);
    pipeline(socket, upstream, socket, () => {});
  });
  await once(listener.listen(0, '127.0.0.1'), 'listening');
  const proxyPort = (listener.address() as AddressInfo).port;
  const credentials = [user, password ?? ''].map(encodeURIComponent).join(':');
  return {
    databaseUrl: `postgres://${credentials}@127.0.0.1:${proxyPort}/${database}`,
    async stop() {
      sockets.forEach(socket => socket.destroy());
      sockets.clear();
      await once(listener.close(), 'close');
    },
    async restart() {
      await once(listener.listen(proxyPort, '127.0.0.1'), 'listening');
    },
  };
}
