import type { Migrations } from '../platform/database/migrations';
import { format1 } from './format1';
import { tasks2 } from './tasks2';

/** Every store runs these in this order, so a fresh store and an upgraded one end alike. Add new ones at the end. */
export const allMigrations: Migrations = {
  ...format1,
  'tasks/2': tasks2,
};
