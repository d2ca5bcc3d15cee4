import * as z from 'zod';
import { calendarDateSchema, textSchema } from '../common';
import { fileIdsSchema } from '../files';

export const MAX_FORM_FIELDS = 50;
export const MAX_CHOICE_OPTIONS = 50;
const MAX_TEXT_ANSWER = 4000;

export const FIELD_TYPES = ['text', 'number', 'date', 'dateRange', 'choice', 'attachment'] as const;
export type FieldType = (typeof FIELD_TYPES)[number];

export const hasNoRepeats = (values: string[]) => new Set(values).size === values.length;

/** What a choice field or a survey offers. */
export const optionListSchema = (min: number, max: number) =>
  z
    .array(textSchema(1, 100))
    .min(min, `Give at least ${min} ${min === 1 ? 'option' : 'options'}`)
    .max(max, `Give at most ${max} options`)
    .refine(hasNoRepeats, 'Two options are the same');

const fieldDefSchema = z
  .object({
    key: z
      .string()
      .regex(/^[\w-]{1,64}$/, 'Use up to 64 letters, digits, hyphens and underscores')
      .refine((key) => !(key in Object.prototype), 'This key is reserved'),
    label: textSchema(1, 120),
    type: z.enum(FIELD_TYPES),
    required: z.boolean().default(false),
    options: optionListSchema(1, MAX_CHOICE_OPTIONS).optional(),
  })
  .refine(({ type, options }) => (type === 'choice') === (options !== undefined), {
    path: ['options'],
    message: 'A choice field needs options, and no other field takes them',
  });
export type FieldDef = z.output<typeof fieldDefSchema>;

export const fieldListSchema = z
  .array(fieldDefSchema)
  .min(1, 'Add at least one field')
  .max(MAX_FORM_FIELDS, `Use at most ${MAX_FORM_FIELDS} fields`)
  .refine((fields) => hasNoRepeats(fields.map(({ key }) => key)), 'Two fields have the same key');

const dateRangeSchema = z.object({ start: calendarDateSchema, end: calendarDateSchema }, 'Enter both dates');
const partialRangeSchema = dateRangeSchema.partial();
export type DateRange = z.output<typeof partialRangeSchema>;

export const storedAnswersSchema = z.record(
  z.string(),
  z.union([z.string(), z.number(), partialRangeSchema, z.array(z.string())]),
);
export type Answers = z.output<typeof storedAnswersSchema>;

function answerSchema({ type, options = [] }: FieldDef, isDraft: boolean): z.ZodType<Answers[string]> {
  switch (type) {
    case 'text':
      return textSchema(1, MAX_TEXT_ANSWER);
    case 'number':
      return z.number('Enter a number, without thousands separators');
    case 'date':
      return calendarDateSchema;
    case 'dateRange':
      return isDraft
        ? partialRangeSchema
        : dateRangeSchema.refine(({ start, end }) => end >= start, {
            path: ['end'],
            message: 'The end cannot be before the start',
          });
    case 'choice':
      return z.enum(options, 'Choose one of the options');
    case 'attachment':
      return fileIdsSchema;
  }
}

const isBlank = (value: unknown) =>
  typeof value === 'string' ? value.trim() === '' : typeof value === 'object' && Object.keys(value ?? {}).length === 0;

const givenSchema = z.custom((value) => value !== undefined, 'Required');

/** The rules for one form's answers, which its screen and the server both apply. A draft may be unfinished. */
export function answersSchema(fields: FieldDef[], { isDraft = false } = {}): z.ZodType<Answers> {
  const shape = fields.map((field) => {
    const answer = answerSchema(field, isDraft);
    return [field.key, field.required && !isDraft ? givenSchema.pipe(answer) : answer.optional()];
  });
  const withoutBlanks = (answers: object) =>
    Object.fromEntries(Object.entries(answers).filter(([, value]) => !isBlank(value)));
  return z.preprocess(withoutBlanks, z.strictObject(Object.fromEntries(shape))) as z.ZodType<Answers>;
}
