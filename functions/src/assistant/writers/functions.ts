import { draftCheckIn } from '@overto/domain/writers/draftCheckIn';
import type { Feature } from '../../platform/feature';
import { assistantCallable } from '../assistantCallable';
import { handleDraftCheckIn } from './draftCheckIn';

export const writerFunctions: Feature = getServer => ({
  draftCheckIn: assistantCallable(getServer, draftCheckIn, 'checkIn', handleDraftCheckIn),
});
