import type { TaskStatus } from '@muster/contract';
import { createIndex, createTable, type Migrations } from '../platform';

/** Stored as `dueAt` for a task without one, so that it sorts last on the same index. */
export const NO_DUE = Number.MAX_SAFE_INTEGER;

export interface TaskRow {
  id: string;
  title: string;
  description: string;
  creatorId: string;
  assigneeUserId: string | null;
  assigneeGroupId: string | null;
  dueAt: number;
  dueDate: string | null;
  timeZone: string;
  status: TaskStatus;
  /** Which list the task is on. A deleted task stays as a marker, so that a late retry cannot bring it back. */
  shelf: 'unfinished' | 'done' | 'cancelled' | 'deleted';
  /** A JSON list. */
  checklist: string;
  commentCount: number;
  version: number;
  updatedAt: number;
}

export interface TaskCommentRow {
  id: string;
  taskId: string;
  authorId: string;
  body: string;
  createdAt: number;
}

declare module '../platform/database/store' {
  interface Tables {
    tasks: TaskRow;
    taskComments: TaskCommentRow;
  }
}

export const migrations: Migrations = {
  async 'tasks/1'(db) {
    await createTable(db, 'tasks', {
      id: 'ctext not null',
      title: 'ctext not null',
      description: 'ctext not null',
      creatorId: 'ctext not null',
      assigneeUserId: 'ctext',
      assigneeGroupId: 'ctext',
      dueAt: 'bigint not null',
      dueDate: 'ctext',
      timeZone: 'ctext not null',
      status: 'ctext not null',
      shelf: 'ctext not null',
      checklist: 'ctext not null',
      commentCount: 'integer not null',
      version: 'integer not null',
      updatedAt: 'bigint not null',
    });
    for (const owner of ['assigneeUserId', 'assigneeGroupId', 'creatorId']) {
      await createIndex(db, 'tasks', [owner, 'shelf', 'dueAt', 'id']);
    }
    await createTable(db, 'taskComments', {
      id: 'ctext not null',
      taskId: 'ctext not null references tasks (id)',
      authorId: 'ctext not null',
      body: 'ctext not null',
      createdAt: 'bigint not null',
    });
    await createIndex(db, 'taskComments', ['taskId', 'createdAt', 'id']);
  },
};
