import { once } from 'node:events';
import type { AddressInfo, Server } from 'node:net';
import { randomInt } from 'es-toolkit';
import getPort, { portNumbers } from 'get-port';
import { HOST, type EmulatorPorts } from './addresses';
import { SetupError } from './setupError';

/** For a process that binds it later, so it comes from below the range that the system hands out. */
export function freePort(): Promise<number> {
  return getPort({ host: HOST, port: portNumbers(randomInt(12_000, 32_000), 32_767) });
}

export async function freeEmulatorPorts(): Promise<EmulatorPorts> {
  return {
    auth: await freePort(),
    firestore: await freePort(),
    functions: await freePort(),
    hosting: await freePort(),
  };
}

/** Starts a server on loopback and gives its port. */
export async function listen(server: Server, port = 0): Promise<number> {
  await once(server.listen(port, HOST), 'listening');
  return (server.address() as AddressInfo).port;
}

export async function requireFreePorts(ports: Record<string, number>): Promise<void> {
  for (const [use, port] of Object.entries(ports)) {
    if ((await getPort({ host: HOST, port })) !== port) {
      throw new SetupError(`Port ${port} (${use}) is in use. Stop what has it, then try again.`);
    }
  }
}
