import { createContext } from 'react';

/** False on a screen that another covers, which then needn't follow each change. */
export const InSight = createContext(true);
