import type { Feature } from '../platform/feature';

export const groupFunctions: Feature = () => ({});
