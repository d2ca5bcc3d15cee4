import { randomUUID } from 'node:crypto';
import { DAY, taskRoutes } from '@muster/contract';
import { expect, test } from 'vitest';
import { openStore } from '../../src/context';
import { createGroup } from '../../src/groups';
import { format1 } from '../../src/migrations/format1';
import { readConfig } from '../../src/platform/config';
import { migrate } from '../../src/platform/database/migrations';
import { createLogger } from '../../src/platform/log';
import { emptyStore, testServer } from '../support/testServer';
import { move, noticesOf, peopleOn, read, tasksOf } from './support';

const NOW = Date.parse('2027-02-27T08:00:00Z');
const endOf = (day) => Date.parse(day) + DAY - 1;

test('tasks as release 0.1.0 stored them keep their ticks and series, and get back the finishes of leavers', async () => {
  const [mayaId, anaId, weiId, groupId, seriesId, stepId] = Array.from({ length: 6 }, () => randomUUID());
  const open = { status: 'open', shelf: 'unfinished', completedAt: null };
  const done = { status: 'done', shelf: 'done', completedAt: NOW - DAY };
  const task = (fields) => ({
    ...{ id: randomUUID(), title: 'Old', sortTitle: 'old', description: '', creatorId: mayaId, priority: 'normal' },
    ...{ assigneeUserId: null, assigneeGroupId: groupId, groupMode: 'anyone', partsDone: 0, partsTotal: 0, ...open },
    ...{ dueAt: Number.MAX_SAFE_INTEGER, dueDate: null, timeZone: 'UTC', attachments: '[]', checklist: '[]' },
    ...{ repeat: null, seriesId: null, reminderMinutes: null, hasSnoozes: 0, commentCount: 0, version: 3 },
    ...{ stamps: '{}', createdAt: NOW - 9 * DAY, updatedAt: NOW - DAY, ...fields },
  });
  const part = ({ id, assigneeGroupId, dueAt, dueDate }, holderId, fields) => ({
    ...{
      taskId: id,
      holderId,
      groupId: assigneeGroupId,
      dueAt,
      dueDate,
      standing: 'counted',
      ticks: '[]',
      stamps: '{}',
    },
    ...{ ...open, ...fields },
  });
  const steps = (isDone) => JSON.stringify([{ id: stepId, text: 'Read it', done: isDone }]);
  const everyone = task({ groupMode: 'everyone', partsTotal: 1, checklist: steps(false) });
  const reopened = task({ assigneeUserId: anaId, checklist: steps(true) });
  const monthly = {
    assigneeUserId: mayaId,
    assigneeGroupId: null,
    groupMode: null,
    repeat: '{"every":"month"}',
    seriesId,
  };
  const february = task({ ...monthly, dueDate: '2027-02-28', dueAt: endOf('2027-02-28') });
  const { title, description, priority, checklist, reminderMinutes, timeZone } = february;
  const { seriesId: _, ...assigned } = monthly;
  const content = { title, description, priority, checklist, reminderMinutes, timeZone, ...assigned };
  const pattern = JSON.stringify({ ...content, dueDate: '2027-01-31', dueAt: endOf('2027-01-31') });
  const left = { ...done, standing: 'left', shelf: 'deleted' };
  const madeOverdue = task({ assigneeUserId: anaId, dueAt: NOW - DAY });
  const timer = ({ id, dueAt }, tellOverdue) => ({
    ...{ kind: 'taskTimer', key: id, lane: 'transactions', runAt: dueAt + 1, attempts: 0 },
    payload: JSON.stringify({ taskId: id, tellOverdue }),
  });
  const rows = {
    tasks: [everyone, reopened, february, madeOverdue],
    taskParts: [
      part(everyone, mayaId),
      part(everyone, anaId, { standing: 'excused', shelf: 'cancelled', ticks: JSON.stringify([stepId]) }),
      part(everyone, weiId, left),
      part(reopened, anaId, left),
      part(february, mayaId),
      part(madeOverdue, anaId),
    ],
    taskSeries: [{ id: seriesId, pattern, latestTaskId: february.id, latestSlot: february.dueAt }],
    jobs: [timer(february, true), timer(madeOverdue, false)],
  };
  const env = await emptyStore();
  const store = await openStore(readConfig(env), createLogger(readConfig(env)));
  await migrate(store, format1);
  await store.transact(async (db) => {
    for (const [table, values] of Object.entries(rows)) await db.insertInto(table).values(values).execute();
  });
  await store.close();

  const server = await testServer({ env, startAt: new Date(NOW).toISOString() });
  const maya = await server.person('Maya Okafor', { id: mayaId });
  const ana = await server.person('Ana Ribeiro', { id: anaId });
  await server.person('Wei Chen', { id: weiId });
  const group = { id: groupId, kind: 'group', name: 'North Depot', pair: null, createdBy: mayaId };
  await server.ctx.write((tx) => createGroup(tx, group, { adminIds: [mayaId], memberIds: [anaId] }));

  expect(await peopleOn(maya, everyone)).toEqual(['Maya open', 'Wei done', 'Ana excused']);
  expect(await read(maya, everyone)).toMatchObject({ progress: { done: 1, total: 2 }, checklist: [{ done: false }] });
  const tick = { id: stepId, text: 'Read it', kind: 'tick', required: false, done: true };
  expect((await maya.call(taskRoutes.part, { params: { id: everyone.id, userId: anaId } })).checklist).toMatchObject([
    tick,
  ]);
  expect(await tasksOf(ana)).toMatchObject([{ id: madeOverdue.id }, { id: reopened.id, checklist: [tick] }]);
  await server.advance();
  expect(await noticesOf(maya)).not.toContain('A task is overdue');
  expect((await move(maya, everyone, 'done')).status).toBe('done');
  await server.advance(2 * DAY);
  expect((await tasksOf(maya)).map(({ dueDate }) => dueDate)).toEqual(['2027-02-28', '2027-03-31']);
  expect(await noticesOf(maya)).toContain('A task is overdue');
});
