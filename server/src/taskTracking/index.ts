import type { Feature } from '../platform';
import { revokeFeedsOfDisabled } from './calendarFeed';
import { handOverOnDisabling, handOverOnLeaving } from './handover';
import { leaverListeners } from './leavers';
import { routes } from './routes';
import { indexWords } from './search';
import { summaryJob } from './summary';
import { migrations } from './tables';

export const taskTracking: Feature = {
  migrations,
  routes,
  jobs: [summaryJob],
  listeners: [indexWords, handOverOnLeaving, handOverOnDisabling, revokeFeedsOfDisabled, ...leaverListeners],
};
