import { createRoot } from 'react-dom/client';
import { App } from '../src/App';
import type { Ports } from '../src/device/ports';
import './page.css';

/** Draws the app, or tells the operator which setting keeps it from starting. */
export function mount(createPorts: () => Ports): void {
  const root = document.getElementById('root') as HTMLElement;
  try {
    const ports = createPorts();
    createRoot(root).render(<App ports={ports} />);
  } catch (error) {
    root.innerText = (error as Error).message;
    throw error;
  }
}
