import { manageStops } from '@overto/domain/delivery/manageStops';
import { prepareText } from '@overto/domain/delivery/prepareText';
import { SECOND } from '@overto/domain/time/durations';
import { onDocumentCreated } from 'firebase-functions/firestore';
import { onSchedule } from 'firebase-functions/scheduler';
import { userCallable } from '../platform/callable';
import type { Feature } from '../platform/feature';
import { CLAIM_LENGTH } from './claim';
import { handleManageStops } from './manageStops';
import { handlePrepareText } from './prepareText';
import { sendEnvelope, sweepEnvelopes } from './sendEnvelope';

export const deliveryFunctions: Feature = getServer => ({
  prepareText: userCallable(getServer, prepareText, handlePrepareText),
  manageStops: userCallable(getServer, manageStops, handleManageStops),
  sendEnvelope: onDocumentCreated(
    { document: 'envelopes/{id}', timeoutSeconds: CLAIM_LENGTH / SECOND },
    ({ params }) => sendEnvelope(getServer(), params.id),
  ),
  sweepEnvelopes: onSchedule({ schedule: 'every 1 minutes', timeoutSeconds: 540 }, () =>
    sweepEnvelopes(getServer()),
  ),
});
