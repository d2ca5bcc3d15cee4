import { notFound, type UserActor, type Scope } from '../platform';
import type { FileRow } from './tables';

/** A loose file belongs to its uploader. An attached one is as visible as the record that holds it. */
export async function accessFile(scope: Scope, actor: UserActor, id: string): Promise<FileRow> {
  const file = await scope.db.selectFrom('files').selectAll().where('id', '=', id).executeTakeFirst();
  if (!file) throw notFound('file');
  const { holderType, holderId } = file;
  const maySeeHolder = holderType && scope.features.map((feature) => feature.fileHolders?.[holderType]).find(Boolean);
  const visible = maySeeHolder && holderId ? await maySeeHolder(scope, actor, holderId) : file.uploaderId === actor.id;
  if (!visible) throw notFound('file');
  return file;
}
