import type { Server } from '../../functions/src/platform/server';
import { demoTranslator } from '../demo/demoTranslator';

/** With no model server, the demo's own texts can still be translated. */
export function withDemoTranslator(server: Server): Server {
  return { ...server, translator: server.translator ?? demoTranslator };
}
