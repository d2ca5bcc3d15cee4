import { createTable } from '../platform/database/migrations';
import type { Db } from '../platform/database/store';

export const addUploadTotals = (db: Db) =>
  createTable(db, 'uploadTotals', { userId: 'ctext not null', day: 'integer not null', bytes: 'bigint not null' }, [
    'userId',
  ]);
