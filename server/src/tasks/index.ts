import type { Feature } from '../platform';
import { discardFilesJob, discardFilesOfDeleted, maySeeFilesOf } from './attachments';
import { membershipListeners } from './holders';
import { assignmentJob } from './notices';
import { progressFeed, taskFeed } from './present';
import { moveTimers, snoozeJob, timerJob } from './reminders';
import { routes } from './routes';
import { progressJob } from './save';
import { advanceWhenFinished } from './series';
import { templateRoutes } from './templates';

export { accessTask, lockTask } from './access';
export { withDigest } from './digest';
export { createTask, updateTask } from './editing';
export { notifyAboutTask } from './notices';
export { pendingAssignees } from './parts';
export { presentTasks } from './present';
export { saveTask, taskSaved } from './save';
export { NO_DUE, shelfFor, type TaskRow } from './tables';
export { setStatus } from './working';

export const tasks: Feature = {
  routes: [...routes, ...templateRoutes],
  jobs: [assignmentJob, timerJob, snoozeJob, progressJob, discardFilesJob],
  listeners: [moveTimers, advanceWhenFinished, discardFilesOfDeleted, ...membershipListeners],
  feeds: { 'task:update': taskFeed, 'task:progress': progressFeed },
  fileHolders: { task: maySeeFilesOf },
};
