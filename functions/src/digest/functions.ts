import { onSchedule } from 'firebase-functions/scheduler';
import type { Feature } from '../platform/feature';
import { checkGoneQuiet } from './checkGoneQuiet';

export const digestFunctions: Feature = getServer => ({
  checkGoneQuiet: onSchedule({ schedule: '0 * * * *', timeoutSeconds: 1_800 }, () =>
    checkGoneQuiet(getServer()),
  ),
});
