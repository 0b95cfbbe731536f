import { SECOND } from '@overto/domain/time/durations';
import { onSchedule } from 'firebase-functions/scheduler';
import type { Feature } from '../platform/feature';
import { CHECK_LENGTH, checkGoneQuiet } from './checkGoneQuiet';

export const digestFunctions: Feature = getServer => ({
  checkGoneQuiet: onSchedule({ schedule: '0 * * * *', timeoutSeconds: CHECK_LENGTH / SECOND }, () =>
    checkGoneQuiet(getServer()),
  ),
});
