import type { Feature } from '../../platform/feature';

export const notesFunctions: Feature = () => ({});
