import type { Endpoint, InputOf, ResponseOf } from '@overto/domain/api/endpoint';
import { createFunctions } from '../../functions/src/createFunctions';
import type { Server } from '../../functions/src/platform/server';

/** Who calls: a `User`, a `Kid`, or `{ ip }` alone for someone signed out. */
export interface Caller {
  id?: string;
  email?: string;
  deviceId?: string | null;
  /** Laid over the claims of the ID token. */
  claims?: Record<string, unknown>;
  ip?: string;
}

/** Runs the real functions inside this process. */
export interface Driver {
  /** Rejects with an `HttpsError` whose message is the failure's reason. */
  call<E extends Endpoint>(
    endpoint: E,
    who: Caller | null,
    request: InputOf<E>,
  ): Promise<ResponseOf<E>>;
  /** Fires a trigger or a scheduled function by its deployed name. */
  fire(name: string, event?: object): Promise<unknown>;
}

const overTheWire = (value: unknown): unknown => JSON.parse(JSON.stringify(value ?? null));

export function createDriver(server: Server): Driver {
  const functions = createFunctions(() => server);

  async function fire(name: string, event: object = {}): Promise<unknown> {
    const deployed = functions[name];
    if (!deployed) throw new Error(`No function is named ${name}.`);
    return deployed.run(event as never);
  }

  return {
    fire,
    async call(endpoint, who, request) {
      const { id: uid, email, deviceId, claims, ip = '127.0.0.1' } = who ?? {};
      const auth_time = Math.floor(server.now() / 1000);
      const token = { uid, email, email_verified: Boolean(email), deviceId, auth_time, ...claims };
      const response = await fire(endpoint.name, {
        data: overTheWire(request),
        auth: uid === undefined ? undefined : { uid, token },
        rawRequest: { headers: {}, ip },
      });
      // Returned unparsed: parsing would drop any field that the function gave away by mistake.
      const received = overTheWire(response);
      endpoint.response.parse(received);
      return received as ResponseOf<typeof endpoint>;
    },
  };
}
