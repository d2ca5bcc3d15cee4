import { sortKeyOf, readSharing, type FormDesign } from '@muster/contract';
import { loadPersonRefs, requireActivePeople } from '../../directory';
import { flag, forbidden, invalid, isRetry, newId, type UserActor, type Tx } from '../../platform';
import { accessForm, audiencesIn } from '../access';
import type { FormRow, LoadedForm } from '../tables';

type Identity = Pick<FormRow, 'id' | 'ownerId' | 'version' | 'active'>;

async function writeVersion(tx: Tx, identity: Identity, design: FormDesign): Promise<LoadedForm> {
  await requireActivePeople(tx, design.steps, 'steps');
  const { userIds } = readSharing(design.sharedWith);
  if (!userIds.every(await loadPersonRefs(tx, userIds)))
    throw invalid('One of these people is not in the directory.', 'sharedWith');

  const { id: formId, ownerId, version, active } = identity;
  const sortTitle = sortKeyOf(design.title);
  const form: FormRow = { ...identity, sortTitle, sharedWith: JSON.stringify(design.sharedWith) };
  const content = { title: design.title, fields: JSON.stringify(design.fields), steps: JSON.stringify(design.steps) };
  const audiences = audiencesIn([ownerId, ...(active ? design.sharedWith : [])]);
  if (version === 1) {
    await tx.db.insertInto('forms').values(form).execute();
  } else {
    await tx.db.updateTable('forms').set(form).where('id', '=', formId).execute();
    await tx.db.deleteFrom('formAudiences').where('formId', '=', formId).execute();
  }
  await tx.db
    .insertInto('formVersions')
    .values({ formId, version, ...content })
    .execute();
  await tx.db
    .insertInto('formAudiences')
    .values(audiences.map((audience) => ({ audience, sortTitle, formId })))
    .execute();
  return { ...form, ...content };
}

export async function createForm(tx: Tx, actor: UserActor, { id = newId(), ...design }: FormDesign & { id?: string }) {
  const existing = await tx.db.selectFrom('forms').select('ownerId').where('id', '=', id).executeTakeFirst();
  if (isRetry(actor, existing?.ownerId)) return accessForm(tx, actor, id);
  return writeVersion(tx, { id, ownerId: actor.id, version: 1, active: flag(design.active ?? true) }, design);
}

export async function updateForm(tx: Tx, actor: UserActor, id: string, design: FormDesign) {
  await tx.lock(`form:${id}`);
  const { ownerId, version, active } = await accessForm(tx, actor, id);
  if (ownerId !== actor.id) throw forbidden('Only the person who designed a form can edit it.');
  return writeVersion(tx, { id, ownerId, version: version + 1, active: flag(design.active ?? active === 1) }, design);
}
