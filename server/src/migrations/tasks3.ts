import { sql } from 'kysely';
import { DateTime } from 'luxon';
import { createIndex, createTable } from '../platform/database/migrations';
import { eachRow } from '../platform/database/paging';
import type { Db } from '../platform/database/store';

const text = 'ctext not null';
const WORK = { cause: 'ctext', review: 'ctext', reason: 'ctext' };

const ADDED = {
  tasks: {
    ...WORK,
    creatorName: 'ctext',
    checkedBy: 'ctext',
    hasPeople: 'integer not null default 0',
    slot: 'ctext',
    publicationId: 'ctext',
    remindersFrom: 'bigint not null default 0',
  },
  taskParts: {
    ...WORK,
    completedBy: 'ctext',
    excusedAt: 'bigint',
    removedAt: 'bigint',
    checkerId: 'ctext',
    earlierWork: 'ctext',
    audienceId: `${text} default ''`,
  },
  taskEntries: { subjectId: 'ctext', attachments: `${text} default '[]'` },
  taskTemplates: { checkedBy: 'ctext' },
  taskPreferences: { timeZone: 'ctext' },
};
const DROPPED = { taskParts: ['participation', 'groupId', 'ticks'], taskSeries: ['latestTaskId', 'latestSlot'] };
const OLD_INDEXES = [
  'tasks_byCreator',
  'tasks_finished_creatorId',
  'tasks_finished_assigneeGroupId',
  'tasks_creatorId_groupMode',
  'tasks_assigneeGroupId_groupMode',
  'taskParts_byHolder',
  'taskParts_holderId_shelf_completedAt_taskId_dueAt',
];

/** Parts keep what was done apart from who is expected, which brings back the finishes of those who left. */
async function convertParts(db: Db) {
  await sql`update tasks set "hasPeople" = 1 where "groupMode" = 'everyone'`.execute(db);
  await sql`update "taskParts" set status = task.status, "listState" = task."listState", "dueAt" = task."dueAt",
      "dueDate" = task."dueDate", "completedAt" = task."completedAt", "completedBy" = task."completedBy",
      "sortTitle" = task."sortTitle", priority = task.priority,
      "audienceId" = coalesce(task."assigneeGroupId", task."assigneeUserId")
    from tasks as task where task.id = "taskId" and task."hasPeople" = 0`.execute(db);
  await sql`update "taskParts" set "audienceId" = task."assigneeGroupId",
      "completedBy" = case when "taskParts".status = 'done' then "assigneeId" end,
      "excusedAt" = case when participation = 'excused' then task."updatedAt" end,
      "removedAt" = case when participation = 'left' then task."updatedAt" end,
      "listState" = case
        when task."listState" = 'deleted' or (participation = 'left' and "taskParts".status != 'done') then 'deleted'
        when participation = 'excused' or task.status = 'cancelled' then 'cancelled'
        when "taskParts".status = 'done' then 'done'
        when task."completedBy" is not null then 'cancelled' else 'unfinished' end
    from tasks as task where task.id = "taskId" and task."hasPeople" = 1`.execute(db);
  const counted = sql`select count(*) from "taskParts" as part where "taskId" = tasks.id and "excusedAt" is null`;
  await sql`update tasks set "partsDone" = (${counted} and part.status = 'done'),
    "partsTotal" = (${counted} and ("removedAt" is null or part.status = 'done')) where "hasPeople" = 1`.execute(db);
}

/** Ticks become answers. Release 0.1.0 kept who ticked, and when, only in the timeline. */
async function convertTicks(db: Db) {
  const withSteps = db.selectFrom('tasks').select(['id', 'checklist', 'hasPeople']).where('checklist', '!=', '[]');
  for await (const task of eachRow(withSteps, 500)) {
    const steps: { id: string; text: string; done?: boolean }[] = JSON.parse(task.checklist);
    const { rows: parts } = await sql<{ assigneeId: string; ticks: string }>`
      select "assigneeId", ticks from "taskParts" where "taskId" = ${task.id} and ticks != '[]'`.execute(db);
    const ticked = task.hasPeople
      ? parts.map((part) => [part.assigneeId, steps.filter(({ id }) => part.ticks.includes(id))] as const)
      : [['', steps.filter((step) => step.done)] as const];
    for (const [ownerId, done] of ticked.filter(([, done]) => done.length > 0)) {
      const rows = done.map(
        (step) => sql`(${task.id}, ${ownerId}, ${step.id}, 'tick', ${step.text}, 'true', 0, ${ownerId || null})`,
      );
      await sql`insert into "taskAnswers" ("taskId", "ownerId", "stepId", kind, "stepText", value, "outOfRange", "answeredBy")
        values ${sql.join(rows)}`.execute(db);
    }
  }
}

/** Each occurrence gets the slot of its day, the latest first, and each series a job of its own. */
async function convertSeries(db: Db) {
  const { rows: allSeries } = await sql<{ id: string; pattern: string; latestTaskId: string; latestSlot: number }>`
    select * from "taskSeries"`.execute(db);
  for (const series of allSeries) {
    const pattern = JSON.parse(series.pattern);
    const dayOf = (time: number, zone: string) => DateTime.fromMillis(time, { zone }).toISODate();
    const occurrences = await db
      .selectFrom('tasks')
      .select(['id', 'creatorId', 'dueAt', 'timeZone'])
      .where('seriesId', '=', series.id)
      .orderBy('createdAt', 'desc')
      .execute();
    const latest = occurrences.find(({ id }) => id === series.latestTaskId)!;
    const latestSlot = dayOf(series.latestSlot, pattern.timeZone)!;
    const slots = new Map([[latestSlot, latest.id]]);
    for (const task of occurrences) {
      const slot = dayOf(task.dueAt, task.timeZone);
      if (task !== latest && slot && slot < latestSlot && !slots.has(slot)) slots.set(slot, task.id);
    }
    for (const [slot, id] of slots) await sql`update tasks set slot = ${slot} where id = ${id}`.execute(db);
    const converted = JSON.stringify({ ...pattern, creatorId: latest.creatorId, creatorName: null, checkedBy: null });
    await sql`update "taskSeries" set pattern = ${converted} where id = ${series.id}`.execute(db);
    await sql`insert into jobs (kind, key, queue, "runAt", payload, attempts)
      values ('taskSeries', ${series.id}, 'normal', ${series.latestSlot + 1}, ${JSON.stringify(series.id)}, 0)`.execute(
      db,
    );
  }
  // These only moved a series on from a task that was overdue when it was made.
  await sql`delete from jobs where kind = 'taskTimer' and payload like '%"tellOverdue":false%'`.execute(db);
}

/** The columns after the id let lists and figures be read from an index alone. */
async function createIndexes(db: Db) {
  const sorted = ['status', 'priority', 'createdAt', 'sortTitle'];
  const scopes = { creatorId: '"publicationId" is null', assigneeGroupId: '"assigneeGroupId" is not null' };
  const listed = ['listState', 'dueAt', 'id', 'dueDate', 'assigneeUserId', 'groupMode', ...sorted, 'assigneeGroupId'];
  await createIndex(db, 'tasks', ['creatorId', ...listed], { name: 'tasks_byCreator', where: scopes.creatorId });
  for (const [owner, where] of Object.entries(scopes)) {
    await createIndex(
      db,
      'tasks',
      [owner, 'listState', 'completedAt', 'id', 'dueAt', 'assigneeUserId', 'groupMode', 'review'],
      {
        name: `tasks_finished_${owner}`,
        where: `${where} and "completedAt" is not null`,
      },
    );
    await createIndex(db, 'tasks', [owner, 'review', 'listState'], { where: `${where} and review is not null` });
  }
  await createIndex(
    db,
    'taskParts',
    ['assigneeId', 'listState', 'dueAt', 'taskId', 'audienceId', 'dueDate', ...sorted],
    {
      name: 'taskParts_byAssignee',
    },
  );
  await createIndex(db, 'taskParts', ['assigneeId', 'listState', 'completedAt', 'taskId', 'audienceId', 'dueAt'], {
    name: 'taskParts_finished',
    where: '"completedAt" is not null',
  });
  await createIndex(db, 'taskParts', ['checkerId', 'listState', 'completedAt', 'taskId', 'assigneeId', 'completedBy'], {
    name: 'taskParts_toCheck',
    where: '"checkerId" is not null',
  });
}

export async function tasks3(db: Db) {
  for (const name of OLD_INDEXES) await db.schema.dropIndex(name).execute();
  for (const [table, columns] of Object.entries(ADDED)) {
    for (const [column, type] of Object.entries(columns)) {
      await sql`alter table ${sql.id(table)} add column ${sql.id(column)} ${sql.raw(type)}`.execute(db);
    }
  }
  await createIndex(db, 'tasks', ['seriesId', 'slot'], { unique: true, where: '"seriesId" is not null' });
  const answer = { kind: text, stepText: text, value: text, outOfRange: 'integer not null' };
  await createTable(
    db,
    'taskAnswers',
    { taskId: text, ownerId: text, stepId: text, ...answer, answeredBy: 'ctext', answeredAt: 'bigint' },
    ['taskId', 'ownerId', 'stepId'],
  );
  await createTable(
    db,
    'taskDigests',
    { digestId: text, userId: text, key: text, count: 'integer not null', body: text, notice: text },
    ['digestId', 'userId', 'key'],
  );

  await convertParts(db);
  await convertTicks(db);
  await convertSeries(db);
  await sql`update "taskEntries" set "subjectId" = "actorId" where kind = 'private'`.execute(db);
  const summaries = await db
    .selectFrom('taskPreferences')
    .select(['userId', 'summary'])
    .where('summary', 'is not', null)
    .execute();
  for (const { userId, summary } of summaries) {
    await sql`update "taskPreferences" set "timeZone" = ${JSON.parse(summary!).timeZone} where "userId" = ${userId}`.execute(
      db,
    );
  }

  for (const [table, columns] of Object.entries(DROPPED)) {
    for (const column of columns) await db.schema.alterTable(table).dropColumn(column).execute();
  }
  await createIndexes(db);
}
