import * as z from 'zod';
import { idSchema, instantSchema, textSchema } from '../common';
import { personRefSchema } from '../directory';
import { attachmentSchema } from '../files';

export const MAX_CHECKLIST_ITEMS = 100;
export const MAX_STEP_LENGTH = 300;
export const MAX_UNIT_LENGTH = 20;
export const MAX_TEXT_ANSWER_LENGTH = 500;
const MAX_READING = 1e12;

export const stepKindSchema = z.enum(['tick', 'number', 'text', 'photo']);
export type StepKind = z.output<typeof stepKindSchema>;

export const readingSchema = z.number().min(-MAX_READING, 'This is too small').max(MAX_READING, 'This is too large');

/** What a step asks for. `unit`, `min` and `max` belong to a number. */
export const stepDefinitionSchema = z.object({
  text: z.string(),
  kind: stepKindSchema,
  required: z.boolean(),
  unit: z.string().nullable(),
  min: z.number().nullable(),
  max: z.number().nullable(),
});
export type StepDefinition = z.output<typeof stepDefinitionSchema>;

/** A step with its answer. `done` says that it has one, whatever its kind. */
export const checklistItemSchema = stepDefinitionSchema.extend({
  id: idSchema,
  done: z.boolean(),
  value: z.union([z.number(), z.string()]).nullable(),
  outOfRange: z.boolean(),
  attachments: z.array(attachmentSchema),
  /** Null for a tick that was made before release 0.2.0. */
  answeredBy: personRefSchema.nullable(),
  answeredAt: instantSchema.nullable(),
  /** The wording that was answered, if the step now reads differently. */
  answeredText: z.string().nullable(),
});
export type ChecklistItem = z.output<typeof checklistItemSchema>;

/** In an edit, a setting that is left out stays as it is. */
export const stepsSchema = z
  .array(
    z
      .object({
        id: idSchema.optional(),
        text: textSchema(1, MAX_STEP_LENGTH),
        kind: stepKindSchema.optional(),
        required: z.boolean().optional(),
        unit: textSchema(0, MAX_UNIT_LENGTH).nullish(),
        min: readingSchema.nullish(),
        max: readingSchema.nullish(),
      })
      .refine(({ min, max }) => (min ?? -Infinity) <= (max ?? Infinity), {
        message: 'The highest value is below the lowest',
        path: ['max'],
      }),
  )
  .max(MAX_CHECKLIST_ITEMS, `Use at most ${MAX_CHECKLIST_ITEMS} steps`);

export type Step = { id: string; text: string } & Partial<StepDefinition>;

/** A step with every setting filled in, and nothing else. */
export function definitionOf({ text, kind = 'tick', required = false, ...step }: Omit<Step, 'id'>): StepDefinition {
  const { unit = null, min = null, max = null } = kind === 'number' ? step : {};
  return { text, kind, required, unit: unit || null, min, max };
}

export const unanswered = (step: Step): ChecklistItem => ({
  id: step.id,
  ...definitionOf(step),
  done: false,
  value: null,
  outOfRange: false,
  attachments: [],
  answeredBy: null,
  answeredAt: null,
  answeredText: null,
});

export const isOutOfRange = ({ min, max }: Pick<Step, 'min' | 'max'>, value: number) =>
  value < (min ?? -Infinity) || value > (max ?? Infinity);

/** The required steps that keep a task from being finished. */
export const missingSteps = ({ checklist }: { checklist: ChecklistItem[] }) =>
  checklist.filter((step) => step.required && !step.done);

/**
 * Applies the difference between `base` and `mine` to `theirs`. Where both sides changed a step differently, mine is
 * taken and `clashes` is set.
 */
export function mergeSteps(base: Step[], mine: Step[], theirs: Step[]) {
  const definitionsOf = (steps: Step[]) => new Map(steps.map((step) => [step.id, JSON.stringify(definitionOf(step))]));
  const [was, my, their] = [definitionsOf(base), definitionsOf(mine), definitionsOf(theirs)];
  const orderOf = (steps: Step[]) => steps.flatMap(({ id }) => (was.has(id) && my.has(id) ? id : [])).join();
  const [leading, following] = orderOf(base) === orderOf(mine) ? [theirs, mine] : [mine, theirs];
  const ids = leading.map(({ id }) => id);
  following.forEach(({ id }, at) => {
    if (!ids.includes(id)) ids.splice(at === 0 ? 0 : ids.indexOf(following[at - 1]!.id) + 1, 0, id);
  });

  const changedByMe = (id: string) => my.get(id) !== was.get(id);
  return {
    steps: ids.flatMap((id) => {
      const definition = (changedByMe(id) ? my : their).get(id);
      return definition === undefined ? [] : { id, ...(JSON.parse(definition) as StepDefinition) };
    }),
    clashes: ids.some((id) => changedByMe(id) && their.get(id) !== was.get(id) && their.get(id) !== my.get(id)),
  };
}
