import type { Feature } from '../platform/feature';

export const linkFunctions: Feature = () => ({});
