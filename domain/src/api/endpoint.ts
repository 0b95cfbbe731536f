import type * as z from 'zod';

/** One callable function, as both its caller and its handler see it. */
export interface Endpoint {
  name: string;
  request: z.ZodType;
  response: z.ZodType;
  /** For calls that may outlast the default minute. */
  timeoutSeconds?: number;
}

/** What a caller sends. */
export type InputOf<E extends Endpoint> = z.input<E['request']>;

/** What the handler receives, tidied and checked. */
export type RequestOf<E extends Endpoint> = z.output<E['request']>;

export type ResponseOf<E extends Endpoint> = z.output<E['response']>;
