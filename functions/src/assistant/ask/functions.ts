import type { Feature } from '../../platform/feature';

export const askFunctions: Feature = () => ({});
