import { invariant } from 'es-toolkit';
import { createContext, use } from 'react';
import type { Ports } from '../device/ports';

export const PortsContext = createContext<Ports | null>(null);

export function usePorts(): Ports {
  const ports = use(PortsContext);
  invariant(ports, 'Ports are handed to <App>');
  return ports;
}
