import { readFile } from 'node:fs/promises';
import { relative } from 'node:path';
import { freePort, HOST, urlAt } from '../network';
import { inProject } from '../project';
import type { EmulatorPorts } from './ports';

/** The folders that the functions and Hosting emulators serve. */
export interface Builds {
  functions: string;
  hosting: string;
}

/**
 * The deployed configuration with the dev one laid over it, for a CLI that runs in `scratch`.
 * The content security policy stays, with the emulators in place of Google's hosts.
 */
export async function emulatorConfig(
  scratch: string,
  ports: EmulatorPorts,
  builds?: Builds,
): Promise<object> {
  const origins = [ports.auth, ports.firestore, ports.functions].map(urlAt).join(' ');
  const text = await readFile(inProject('firebase.json'), 'utf8');
  const deployed = JSON.parse(text.replace(/(?<=connect-src 'self' )https:[^;]+/, origins));
  const dev = JSON.parse(await readFile(inProject('firebase.dev.json'), 'utf8'));
  const at = (port: number): object => ({ host: HOST, port });
  return {
    firestore: { rules: inProject(deployed.firestore.rules) },
    ...(builds && {
      functions: { source: relative(scratch, builds.functions) },
      hosting: { ...deployed.hosting, public: relative(scratch, builds.hosting) },
    }),
    emulators: {
      ...dev.emulators,
      auth: at(ports.auth),
      firestore: { ...at(ports.firestore), websocketPort: await freePort() },
      functions: at(ports.functions),
      hosting: at(ports.hosting),
      hub: at(await freePort()),
      logging: at(await freePort()),
      eventarc: at(await freePort()),
      tasks: at(await freePort()),
    },
  };
}
