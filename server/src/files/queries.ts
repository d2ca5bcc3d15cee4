import type { Attachment } from '@muster/contract';
import { groupBy, inBatches, type Scope } from '../platform';
import type { FileRow } from './tables';

export const fileUrl = (fileId: string) => `/files/${fileId}`;

export const presentAttachment = ({ id, name, mime, size }: FileRow): Attachment => ({
  fileId: id,
  name,
  mime,
  size,
  url: fileUrl(id),
});

/** The attachments of each of these records, in upload order. A record without any has no entry. */
export async function attachmentsOf({ db }: Scope, holderType: string, holderIds: string[]) {
  const rows = await inBatches(holderIds, (ids) =>
    db
      .selectFrom('files')
      .selectAll()
      .where('holderId', 'in', ids)
      .where('holderType', '=', holderType)
      .orderBy('id')
      .execute(),
  );
  const byHolder = groupBy(rows, ({ holderId }) => holderId!);
  return new Map([...byHolder].map(([holderId, files]) => [holderId, files.map(presentAttachment)]));
}
