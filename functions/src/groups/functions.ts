import { changeGroup } from '@overto/domain/groups/changeGroup';
import { onDocumentCreated } from 'firebase-functions/firestore';
import { onSchedule } from 'firebase-functions/scheduler';
import { userCallable } from '../platform/callable';
import type { Feature } from '../platform/feature';
import { handleChangeGroup } from './changeGroup';
import { finishGroupJob, resumeGroupJobs } from './saveGroup';

export const groupFunctions: Feature = getServer => ({
  changeGroup: userCallable(getServer, changeGroup, handleChangeGroup),
  finishGroupJob: onDocumentCreated(
    { document: 'groupJobs/{jobId}', retry: true, timeoutSeconds: 540 },
    ({ params }) => finishGroupJob(getServer(), params.jobId),
  ),
  resumeGroupJobs: onSchedule({ schedule: 'every 1 hours', timeoutSeconds: 540 }, () =>
    resumeGroupJobs(getServer()),
  ),
});
