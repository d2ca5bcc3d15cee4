import { DAY, LEFT_WORK_DAYS } from '@muster/contract';
import type { Job } from '../platform';

export const pruneLeftWorkJob: Job<null> = {
  kind: 'pruneLeftWork',
  label: 'Clearing old work from site devices',
  everyMs: DAY,
  async run({ db, now }) {
    await db
      .deleteFrom('leftWork')
      .where('createdAt', '<', now() - LEFT_WORK_DAYS * DAY)
      .execute();
    await db.deleteFrom('siteDevices').where('codeExpiresAt', '<', now()).execute();
  },
};
