import { readFile } from 'node:fs/promises';
import { relative } from 'node:path';
import dev from '../../firebase.dev.json' with { type: 'json' };
import { HOST, urlAt, type EmulatorPorts } from '../addresses';
import { freePort } from '../network';
import { inProject } from '../project';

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
  ports: EmulatorPorts & { hub: number },
  builds?: Builds,
): Promise<object> {
  const origins = [ports.auth, ports.firestore, ports.functions].map(urlAt).join(' ');
  const text = await readFile(inProject('firebase.json'), 'utf8');
  const deployed = JSON.parse(text.replace(/(?<=connect-src 'self' )https:[^;]+/, origins));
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
      hub: at(ports.hub),
      logging: at(await freePort()),
      eventarc: at(await freePort()),
      tasks: at(await freePort()),
    },
  };
}
