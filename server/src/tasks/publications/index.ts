import { publicationEventJob } from './events';
import { followJob } from './listeners';
import { remindJob } from './rollUp/remind';
import { fanOutJob } from './sending/fanOut';
import { publicationTimerJob } from './sending/timer';

export { maySeeFilesOf } from './access';
export { publicationListeners } from './listeners';
export { publicationHandlers } from './routes';

export const publicationJobs = [fanOutJob, followJob, publicationEventJob, publicationTimerJob, remindJob];
