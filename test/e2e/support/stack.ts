import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { urlAt } from '../../../dev/addresses';
import { startEmulators } from '../../../dev/emulators/startEmulators';
import { freeEmulatorPorts, listen } from '../../../dev/network';
import type { OnStop } from '../../../dev/runCommand';
import { startMailServer } from '../../support/mailServer';
import { buildRelease } from '../../support/release';

export type Stack = Awaited<ReturnType<typeof startStack>>;

/** All that browser tests run against: the release, the emulators and a mail server. */
export async function startStack(onStop: OnStop) {
  const ports = await freeEmulatorPorts();
  const mail = await startMailServer();
  const { builds, settings, rebuild, remove } = await buildRelease(ports, mail.url);
  onStop(remove);
  const { environment, stop } = await startEmulators({ name: 'test-e2e', ports, builds });
  onStop(stop);
  return {
    describe: () => ({ ports, builds, settings, environment }),
    rebuild,
    mailTo: mail.to,
    refuse: mail.refuse,
    accept: mail.accept,
  };
}

/** Lets Playwright's workers, which are other processes, call a stack. Gives its address. */
export async function share(stack: Stack) {
  const server = createServer(async (request, response) => {
    try {
      const result = await stack[request.url.slice(1)](...(await json(request)));
      response.writeHead(200, { connection: 'close' }).end(JSON.stringify(result ?? null));
    } catch (error) {
      response.writeHead(500).end(error.message);
    }
  });
  return urlAt(await listen(server));
}
