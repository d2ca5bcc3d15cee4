import { createIndex, createTable, type Migrations } from '../platform';

export interface FileRow {
  id: string;
  /** Null once the file has been discarded and only waits for its bytes to be removed. */
  uploaderId: string | null;
  name: string;
  mime: string;
  size: number;
  holderType: string | null;
  holderId: string | null;
  createdAt: number;
  /** Set while no record holds the file. */
  sweepAt: number | null;
}

declare module '../platform/database/store' {
  interface Tables {
    files: FileRow;
  }
}

export const migrations: Migrations = {
  async 'files/1'(db) {
    await createTable(db, 'files', {
      id: 'ctext not null',
      uploaderId: 'ctext',
      name: 'ctext not null',
      mime: 'ctext not null',
      size: 'bigint not null',
      holderType: 'ctext',
      holderId: 'ctext',
      createdAt: 'bigint not null',
      sweepAt: 'bigint',
    });
    await createIndex(db, 'files', ['holderId', 'holderType']);
    await createIndex(db, 'files', ['sweepAt'], { where: '"sweepAt" is not null' });
  },
};
