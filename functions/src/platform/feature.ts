import type { GetServer } from './server';

/** Cloud Functions by the names that they deploy under. */
export type FunctionSet = Record<string, { run(event: never): unknown }>;

export type Feature = (getServer: GetServer) => FunctionSet;
