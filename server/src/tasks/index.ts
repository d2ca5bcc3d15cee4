import type { Feature } from '../platform';
import { membershipListeners } from './actions/assigning';
import { discardFilesJob, discardFilesOfDeleted, maySeeFilesOf } from './actions/attachments';
import { progressJob } from './actions/save';
import { handOverOnDisabling, handOverOnLeaving } from './handover/assignees';
import { leaverListeners } from './handover/creators';
import { assignmentJob } from './notices/changes';
import { moveTimers, snoozeJob, timerJob } from './notices/reminders';
import { progressFeed, taskFeed } from './presenters';
import { routes } from './routes';
import { advanceWhenFinished } from './series/actions';
import { templateRoutes } from './templates';
import { revokeFeedsOfDisabled } from './tracking/calendarFeed';
import { trackingHandlers } from './tracking/routes';
import { indexWords } from './tracking/search';
import { summaryJob } from './tracking/summary';

export { createTask } from './actions/editing';
export { saveTask } from './actions/save';
export { setStatus } from './actions/working';

export const tasks: Feature = {
  routes: [...routes, ...templateRoutes, ...trackingHandlers],
  jobs: [assignmentJob, timerJob, snoozeJob, progressJob, discardFilesJob, summaryJob],
  listeners: [
    moveTimers,
    advanceWhenFinished,
    discardFilesOfDeleted,
    ...membershipListeners,
    indexWords,
    handOverOnLeaving,
    handOverOnDisabling,
    revokeFeedsOfDisabled,
    ...leaverListeners,
  ],
  feeds: { 'task:update': taskFeed, 'task:progress': progressFeed },
  fileHolders: { task: maySeeFilesOf },
};
