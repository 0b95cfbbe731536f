import type { Feature } from '../platform/feature';

export const kidFunctions: Feature = () => ({});
