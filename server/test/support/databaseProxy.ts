import {once} from 'node:events';
import {connect, createServer, type AddressInfo, type Socket} from 'node:net';
import {pipeline} from 'node:stream';
import {onTestFinished} from 'vitest';

/** Starts a loopback TCP proxy to the test database, through which a test can simulate an outage. */
export async function startDatabaseProxy(databaseUrl: string) {
  const {hostname, port} = new URL(databaseUrl);
  const sockets: Socket[] = [];
  let isAvailable = true;
  const proxy = createServer(socket => {
    if (!isAvailable) {
      socket.destroy();
      return;
    }
    sockets.push(socket);
    pipeline(
      socket,
      connect(Number(port || 5432), hostname),
      socket,
      () => undefined,
    );
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => {
    proxy.close();
  });

  const url = new URL(databaseUrl);
  url.host = `127.0.0.1:${(proxy.address() as AddressInfo).port}`;
  return {
    databaseUrl: url.href,
    startOutage() {
      isAvailable = false;
      sockets.splice(0).forEach(socket => socket.destroy());
    },
    endOutage() {
      isAvailable = true;
    },
  };
}
