import type { Migrations } from '../../platform/database/migrations';
import { accounts1 } from './accounts';
import { announcements1 } from './announcements';
import { audit1 } from './audit';
import { calls1 } from './calls';
import { chat1 } from './chat';
import { directory1 } from './directory';
import { files1 } from './files';
import { forms1 } from './forms';
import { hubs1 } from './hubs';
import { notifications1 } from './notifications';
import { platform1 } from './platform';
import { taskTracking1 } from './taskTracking';
import { tasks1 } from './tasks';
import { workCredentials1 } from './workCredentials';

/** The store of release 0.1.0. These are released, so their names and effects never change. */
export const format1: Migrations = {
  'platform/1': platform1,
  'audit/1': audit1,
  'files/1': files1,
  'notifications/1': notifications1,
  'directory/1': directory1,
  'accounts/1': accounts1,
  'workCredentials/1': workCredentials1,
  'chat/1': chat1,
  'announcements/1': announcements1,
  'tasks/1': tasks1,
  'taskTracking/1': taskTracking1,
  'forms/1': forms1,
  'hubs/1': hubs1,
  'calls/1': calls1,
};
