import * as z from 'zod';
import { accountSchema, ADMINS_AND_HELPDESK } from '../accounts';
import { baseSchema, emailSchema, idParams, idSchema, instantSchema, pageOf, pageQuery, textSchema } from '../common';
import {
  ADMINS_ONLY,
  bulkOutcomeSchema,
  employeeIdSchema,
  importCountsSchema,
  MAX_REVIEWS,
  personSchema,
  profileFields,
  ROLES,
} from '../directory';
import { defineRoutes } from '../route';

export const MAX_PEOPLE_PER_CHANGE = 500;
export const MAX_PEOPLE_SELECTED = 50_000;

const peopleFilterSchema = z.object({
  /** The start of a name, an address or a username, or an employee ID. */
  q: textSchema(0, 254).default(''),
  department: profileFields.shape.department,
  siteId: idSchema.optional(),
  kind: z.enum(['staff', 'external']).optional(),
  status: personSchema.shape.status.optional(),
  role: z.enum(ROLES).optional(),
  signInMethod: accountSchema.shape.signInMethod.optional(),
  /** Where the person stands with signing in. */
  standing: z
    .enum(['neverSignedIn', 'resetRequested', 'sponsorLeft', 'none', 'invited', 'locked', 'expiring', 'expired'])
    .optional(),
});
export type PeopleFilter = z.output<typeof peopleFilterSchema>;

/** Each count of the overview, and the people whom it counts. */
export const OVERVIEW_FILTERS = {
  active: { status: 'active' },
  external: { status: 'active', kind: 'external' },
  neverSignedIn: { standing: 'neverSignedIn' },
  disabled: { status: 'disabled' },
  resetRequested: { standing: 'resetRequested' },
  locked: { standing: 'locked' },
  sponsorLeft: { standing: 'sponsorLeft' },
  invited: { standing: 'invited' },
  expiring: { standing: 'expiring' },
} as const satisfies Record<string, Partial<PeopleFilter>>;
export type OverviewCount = keyof typeof OVERVIEW_FILTERS;

const peopleChangeSchema = z.discriminatedUnion('action', [
  z.object({ action: z.enum(['enable', 'disable']) }),
  z.object({ action: z.literal('move'), department: profileFields.shape.department.unwrap() }),
  z.object({ action: z.enum(['grant', 'revoke']), role: z.enum(ROLES) }),
]);
export type PeopleChange = z.output<typeof peopleChangeSchema>;

const reviewDecisionSchema = z.object({
  decision: z.enum(['samePerson', 'newPerson']),
  /** The account's address when the review was shown. */
  email: emailSchema.nullable(),
  /** What the list says. The same person gets these, so that the line matches from then on. */
  employeeId: employeeIdSchema.nullish(),
  name: profileFields.shape.name.optional(),
  hasLeft: z.boolean().default(false),
});
export type ReviewDecision = z.output<typeof reviewDecisionSchema>;

export const consoleRoutes = defineRoutes({
  people: {
    method: 'GET',
    path: '/admin/users',
    summary: 'People by name, disabled ones included',
    access: ADMINS_AND_HELPDESK,
    query: pageQuery.extend(peopleFilterSchema.shape),
    response: pageOf(accountSchema),
  },
  countPeople: {
    method: 'GET',
    path: '/admin/users/count',
    summary: 'How many people match a filter',
    access: ADMINS_AND_HELPDESK,
    query: peopleFilterSchema,
    response: z.object({ total: z.number() }),
  },
  peopleIds: {
    method: 'GET',
    path: '/admin/users/ids',
    summary: 'The ids of everyone who matches a filter, for a bulk action',
    access: ADMINS_ONLY,
    query: peopleFilterSchema,
    response: z.object({ ids: z.array(idSchema) }),
  },
  exportPeople: {
    method: 'GET',
    path: '/admin/users/export.csv',
    summary: 'Everyone who matches a filter, as a file that can be imported again',
    access: ADMINS_ONLY,
    query: peopleFilterSchema,
  },
  changePeople: {
    method: 'POST',
    path: '/admin/users/changes',
    summary: 'Makes one change to many people. It never disables or demotes the caller, and can safely be repeated',
    access: ADMINS_ONLY,
    body: z.object({ userIds: z.array(idSchema).min(1).max(MAX_PEOPLE_PER_CHANGE), change: peopleChangeSchema }),
    response: bulkOutcomeSchema,
  },
  reviewAddress: {
    method: 'POST',
    path: '/admin/users/:id/address-review',
    summary: "Says whether the person on a list who has this account's address is its owner, or someone new",
    access: ADMINS_ONLY,
    params: idParams,
    body: reviewDecisionSchema,
  },
  settleReviews: {
    method: 'POST',
    path: '/admin/address-reviews',
    summary: 'Settles many such reviews, and can safely be repeated',
    access: ADMINS_ONLY,
    body: z.object({
      reviews: z
        .array(reviewDecisionSchema.extend({ userId: idSchema }))
        .min(1)
        .max(MAX_REVIEWS),
    }),
    response: bulkOutcomeSchema,
  },
  overview: {
    method: 'GET',
    path: '/admin/overview',
    summary: 'How many people there are, and what waits for an admin',
    access: ADMINS_ONLY,
    response: z.object({
      counts: z.record(z.enum(Object.keys(OVERVIEW_FILTERS) as OverviewCount[]), z.number()),
      lastImport: importCountsSchema.extend({ at: instantSchema, isComplete: z.boolean() }).nullable(),
    }),
  },
  renameOrganisation: {
    method: 'PUT',
    path: '/admin/organisation',
    summary: 'Sets the name shown on the sign-in screen and in mail',
    access: ADMINS_ONLY,
    body: z.object({ name: textSchema(1, 80), base: baseSchema }),
  },
});
