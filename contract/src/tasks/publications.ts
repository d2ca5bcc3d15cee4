import * as z from 'zod';
import { calendarDateSchema, idParams, idSchema, instantSchema, pageOf, pageQuery, textSchema } from '../common';
import { timeZoneSchema } from '../common';
import { MAX_SITES, personRefSchema } from '../directory';
import { attachmentSchema, fileIdsSchema } from '../files';
import { defineRoutes } from '../route';
import { checkedBySchema, groupModeSchema, taskFieldsSchema, taskPrioritySchema } from './records';
import { dueAtSchema, dueDateSchema, repeatSchema } from './repeats';
import { stepDefinitionSchema } from './steps';

const MAX_PUBLICATION_GROUPS = 100;
export const MAX_PUBLICATION_SHARES = 20;

declare module '../events' {
  interface ServerEvents {
    /** A publication or its roll-up has changed. It comes at most about once a second for each. */
    'publication:update': { id: string };
  }
}

const count = z.number();
const names = z.array(textSchema(1, 120)).max(500, 'Choose at most 500');
const named = z.object({ id: idSchema, name: z.string() });

/** Whoever matches any of these gets the task. Leads and managers have no sight of what goes to a group as such. */
export const publicationAudienceSchema = z.object({
  all: z.boolean().default(false),
  /** By name. */
  regions: names.default([]),
  siteIds: z.array(idSchema).max(MAX_SITES).default([]),
  /** Sites that are left out, although `all`, their region or a department has them. */
  exceptSiteIds: z.array(idSchema).max(MAX_SITES).default([]),
  groupIds: z.array(idSchema).max(MAX_PUBLICATION_GROUPS, `Choose at most ${MAX_PUBLICATION_GROUPS}`).default([]),
  /** Only where each person does it. */
  departments: names.default([]),
  /** Where each person does it, external users get it only with this. */
  includeExternal: z.boolean().default(false),
});
export type PublicationAudience = z.output<typeof publicationAudienceSchema>;

/** Sites, or people where each person does it. `total` is `done + toDo + overdue + couldNot + missed`. */
export const publicationTotalsSchema = z.object({
  total: count,
  done: count,
  /** Unfinished, and not yet overdue. */
  toDo: count,
  overdue: count,
  couldNot: count,
  missed: count,
  /** These two are among `done`. */
  late: count,
  waiting: count,
  /** With a reading that is out of range, whatever their state. */
  outOfRange: count,
  /** Overdue, missed, could not do it, out of range or waiting, each counted once. */
  attention: count,
});
export type PublicationTotals = z.output<typeof publicationTotalsSchema>;

export const publicationSchema = z.object({
  id: idSchema,
  version: count,
  title: z.string(),
  description: z.string(),
  priority: taskPrioritySchema,
  checklist: z.array(stepDefinitionSchema.extend({ id: idSchema })),
  attachments: z.array(attachmentSchema),
  checkedBy: checkedBySchema.nullable(),
  reminderMinutes: count.nullable(),
  repeat: repeatSchema.nullable(),
  audience: publicationAudienceSchema,
  /** The names of the sites and groups in `audience`. */
  audienceNames: z.array(named),
  /** With `anyone` each site or group does it once, and with `everyone` each person does. */
  groupMode: groupModeSchema,
  /** For a repeat, the day from which its schedule is counted. */
  dueDate: calendarDateSchema.nullable(),
  dueTime: z.string().nullable(),
  /** The publisher's. It applies to groups, to people with no site, and to sites that have no time zone. */
  timeZone: z.string(),
  publishAt: instantSchema,
  /** While it is `paused` nothing new goes out, because its author has left or may no longer publish it. */
  state: z.enum(['scheduled', 'published', 'paused', 'withdrawn']),
  /** While it is being sent, changed or withdrawn: how many of its batches are done. */
  progress: z.object({ done: count, total: count, hasFailed: z.boolean() }).nullable(),
  author: personRefSchema,
  sharedWith: z.array(personRefSchema),
  /** The occurrence of a repeat that `totals` is for, and those on either side. All are null without a repeat. */
  day: calendarDateSchema.nullable(),
  previousDay: calendarDateSchema.nullable(),
  nextDay: calendarDateSchema.nullable(),
  /** They count only what the viewer may see, which `sight` names. */
  totals: publicationTotalsSchema,
  /** Sites further west, where this occurrence's day has not begun. They are not in `totals` yet. */
  sitesStillToStart: count,
  sight: z.enum(['all', 'sites', 'reports']),
  createdAt: instantSchema,
  updatedAt: instantSchema,
  can: z.object({
    /** Also withdraw it. */
    edit: z.boolean(),
    /** Also hand it over. */
    share: z.boolean(),
    remind: z.boolean(),
  }),
});
export type Publication = z.output<typeof publicationSchema>;

export const publicationFieldsSchema = taskFieldsSchema
  .pick({
    title: true,
    description: true,
    priority: true,
    repeat: true,
    reminderMinutes: true,
    checklist: true,
    checkedBy: true,
  })
  .extend({
    audience: publicationAudienceSchema,
    dueDate: dueDateSchema.nullish(),
    /** Local to each site. Without it, the task is due all day. */
    dueTime: z
      .string()
      .regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'Enter a time such as 17:00')
      .nullish(),
    timeZone: timeZoneSchema.optional(),
    /** Nobody gets it before this. Null means now. */
    publishAt: dueAtSchema.nullish(),
    /** In an edit, all the files that it is to have. */
    fileIds: fileIdsSchema.optional(),
  });
export type PublicationFields = z.output<typeof publicationFieldsSchema>;

const groupMode = groupModeSchema.default('anyone');
const onPublication = { params: idParams, response: publicationSchema } as const;

export const publicationRoutes = defineRoutes({
  options: {
    method: 'GET',
    path: '/publications/options',
    summary: 'What the caller may publish to, besides the groups that they are in',
    response: z.object({
      /** Everyone, and any region, site or department. Otherwise their sites are those of `GET /sites?led=true`. */
      isPublisher: z.boolean(),
      regions: z.array(named.extend({ siteCount: count })),
      siteCount: count,
      /** Whether their list of publications holds anything. */
      hasPublications: z.boolean(),
    }),
  },
  preview: {
    method: 'POST',
    path: '/publications/preview',
    summary: 'How many sites, groups and people an audience is. It stores nothing',
    body: z.object({ audience: publicationAudienceSchema, groupMode }),
    response: z.object({ sites: count, groups: count, people: count, peopleWithoutSite: count }),
  },
  list: {
    method: 'GET',
    path: '/publications',
    summary: "The caller's own and shared publications, and those that reach their sites or reports, newest first",
    query: pageQuery.extend({ q: textSchema(0, 120).optional(), withdrawn: z.stringbool().default(false) }),
    response: pageOf(publicationSchema),
  },
  create: {
    method: 'POST',
    path: '/publications',
    summary: 'Publishes a task to many sites, groups or people',
    body: publicationFieldsSchema.extend({ id: idSchema.optional(), groupMode }),
    response: publicationSchema,
  },
  get: {
    ...onPublication,
    method: 'GET',
    path: '/publications/:id',
    summary: 'A publication with the totals of its current occurrence, or of the one on a day',
    query: z.object({ day: dueDateSchema.optional() }),
  },
  update: {
    ...onPublication,
    method: 'PATCH',
    path: '/publications/:id',
    summary: 'Changes the given fields for all; 409 editConflict if one of them has changed since baseVersion',
    body: publicationFieldsSchema.partial().extend({ baseVersion: z.int().min(0) }),
  },
  withdraw: {
    method: 'DELETE',
    path: '/publications/:id',
    summary: 'Withdraws a publication. Work that was done stays on record',
    params: idParams,
  },
  share: {
    ...onPublication,
    method: 'PUT',
    path: '/publications/:id/shares/:userId',
    summary: 'Lets someone who may publish to its audience see and change it, or ends that',
    params: idParams.extend({ userId: idSchema }),
    body: z.object({ shared: z.boolean() }),
  },
  handOver: {
    method: 'POST',
    path: '/publications/:id/hand-over',
    summary: 'Makes someone who may publish to its audience the author. It stays shared with the former one',
    params: idParams,
    body: z.object({ userId: idSchema }),
  },
});
