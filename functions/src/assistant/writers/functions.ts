import type { Feature } from '../../platform/feature';

export const writerFunctions: Feature = () => ({});
