import type { Migrations } from '../platform/database/migrations';
import { announcements2 } from './announcements2';
import { accounts2 } from './accounts2';
import { accounts3 } from './accounts3';
import { apiTokens2 } from './apiTokens2';
import { audit2 } from './audit2';
import { chat2 } from './chat2';
import { directory2 } from './directory2';
import { directory3 } from './directory3';
import { format1 } from './format1';
import { forms2 } from './forms2';
import { groups2 } from './groups2';
import { hubs2 } from './hubs2';
import { idempotency2 } from './idempotency2';
import { taskEntries2 } from './taskEntries2';
import { tasks2 } from './tasks2';
import { tasks3 } from './tasks3';
import { platform2 } from './platform2';
import { publications2 } from './publications2';
import { siteDevices2 } from './siteDevices2';
import { addUploadTotals } from './uploadTotals';

/** Every store runs these in this order, so a fresh store and an upgraded one end alike. Add new ones at the end. */
export const allMigrations: Migrations = {
  ...format1,
  'tasks/2': tasks2,
  'platform/2': platform2,
  'audit/2': audit2,
  'files/2': addUploadTotals,
  'directory/2': directory2,
  'idempotency/2': idempotency2,
  'hubs/2': hubs2,
  'announcements/2': announcements2,
  'accounts/2': accounts2,
  'directory/3': directory3,
  'chat/2': chat2,
  'groups/2': groups2,
  'accounts/3': accounts3,
  'tasks/3': tasks3,
  'apiTokens/2': apiTokens2,
  'publications/2': publications2,
  'siteDevices/2': siteDevices2,
  'taskEntries/2': taskEntries2,
  'forms/2': forms2,
};
