import * as z from 'zod';
import { baseSchema, idParams, idSchema, instantSchema, pageOf, pageQuery, textSchema } from '../common';
import { ADMINS_ONLY, personRefSchema } from '../directory';
import { attachmentSchema } from '../files';
import { fieldListSchema, hasNoRepeats, storedAnswersSchema } from './fields';
import { defineRoutes } from '../route';

export * from './fields';
export * from './starters';

export const MAX_APPROVERS = 10;
const MAX_FORM_SHARES = 500;
export const SHARED_WITH_ALL = 'all';

/** Splits `sharedWith`, which mixes people's ids, department names and "all". */
export function readSharing(sharedWith: string[]) {
  const isId = (entry: string) => z.regexes.guid.test(entry);
  return {
    everyone: sharedWith.includes(SHARED_WITH_ALL),
    userIds: sharedWith.filter(isId).map((id) => id.toLowerCase()),
    departments: sharedWith.filter((entry) => entry !== SHARED_WITH_ALL && !isId(entry)),
  };
}

const designSchema = z.object({
  title: textSchema(1, 120),
  fields: fieldListSchema,
  steps: z
    .array(idSchema)
    .min(1, 'Add at least one approver')
    .max(MAX_APPROVERS, `Use at most ${MAX_APPROVERS} approvers`)
    .refine(hasNoRepeats, 'Name each approver once'),
  sharedWith: z
    .array(textSchema(1, 120))
    .max(MAX_FORM_SHARES, `Share with at most ${MAX_FORM_SHARES} people and departments`)
    .default([]),
  active: z.boolean().optional(),
});
export type FormDesign = z.output<typeof designSchema>;

const listedFormSchema = z.object({
  id: idSchema,
  ownerId: idSchema,
  owner: personRefSchema,
  title: z.string(),
  fields: fieldListSchema,
  steps: z.array(idSchema),
  sharedWith: z.array(z.string()),
  version: z.number(),
  active: z.boolean(),
  can: z.object({ edit: z.boolean() }),
});
export type ListedForm = z.output<typeof listedFormSchema>;

const formTemplateSchema = listedFormSchema.extend({
  approvers: z.array(personRefSchema),
  sharedPeople: z.array(personRefSchema),
});
export type FormTemplate = z.output<typeof formTemplateSchema>;

const decisionSchema = z.enum(['approved', 'rejected']);
const approvalEventSchema = z.object({
  approverId: idSchema,
  decision: decisionSchema,
  comment: z.string().nullable(),
  at: instantSchema,
});
export type ApprovalEvent = z.output<typeof approvalEventSchema>;

/** How many decimals each number was typed with, by its field's key, so that 86.50 is shown as 86.50. */
const decimalsSchema = z.record(z.string(), z.int().min(0).max(15));

const listedSubmissionSchema = z.object({
  id: idSchema,
  templateId: idSchema,
  templateVersion: z.number(),
  title: z.string(),
  submitterId: idSchema,
  submitter: personRefSchema,
  answers: storedAnswersSchema,
  decimals: decimalsSchema,
  state: z.enum(['draft', 'pending', 'approved', 'rejected', 'withdrawn']),
  /** An index into the approvers. It is past the last one once all have approved. */
  currentStep: z.number(),
  waitingFor: personRefSchema.extend({ isDisabled: z.boolean() }).nullable(),
  history: z.array(approvalEventSchema),
  submittedAt: instantSchema.nullable(),
  updatedAt: instantSchema,
  can: z.object({ decide: z.boolean(), withdraw: z.boolean() }),
});
export type ListedSubmission = z.output<typeof listedSubmissionSchema>;

const submissionSchema = listedSubmissionSchema.extend({
  fields: fieldListSchema,
  approvers: z.array(personRefSchema),
  attachments: z.array(attachmentSchema),
});
export type Submission = z.output<typeof submissionSchema>;

declare module '../events' {
  interface ServerEvents {
    /** Something about this submission changed: fetch it again. */
    'submission:update': { id: string };
  }
}

export const formRoutes = defineRoutes({
  list: {
    method: 'GET',
    path: '/forms',
    summary: 'Forms that the caller designed or may fill in, by title',
    query: pageQuery,
    response: pageOf(listedFormSchema),
  },
  get: { method: 'GET', path: '/forms/:id', summary: 'One form', params: idParams, response: formTemplateSchema },
  create: {
    method: 'POST',
    path: '/forms',
    summary: 'Creates a form',
    body: designSchema.extend({ id: idSchema.optional() }),
    response: formTemplateSchema,
  },
  update: {
    method: 'PUT',
    path: '/forms/:id',
    summary: 'Makes a new version of a form, for its owner',
    params: idParams,
    body: designSchema.extend({ base: baseSchema }),
    response: formTemplateSchema,
  },
  ownedBy: {
    method: 'GET',
    path: '/admin/users/:id/forms',
    summary: 'How many forms a person owns',
    access: ADMINS_ONLY,
    params: idParams,
    response: z.object({ count: z.number() }),
  },
  transfer: {
    method: 'POST',
    path: '/admin/users/:id/form-transfer',
    summary: "Gives a disabled person's forms to a successor",
    access: ADMINS_ONLY,
    params: idParams,
    body: z.object({ successorId: idSchema }),
    response: z.object({ transferred: z.number() }),
  },
});

export const submissionRoutes = defineRoutes({
  list: {
    method: 'GET',
    path: '/submissions',
    summary: "The caller's own submissions, latest change first, or those that wait for the caller, longest wait first",
    query: pageQuery.extend({ filter: z.enum(['mine', 'toApprove']).default('mine') }),
    response: pageOf(listedSubmissionSchema),
  },
  approvalCount: {
    method: 'GET',
    path: '/submissions/to-approve/count',
    summary: 'How many submissions wait for the caller',
    response: z.object({ count: z.number() }),
  },
  get: {
    method: 'GET',
    path: '/submissions/:id',
    summary: 'One submission, for its submitter and its approvers',
    params: idParams,
    response: submissionSchema,
  },
  save: {
    method: 'POST',
    path: '/submissions',
    summary: "Submits a form or saves a draft. With a draft's id, it replaces that draft's answers",
    upsert: true,
    body: z.object({
      id: idSchema.optional(),
      templateId: idSchema,
      /** The version that was filled in. It must be the current one, except that a saved draft keeps its own. */
      templateVersion: z.int().optional(),
      answers: z.record(z.string(), z.unknown()),
      decimals: decimalsSchema.optional(),
      draft: z.boolean().optional(),
      /** A draft's answers by key. */
      base: baseSchema,
    }),
    response: submissionSchema,
  },
  copy: {
    method: 'POST',
    path: '/submissions/:id/copy',
    summary:
      "Makes a new draft on the form's current version, with those of a draft's answers and files that still fit",
    params: idParams,
    body: z.object({ id: idSchema.optional() }),
    response: submissionSchema,
  },
  discard: { method: 'DELETE', path: '/submissions/:id', summary: 'Deletes a draft', params: idParams },
  decide: {
    method: 'POST',
    path: '/submissions/:id/decision',
    summary: 'Approves or rejects, for the approver whose turn it is',
    params: idParams,
    body: z
      .object({ decision: decisionSchema, comment: textSchema(0, 2000).optional() })
      .refine(({ decision, comment }) => decision === 'approved' || !!comment, {
        path: ['comment'],
        message: 'Say why you are rejecting this',
      }),
    response: submissionSchema,
  },
  withdraw: {
    method: 'POST',
    path: '/submissions/:id/withdraw',
    summary: 'Withdraws a pending submission, for its submitter',
    params: idParams,
    response: submissionSchema,
  },
});
