import type { Feature } from '../platform/feature';

export const translationFunctions: Feature = () => ({});
