import { readSharing, sortKeyOf, type FormDesign, type formRoutes, type RouteRequest } from '@muster/contract';
import { recordAudit } from '../../audit';
import { accessPerson, loadPersonRefs, requireActivePeople } from '../../directory';
import { notify } from '../../notifications';
import { conflict, flag, forbidden, invalid, isRetry, mergeEdit, newId, type Tx, type UserActor } from '../../platform';
import { accessForm, approverIdsOf, audiencesIn } from '../access';
import { designOf } from '../presenters';
import type { FormRow, LoadedForm } from '../tables';

type Identity = Pick<FormRow, 'id' | 'ownerId' | 'version' | 'active'>;

async function writeAudiences(tx: Tx, { id: formId, ownerId, active, sharedWith, sortTitle }: FormRow) {
  const audiences = audiencesIn([ownerId, ...(active ? JSON.parse(sharedWith) : [])]);
  await tx.db.deleteFrom('formAudiences').where('formId', '=', formId).execute();
  await tx.db
    .insertInto('formAudiences')
    .values(audiences.map((audience) => ({ audience, sortTitle, formId })))
    .execute();
}

async function writeVersion(tx: Tx, identity: Identity, design: FormDesign): Promise<LoadedForm> {
  const { userIds } = readSharing(design.sharedWith);
  if (!userIds.every(await loadPersonRefs(tx, userIds)))
    throw invalid('One of these people is not in the directory.', 'sharedWith');

  const { id: formId, version } = identity;
  const sortTitle = sortKeyOf(design.title);
  const form: FormRow = { ...identity, sortTitle, sharedWith: JSON.stringify(design.sharedWith) };
  const content = { title: design.title, fields: JSON.stringify(design.fields), steps: JSON.stringify(design.steps) };
  if (version === 1) await tx.db.insertInto('forms').values(form).execute();
  else await tx.db.updateTable('forms').set(form).where('id', '=', formId).execute();
  await tx.db
    .insertInto('formVersions')
    .values({ formId, version, ...content })
    .execute();
  await writeAudiences(tx, form);
  return { ...form, ...content };
}

export async function createForm(tx: Tx, actor: UserActor, { id = newId(), ...design }: FormDesign & { id?: string }) {
  const existing = await tx.db.selectFrom('forms').select('ownerId').where('id', '=', id).executeTakeFirst();
  if (isRetry(actor, existing?.ownerId)) return accessForm(tx, actor, id);
  await requireActivePeople(tx, design.steps, 'steps', actor);
  return writeVersion(tx, { id, ownerId: actor.id, version: 1, active: flag(design.active ?? true) }, design);
}

export async function updateForm(
  tx: Tx,
  actor: UserActor,
  id: string,
  edit: RouteRequest<typeof formRoutes.update>['body'],
) {
  await tx.lock(`form:${id}`);
  const form = await accessForm(tx, actor, id);
  const { ownerId, version, active } = form;
  if (ownerId !== actor.id) throw forbidden('Only the owner of a form can edit it.');
  const design = mergeEdit(designOf(form), edit);
  const identity = { id, ownerId, version: version + 1, active: flag(design.active ?? active === 1) };
  const newApproverIds = design.steps.filter((userId) => !approverIdsOf(form).includes(userId));
  await requireActivePeople(tx, newApproverIds, 'steps', actor);
  // A closed form may keep an approver who has left.
  if (identity.active) await requireActivePeople(tx, design.steps, 'steps');
  return writeVersion(tx, identity, design);
}

/** Makes no new version, since the design stays as it is. */
export async function transferForms(tx: Tx, actor: UserActor, leaverId: string, successorId: string): Promise<number> {
  const leaver = await accessPerson(tx, leaverId);
  if (leaver.status !== 'disabled') throw conflict("Only a disabled person's forms can be transferred.");
  await requireActivePeople(tx, [successorId], 'successorId');
  const forms = await tx.db
    .updateTable('forms')
    .set({ ownerId: successorId })
    .where('ownerId', '=', leaverId)
    .returningAll()
    .execute();
  if (forms.length === 0) return 0;
  for (const form of forms) await writeAudiences(tx, form);
  const details = { successorId, count: forms.length };
  await recordAudit(tx, { action: 'forms.transferred', actor, subjectId: leaverId, details });
  await notify(tx, [successorId], {
    kind: 'approval',
    actor,
    targetType: 'person',
    targetId: leaverId,
    title: `${actor.name} transferred ${forms.length === 1 ? 'a form' : `${forms.length} forms`} to you`,
    body: `From ${leaver.name}`,
    link: '/forms',
  });
  return forms.length;
}
