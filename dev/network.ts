import { once } from 'node:events';
import type { AddressInfo, Server } from 'node:net';
import { randomInt } from 'es-toolkit';
import getPort, { portNumbers } from 'get-port';

export const HOST = '127.0.0.1';

export function urlAt(port: number): string {
  return `http://${HOST}:${port}`;
}

/** For a process that binds it later, so it comes from below the range that the system hands out. */
export function freePort(): Promise<number> {
  return getPort({ host: HOST, port: portNumbers(randomInt(12_000, 32_000), 32_767) });
}

/** Starts a server on loopback and gives its port. */
export async function listen(server: Server, port = 0): Promise<number> {
  await once(server.listen(port, HOST), 'listening');
  return (server.address() as AddressInfo).port;
}
