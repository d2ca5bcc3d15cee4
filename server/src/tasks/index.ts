import type { Feature } from '../platform';
import { discardFilesJob, discardFilesOfDeleted, taskFileHolders } from './actions/attachments';
import { saveWrittenTask } from './actions/save';
import { progressJob, taskFeeds } from './events';
import { assigneeListeners, handoverJob } from './handover/assignees';
import { checkerListeners, recheckJob } from './handover/checkers';
import { leaverListeners } from './handover/creators';
import { membershipJob, membershipListeners, newcomersJob, peopleJob } from './jobs/membership';
import { partsJob } from './jobs/parts';
import { moveTimers, snoozeJob, timerJob } from './jobs/reminders';
import { assigneesJob } from './notices/assignees';
import { outsidersJob } from './notices/changes';
import { digestJob } from './notices/digest';
import { maySeeFilesOf, publicationHandlers, publicationJobs, publicationListeners } from './publications';
import { routes } from './routes';
import { seriesChangeJob } from './series/editing';
import { followOccurrences, seriesJob } from './series/occurrences';
import { templateRoutes } from './templates';
import { revokeFeedsOfDisabled } from './tracking/calendarFeed';
import { trackingHandlers } from './tracking/routes';
import { indexWords } from './tracking/search';
import { summaryJob } from './tracking/summary';

export { createTask } from './actions/editing';
export { answerStep } from './actions/answers';
export { reviewWork } from './actions/review';
export type { TaskRow } from './tables';
export { insertTask, saveTask } from './actions/save';
export { answerFiles } from './actions/attachments';
export { startOfDay } from './dueTimes';
export { alignPublication, draftCopy, insertPublication, loadPlan, lockPublication, type Plan } from './publications';
export { setStatus } from './actions/status';

export const tasks: Feature = {
  routes: [...routes, ...templateRoutes, ...trackingHandlers, ...publicationHandlers],
  jobs: [
    assigneesJob,
    digestJob,
    discardFilesJob,
    handoverJob,
    membershipJob,
    newcomersJob,
    outsidersJob,
    partsJob,
    peopleJob,
    progressJob,
    recheckJob,
    seriesChangeJob,
    seriesJob,
    snoozeJob,
    summaryJob,
    timerJob,
    ...publicationJobs,
  ],
  listeners: [
    saveWrittenTask,
    moveTimers,
    indexWords,
    discardFilesOfDeleted,
    followOccurrences,
    revokeFeedsOfDisabled,
    ...membershipListeners,
    ...assigneeListeners,
    // A leaver's publications get their new author before their checks are moved on.
    ...publicationListeners,
    ...checkerListeners,
    // A publication that finds a new author by itself needs no successor.
    ...leaverListeners,
  ],
  feeds: taskFeeds,
  fileHolders: { ...taskFileHolders, publication: maySeeFilesOf },
};
