import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';

export interface Gate {
  url: string;
  /** Drops every open connection and refuses new ones. */
  shut(): void;
  open(): void;
  close(): Promise<void>;
}

/**
 * One device's way to the server. The browser's own offline switch leaves requests in flight
 * running, so a real cut is made here, on the sockets.
 */
export async function openGate(serverUrl: string): Promise<Gate> {
  const { hostname, port } = new URL(serverUrl);
  const sockets = new Set<Socket>();
  let isOpen = true;

  function relay(from: Socket, to: Socket) {
    sockets.add(from);
    from.pipe(to);
    from.on('error', () => to.destroy());
    from.on('close', () => sockets.delete(from));
  }

  const listener = createServer({ noDelay: true }, (browser) => {
    if (!isOpen) return void browser.destroy();
    const server = connect({ host: hostname, port: Number(port), noDelay: true });
    relay(browser, server);
    relay(server, browser);
  }).listen(0, '127.0.0.1');
  await once(listener, 'listening');

  function shut() {
    isOpen = false;
    for (const socket of sockets) socket.destroy();
  }

  return {
    url: `http://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    shut,
    open() {
      isOpen = true;
    },
    async close() {
      shut();
      await once(listener.close(), 'close');
    },
  };
}
