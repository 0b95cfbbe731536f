import { draftCheckIn } from '@overto/domain/writers/draftCheckIn';
import { writeReport } from '@overto/domain/writers/writeReport';
import type { Feature } from '../../platform/feature';
import { assistantCallable } from '../assistantCallable';
import { handleDraftCheckIn } from './draftCheckIn';
import { handleWriteReport } from './writeReport';

export const writerFunctions: Feature = getServer => ({
  draftCheckIn: assistantCallable(getServer, draftCheckIn, 'checkIn', handleDraftCheckIn),
  writeReport: assistantCallable(getServer, writeReport, ({ kind }) => kind, handleWriteReport),
});
