import * as z from 'zod';
import { calendarDateSchema, idParams, idSchema, instantSchema, pageOf, pageQuery, textSchema } from '../common';
import { personRefSchema } from '../directory';
import { attachmentSchema } from '../files';
import { defineRoutes } from '../route';
import { publicationTotalsSchema } from './publications';
import { workSchema } from './records';
import { dueDateSchema } from './repeats';
import { checklistItemSchema } from './steps';

export const MAX_GRID_DAYS = 31;

/** As a `regionId` or a `groupId`: those who have none. */
export const NO_PLACE = 'none';

const count = z.number();
const placeId = z.union([idSchema, z.literal(NO_PLACE)]);

const rollUpFilterSchema = z.object({
  /** The occurrence of a repeat, if not the current one. */
  day: dueDateSchema.optional(),
  regionId: placeId.optional(),
  groupId: placeId.optional(),
  /** Keeps what this figure of the totals counts. A region or site stays if the figure is above zero there. */
  show: publicationTotalsSchema.keyof().default('total'),
  /** Part of the name of a site or region or, in the list of people, of a person. */
  q: textSchema(0, 120).optional(),
});
export type RollUpFilter = z.output<typeof rollUpFilterSchema>;

/** How many occurrences, up to the one shown, the grid has. */
const days = z.coerce.number<number>().int().min(0).max(MAX_GRID_DAYS).default(0);

export const rollUpStateSchema = z.enum(['toDo', 'overdue', 'done', 'late', 'couldNot', 'missed']);
export type RollUpState = z.output<typeof rollUpStateSchema>;

/** What one site, or one person, has done. */
const rollUpWorkSchema = workSchema.extend({
  state: rollUpStateSchema,
  /** Who finished it, or else who has it. */
  by: personRefSchema.nullable(),
  outOfRange: z.boolean(),
  /** The steps as this site or person has them, with their answers. */
  checklist: z.array(checklistItemSchema),
});
export type RollUpWork = z.output<typeof rollUpWorkSchema>;

const regionRowSchema = z.object({
  /** `NO_PLACE` and a null name stand for sites with no region, people with no site, and groups. */
  id: placeId,
  name: z.string().nullable(),
  totals: publicationTotalsSchema,
  /** Over the `days` asked for: how much was done on time, of all that is finished or past its time. */
  history: z.object({ onTime: count, total: count }),
});
export type RegionRollUp = z.output<typeof regionRowSchema>;

const groupRowSchema = z.object({
  /** The row of people with no site has `NO_PLACE` here, and no `groupId` or `taskId`. */
  id: placeId,
  groupId: idSchema.nullable(),
  name: z.string(),
  regionId: idSchema.nullable(),
  region: z.string().nullable(),
  taskId: idSchema.nullable(),
  done: count,
  total: count,
  totals: publicationTotalsSchema,
  dueAt: instantSchema.nullable(),
  timeZone: z.string(),
  commentCount: count,
  /** Null where each person does it. */
  work: rollUpWorkSchema.nullable(),
  /** Oldest first, and without the days on which it was not asked. Where each person does it, the worst state. */
  days: z.array(
    z.object({
      day: calendarDateSchema,
      taskId: idSchema.nullable(),
      state: rollUpStateSchema,
      done: count,
      total: count,
    }),
  ),
});
export type GroupRollUp = z.output<typeof groupRowSchema>;

const personRowSchema = z.object({
  id: idSchema,
  person: personRefSchema,
  /** Their job title, which tells namesakes apart. */
  title: z.string(),
  /** They finished it and have since left, or moved to another site. */
  hasLeft: z.boolean(),
  groupId: idSchema.nullable(),
  groupName: z.string().nullable(),
  region: z.string().nullable(),
  taskId: idSchema,
  dueAt: instantSchema.nullable(),
  timeZone: z.string(),
  work: rollUpWorkSchema,
});
export type PersonRollUp = z.output<typeof personRowSchema>;

/** One answer to a photo step. */
const photoRowSchema = z.object({
  id: z.string(),
  taskId: idSchema,
  /** Whose part it is, where each person does it. */
  userId: idSchema.nullable(),
  groupName: z.string().nullable(),
  stepId: idSchema,
  stepText: z.string(),
  attachments: z.array(attachmentSchema),
  answeredBy: personRefSchema.nullable(),
  answeredAt: instantSchema.nullable(),
  timeZone: z.string(),
});
export type RollUpPhotos = z.output<typeof photoRowSchema>;

const reading = { method: 'GET', params: idParams } as const;
const remindFilter = rollUpFilterSchema.pick({ day: true, regionId: true, groupId: true });

/** Each list has trouble first, and holds only what the caller may see. */
export const rollUpRoutes = defineRoutes({
  regions: {
    ...reading,
    path: '/publications/:id/regions',
    summary: "A publication's totals by region, and the days of its grid",
    query: rollUpFilterSchema.extend({ days }),
    response: z.object({ items: z.array(regionRowSchema), days: z.array(calendarDateSchema) }),
  },
  groups: {
    ...reading,
    path: '/publications/:id/groups',
    summary: 'A row for each site or group, with its answers and its earlier days',
    query: rollUpFilterSchema.extend({ days, ...pageQuery.shape }),
    response: pageOf(groupRowSchema),
  },
  people: {
    ...reading,
    path: '/publications/:id/people',
    summary: 'A row for each person, with their answers, where each person does it',
    query: rollUpFilterSchema.extend(pageQuery.shape),
    response: pageOf(personRowSchema),
  },
  photos: {
    ...reading,
    path: '/publications/:id/photos',
    summary: 'The photos that were given as answers, newest first',
    query: rollUpFilterSchema.extend({ stepId: idSchema.optional(), ...pageQuery.shape }),
    response: pageOf(photoRowSchema),
  },
  exportCsv: {
    ...reading,
    path: '/publications/:id/export.csv',
    summary: 'A row for each site or person, with region, local times and every answer',
    query: rollUpFilterSchema.extend({ days }),
  },
  nextReminder: {
    ...reading,
    path: '/publications/:id/remind',
    summary: 'How many sites or people a reminder would reach now and, if all had one within the hour, when it can',
    query: remindFilter,
    response: z.object({ count, at: instantSchema.nullable() }),
  },
  remind: {
    method: 'POST',
    path: '/publications/:id/remind',
    summary: 'Reminds the sites or people who have not done it, each at most once an hour; 429 if all have had one',
    params: idParams,
    query: remindFilter,
    response: z.object({ reminded: count }),
  },
});
