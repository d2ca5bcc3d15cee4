import * as z from 'zod';
import { ADMINS_AND_HELPDESK } from '../accounts';
import { emailSchema, idParams, idSchema, textSchema } from '../common';
import { ADMINS_ONLY } from '../directory';
import { defineRoutes } from '../route';

/** All stored work of one kind that is in one state. */
const workSummarySchema = z.object({
  kind: z.string(),
  label: z.string(),
  /** `retrying` has failed and is tried again by itself. `failed` waits for an admin. */
  state: z.enum(['failed', 'retrying', 'waiting']),
  count: z.number(),
  /** Items done and in all, for work that goes through a list. */
  progress: z.object({ done: z.number(), total: z.number() }).nullable(),
  /** Why it failed, for the first 50. */
  causes: z.array(z.object({ message: z.string(), person: z.object({ id: idSchema, name: z.string() }).nullable() })),
  can: z.object({ retry: z.boolean(), dismiss: z.boolean() }),
});
export type WorkSummary = z.output<typeof workSummarySchema>;

const workActionSchema = z.object({ kind: textSchema(1, 100), action: z.enum(['retry', 'dismiss']) });
export type WorkAction = z.output<typeof workActionSchema>;

const workListSchema = z.object({ items: z.array(workSummarySchema), canMail: z.boolean() });

export const backgroundWorkRoutes = defineRoutes({
  list: {
    method: 'GET',
    path: '/admin/background-work',
    summary: 'Mail and other stored work that has failed or is waiting',
    access: ADMINS_ONLY,
    response: workListSchema,
  },
  act: {
    method: 'POST',
    path: '/admin/background-work',
    summary: 'Tries the failed work of one kind again now, or gives it up',
    access: ADMINS_ONLY,
    body: workActionSchema,
  },
  listForPerson: {
    method: 'GET',
    path: '/admin/users/:id/background-work',
    summary: 'The failed and waiting work for one person',
    access: ADMINS_AND_HELPDESK,
    params: idParams,
    response: workListSchema,
  },
  actForPerson: {
    method: 'POST',
    path: '/admin/users/:id/background-work',
    summary: "Tries one person's failed work of one kind again now, or gives it up",
    access: ADMINS_AND_HELPDESK,
    params: idParams,
    body: workActionSchema,
  },
  sendTestMail: {
    method: 'POST',
    path: '/admin/test-mail',
    summary: 'Sends a mail at once. `problem` is null if the relay accepted it',
    access: ADMINS_ONLY,
    body: z.object({ to: emailSchema }),
    response: z.object({ problem: z.string().nullable() }),
  },
});
