import type { Feature } from '../platform/feature';

export const digestFunctions: Feature = () => ({});
