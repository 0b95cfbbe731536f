import type { Feature } from '../platform/feature';

export const accountFunctions: Feature = () => ({});
