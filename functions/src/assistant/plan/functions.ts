import type { Feature } from '../../platform/feature';

export const planFunctions: Feature = () => ({});
