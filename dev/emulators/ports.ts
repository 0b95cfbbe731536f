import { freePort } from '../network';

export type EmulatorPorts = Record<'auth' | 'firestore' | 'functions' | 'hosting', number>;

export async function freeEmulatorPorts(): Promise<EmulatorPorts> {
  return {
    auth: await freePort(),
    firestore: await freePort(),
    functions: await freePort(),
    hosting: await freePort(),
  };
}
