import * as z from 'zod';
import { calendarDateSchema, idParams, idSchema, instantSchema, MAX_PAGE_SIZE, pageOf, pageQuery } from '../common';
import { textSchema, timeZoneSchema } from '../common';
import { ADMINS_ONLY, personRefSchema } from '../directory';
import { columnsParameter, dateOrderSchema, lineProblemSchema, sheetLayoutSchema } from '../files/sheets';
import { defineRoutes } from '../route';
import { NO_PLACE } from './publicationsRollUp';
import {
  groupModeSchema,
  MAX_REASON_LENGTH,
  taskPrioritySchema,
  taskSchema,
  taskStatusSchema,
  workSchema,
} from './records';
import { dueDateSchema } from './repeats';
import { TASK_SECTIONS, zonedViewSchema } from './views';

export const TRACKED_WEEKS = 8;
export const MAX_TRACKED_DAYS = 366;
export const MAX_BULK_TASKS = MAX_PAGE_SIZE;
export const MAX_IMPORTED_TASKS = 2000;
export const TITLES_PER_DAY = 3;

const count = z.number();

const trackingScope = zonedViewSchema.pick({ groupId: true, timeZone: true }).extend({
  /** `published` is all that the caller's roll-ups show. It counts each site or person who was asked, as they do. */
  filter: z.enum(['created', 'team', 'published']).default('created'),
  /** The period's first and last day on the viewer's calendar. By default it is this week and the seven before. */
  from: dueDateSchema.optional(),
  to: dueDateSchema.optional(),
});
export type TrackingScope = z.output<typeof trackingScope>;

const placeId = z.union([idSchema, z.literal(NO_PLACE)]);

/** A person counts at the site that they are at now, and a site's unclaimed or published task at that site. */
const workloadScope = trackingScope.extend({
  /** `publication` goes only with the filter `published`. */
  by: z.enum(['person', 'site', 'region', 'publication']).default('person'),
  /** One person's work, or the work that nobody has claimed. */
  personId: z.union([idSchema, z.literal('nobody')]).optional(),
  siteId: placeId.optional(),
  regionId: placeId.optional(),
  /** The start of a person's name. */
  q: textSchema(0, 100).optional(),
  /** Only those whose manager the caller is. */
  reports: z.stringbool().default(false),
});
export type WorkloadScope = z.output<typeof workloadScope>;

/** `titles` are those of the day's first tasks. */
const dueDaySchema = z.object({ day: calendarDateSchema, due: count, overdue: count, titles: z.array(z.string()) });
export type DueDay = z.output<typeof dueDaySchema>;

/** `waiting` and `sentBack` are as of now, and the others are within the period. */
const outcomesSchema = z.object({ couldNot: count, missed: count, waiting: count, accepted: count, sentBack: count });
export type Outcomes = z.output<typeof outcomesSchema>;

const finishesSchema = z.array(z.object({ day: calendarDateSchema, from: instantSchema, onTime: count, late: count }));

const figuresSchema = outcomesSchema.extend({
  open: count,
  overdue: count,
  /** From Monday on the viewer's calendar, except that the first starts with the period. */
  weeks: finishesSchema,
  /** Empty for a period of more than two weeks. */
  days: finishesSchema,
  /** The end of the period's last day. */
  until: instantSchema,
});
export type TrackingFigures = z.output<typeof figuresSchema>;

/** With neither a person nor a place, the tasks that nobody has claimed. */
const workloadSchema = outcomesSchema.extend({
  person: personRefSchema.nullable(),
  /** The site, region or publication, when grouped by those. */
  place: z.object({ id: placeId, name: z.string() }).nullable(),
  open: count,
  overdue: count,
  onTime: count,
  late: count,
});
export type Workload = z.output<typeof workloadSchema>;

const partStateSchema = z.enum([...taskStatusSchema.options, 'excused']);
const partSchema = workSchema.omit({ status: true }).extend({
  id: idSchema,
  person: personRefSchema,
  state: partStateSchema,
  /** They have left the group or the organisation, or the task has been given to someone else. */
  hasLeft: z.boolean(),
});
export type TaskPart = z.output<typeof partSchema>;

const partFilter = z.object({
  state: z.enum(['notDone', 'done', 'excused', 'couldNot', 'waiting']).optional(),
  q: textSchema(0, 100).optional(),
});
export type PartFilter = z.output<typeof partFilter>;

const seriesScope = z.enum(['task', 'series']).optional();
const bulkChangeSchema = z.union([
  z.strictObject({
    status: taskStatusSchema,
    /** For `everyone` tasks, as when one is changed. */
    scope: z.enum(['mine', 'task']).optional(),
    /** The person whose view this is. A task on which the change would not be to their work is refused. */
    personId: idSchema.optional(),
    reason: textSchema(1, MAX_REASON_LENGTH).optional(),
  }),
  /** A task that is due at a time keeps that time on the new day. */
  z.strictObject({ dueDate: calendarDateSchema.nullable(), timeZone: timeZoneSchema, scope: seriesScope }),
  z.strictObject({ assigneeUserId: idSchema, scope: seriesScope }),
  z.strictObject({ assigneeGroupId: idSchema, groupMode: groupModeSchema.optional(), scope: seriesScope }),
]);
export type BulkChange = z.output<typeof bulkChangeSchema>;

const summarySchema = z.object({
  time: z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'Enter a time such as 08:00'),
  timeZone: timeZoneSchema,
});
export type DailySummary = z.output<typeof summarySchema>;

const preferencesSchema = z.object({ summary: summarySchema.nullable(), feedUrl: z.string().nullable() });

const taskImportSchema = z.object({
  created: count,
  /** Rows that the file marks as finished. */
  skipped: count,
  problems: z.array(lineProblemSchema),
  layout: sheetLayoutSchema,
  /** The first tasks, as they were understood. */
  sample: z.array(
    z.object({
      line: count,
      title: z.string(),
      assignee: z.string(),
      dueDate: calendarDateSchema.nullable(),
      dueAt: instantSchema.nullable(),
      priority: taskPrioritySchema,
      steps: count,
    }),
  ),
});
export type TaskImport = z.output<typeof taskImportSchema>;

const leaverSchema = z.object({ id: idSchema, person: personRefSchema, unfinished: count });

export const trackingRoutes = defineRoutes({
  list: {
    method: 'GET',
    path: '/tasks',
    tokenScope: 'tasks',
    summary: 'The tasks in a view; without status, the open and in-progress ones',
    query: zonedViewSchema.extend(pageQuery.shape),
    response: pageOf(taskSchema),
  },
  counts: {
    method: 'GET',
    path: '/tasks/counts',
    summary: 'How many tasks of a view are in each section, and when that next changes by itself',
    query: zonedViewSchema,
    response: z.object({ sections: z.record(z.enum(TASK_SECTIONS), count), validUntil: instantSchema }),
  },
  month: {
    method: 'GET',
    path: '/tasks/month',
    summary: 'What a view has due on each day of a month',
    query: zonedViewSchema.extend({ month: z.string().regex(/^\d{4}-(0[1-9]|1[0-2])$/, 'Use YYYY-MM') }),
    response: z.array(dueDaySchema),
  },
  exportView: { method: 'GET', path: '/tasks/export.csv', summary: 'A view as CSV', query: zonedViewSchema },
  changeMany: {
    method: 'POST',
    path: '/tasks/changes',
    summary: 'Makes one change to many tasks, and names those that refused it',
    body: z.object({ ids: z.array(idSchema).min(1).max(MAX_BULK_TASKS), change: bulkChangeSchema }),
    response: z.object({
      refused: z.array(z.object({ id: idSchema, message: z.string() })),
      /** The `everyone` tasks of which only the caller's own part was changed, if there are any. */
      ownPartOnly: z.array(idSchema).optional(),
    }),
  },
  figures: {
    method: 'GET',
    path: '/tasks/tracking',
    summary: "Figures for a group, for the caller's groups, or for what the caller created",
    query: trackingScope,
    response: figuresSchema,
  },
  workloads: {
    method: 'GET',
    path: '/tasks/tracking/people',
    summary: 'The same tasks by person, site or region, the most overdue first',
    query: workloadScope.extend(pageQuery.shape),
    response: pageOf(workloadSchema),
  },
  exportFigures: {
    method: 'GET',
    path: '/tasks/tracking/export.csv',
    summary: 'The figures by person, site or region, as CSV',
    query: workloadScope,
  },
  parts: {
    method: 'GET',
    path: '/tasks/:id/people',
    summary: "Each person's state on an everyone task, those not done first",
    params: idParams,
    query: partFilter.extend(pageQuery.shape),
    response: pageOf(partSchema),
  },
  exportParts: {
    method: 'GET',
    path: '/tasks/:id/people.csv',
    summary: "Each person's state on an everyone task, as CSV",
    params: idParams,
    query: partFilter.extend({ timeZone: zonedViewSchema.shape.timeZone }),
  },
  nextNudge: {
    method: 'GET',
    path: '/tasks/:id/remind',
    summary: 'When those not done can next be reminded; null means now',
    params: idParams,
    response: z.object({ at: instantSchema.nullable() }),
  },
  nudge: {
    method: 'POST',
    path: '/tasks/:id/remind',
    summary: 'Reminds those who have not done an everyone task, at most once an hour',
    params: idParams,
    response: z.object({ reminded: count }),
  },
  importTasks: {
    method: 'POST',
    path: '/tasks/imports',
    summary: 'Creates tasks from a CSV or XLSX file; 400 ambiguousDates asks for dateOrder',
    upload: true,
    query: z.object({
      /** Makes the import idempotent. */
      id: idSchema.optional(),
      dryRun: z.stringbool().default(false),
      columns: columnsParameter,
      dateOrder: dateOrderSchema.optional(),
      timeZone: zonedViewSchema.shape.timeZone,
    }),
    response: taskImportSchema,
  },
  preferences: {
    method: 'GET',
    path: '/me/task-preferences',
    summary: "The caller's daily summary and calendar feed",
    response: preferencesSchema,
  },
  setSummary: {
    method: 'PUT',
    path: '/me/task-summary',
    summary: 'Sets the local time of the daily summary, or switches it off',
    body: z.object({ summary: summarySchema.nullable() }),
    response: preferencesSchema,
  },
  setTimeZone: {
    method: 'PUT',
    path: '/me/task-time-zone',
    summary: 'Says where the caller is, so that all-day tasks remind them in their own morning',
    body: z.object({ timeZone: timeZoneSchema }),
  },
  createFeed: {
    method: 'PUT',
    path: '/me/task-feed',
    summary: 'Makes a private calendar address, unless there is one',
    response: preferencesSchema,
  },
  revokeFeed: {
    method: 'DELETE',
    path: '/me/task-feed',
    summary: 'Revokes the calendar address',
    response: preferencesSchema,
  },
  feed: {
    method: 'GET',
    path: '/task-feeds/:token/tasks.ics',
    summary: "A person's due tasks as iCalendar, for whoever holds the address",
    access: 'public',
    params: z.object({ token: textSchema(1, 100) }),
  },
  leavers: {
    method: 'GET',
    path: '/admin/task-leavers',
    summary: 'Disabled people who created tasks that are still unfinished',
    access: ADMINS_ONLY,
    query: pageQuery.extend({ userId: idSchema.optional() }),
    response: pageOf(leaverSchema),
  },
  transfer: {
    method: 'POST',
    path: '/admin/users/:id/task-transfer',
    summary: 'Gives the unfinished tasks that a disabled person created to a successor',
    access: ADMINS_ONLY,
    params: idParams,
    body: z.object({ successorId: idSchema }),
    response: z.object({ transferred: count }),
  },
});
