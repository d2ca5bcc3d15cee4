import type { Feature } from '../platform';
import { revokeFeedsOfDisabled } from './calendarFeed';
import { handOverOnDisabling, handOverOnLeaving } from './handover';
import { leaverListeners } from './leavers';
import { routes } from './routes';
import { indexWords } from './search';
import { summaryJob } from './summary';

export const taskTracking: Feature = {
  routes,
  jobs: [summaryJob],
  listeners: [indexWords, handOverOnLeaving, handOverOnDisabling, revokeFeedsOfDisabled, ...leaverListeners],
};
