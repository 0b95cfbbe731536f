import { onDemand } from '../OnDemand/onDemand';

/** Rises over the screen for as long as it is rendered. It brings the gesture library with it. */
export const Sheet = onDemand(async () => (await import('./SheetPanel')).SheetPanel);
