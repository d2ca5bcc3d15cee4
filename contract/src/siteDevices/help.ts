import * as z from 'zod';
import { badgeSchema } from '../accounts';
import { idParams, idSchema, instantSchema, pageOf, pageQuery, textSchema } from '../common';
import { personRefSchema } from '../directory';
import { defineRoutes } from '../route';

const helpedPersonSchema = personRefSchema.extend({
  username: z.string().nullable(),
  siteName: z.string().nullable(),
  isLocked: z.boolean(),
  hasPin: z.boolean(),
  /** When they pressed "Forgot password" or "Forgot your PIN?". */
  askedAt: instantSchema.nullable(),
});
export type HelpedPerson = z.output<typeof helpedPersonSchema>;

const onPerson = { method: 'POST', params: idParams.extend({ userId: idSchema }) } as const;

export const siteHelpRoutes = defineRoutes({
  list: {
    method: 'GET',
    path: '/sites/:id/people',
    summary: "The people whom the site's leads may help to sign in, if the policy allows it",
    params: idParams,
    query: pageQuery.extend({ q: textSchema(0, 100).default('') }),
    response: pageOf(helpedPersonSchema).extend({ siteName: z.string() }),
  },
  unlock: { ...onPerson, path: '/sites/:id/people/:userId/unlock', summary: 'Forgets their wrong PINs and passwords' },
  issueSlip: {
    ...onPerson,
    path: '/sites/:id/people/:userId/credentials',
    summary: 'Issues a temporary password, and erases their PIN and badge',
    response: z.object({ temporaryPassword: z.string() }),
  },
  issueBadge: {
    ...onPerson,
    path: '/sites/:id/people/:userId/badge',
    summary: 'Issues a badge, which replaces any earlier one',
    response: badgeSchema,
  },
});
