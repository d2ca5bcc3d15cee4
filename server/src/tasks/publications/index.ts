import { publicationEventJob } from './events';
import { followJob } from './listeners';
import { remindJob } from './rollUp/remind';
import { fanOutJob } from './sending/fanOut';
import { publicationTimerJob } from './sending/timer';

export { lockPublication, maySeeFilesOf } from './access';
export { insertPublication } from './actions';
export { publicationListeners } from './listeners';
export { publicationHandlers } from './routes';
export { draftCopy } from './sending/copies';
export { loadPlan, type Plan } from './sending/plan';
export { alignPublication } from './sending/timer';

export const publicationJobs = [fanOutJob, followJob, publicationEventJob, publicationTimerJob, remindJob];
