import type { Scope } from '../context';
import { pruneCreateRequestsJob } from '../idempotency';
import { mailJobs } from '../mail/queue';
import { pruneAccessChangesJob } from '../sockets/accessChanges';
import type { Job } from './schedule';

export const allJobs = ({ features }: Scope): Job<never>[] => [
  ...mailJobs,
  pruneAccessChangesJob,
  pruneCreateRequestsJob,
  ...features.flatMap((feature) => feature.jobs ?? []),
];
