import type { Scope } from '../context';
import { mailJobs } from '../mail/queue';
import { pruneAccessChangesJob } from '../sockets/accessChanges';
import type { Job } from './schedule';

export const allJobs = ({ features }: Scope): Job<never>[] => [
  ...mailJobs,
  pruneAccessChangesJob,
  ...features.flatMap((feature) => feature.jobs ?? []),
];
