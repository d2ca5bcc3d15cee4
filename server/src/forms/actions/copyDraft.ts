import { answersSchema, type Answers, type FieldDef } from '@muster/contract';
import { attachmentsOf, copyFiles } from '../../files';
import { conflict, isRetry, newId, type Context, type UserActor } from '../../platform';
import { accessOpenForm, accessSubmission, findSubmission } from '../access';
import type { LoadedSubmission } from '../tables';
import { saveSubmission } from './submissions';

/** The draft's answers that these fields would take. */
function answersFitting(draft: LoadedSubmission, fields: FieldDef[]): Answers {
  const answeredIn: FieldDef[] = JSON.parse(draft.fields);
  const fits = ([key, answer]: [string, unknown]) => {
    const [field, earlier] = [fields, answeredIn].map((list) => list.find((it) => it.key === key));
    return (
      !!field &&
      field.type === earlier?.type &&
      answersSchema([field], { isDraft: true }).safeParse({ [key]: answer }).success
    );
  };
  return Object.fromEntries(Object.entries<Answers[string]>(JSON.parse(draft.answers)).filter(fits));
}

/** The first draft stays as it is, since it may hold answers that the form no longer asks for. */
export async function copyDraft(ctx: Context, actor: UserActor, draftId: string, id = newId()) {
  const draft = await accessSubmission(ctx, actor, draftId);
  if (draft.state !== 'draft') throw conflict('This has been submitted, so it cannot be copied.');
  const form = await accessOpenForm(ctx, actor, draft.templateId);

  const answers = answersFitting(draft, JSON.parse(form.fields));
  const files = (await attachmentsOf(ctx, 'submission', [draftId])).get(draftId) ?? [];
  for (const [key, answer] of Object.entries(answers))
    if (Array.isArray(answer))
      answers[key] = await copyFiles(
        ctx,
        actor,
        files.filter(({ fileId }) => answer.includes(fileId)),
      );

  const copy = {
    id,
    templateId: form.id,
    templateVersion: form.version,
    answers,
    decimals: JSON.parse(draft.decimals),
    draft: true,
  };
  return ctx.write(async (tx) => {
    await tx.lock(`submission:${id}`);
    const earlier = await findSubmission(tx, actor, id);
    return earlier && isRetry(actor, earlier.submitterId) ? earlier : saveSubmission(tx, actor, copy);
  });
}
