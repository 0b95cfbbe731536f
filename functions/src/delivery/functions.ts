import type { Feature } from '../platform/feature';

export const deliveryFunctions: Feature = () => ({});
