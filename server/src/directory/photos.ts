import { recordAudit } from '../audit';
import { attachFiles, detachFiles, storeSquarePhoto } from '../files';
import { forbidden, type UserActor, type Context } from '../platform';
import { accessPerson } from './access';
import { updatePerson } from './actions';

export const PHOTO_HOLDER = 'photo';

/** Sets a person's photo from one of the actor's uploads, or removes it. */
export async function setPhoto(ctx: Context, actor: UserActor, userId: string, uploadId: string | null) {
  await accessPerson(ctx, userId);
  if (userId !== actor.id && !actor.roles.includes('directoryAdmin'))
    throw forbidden('You can change only your own photo.');
  const photoFileId = uploadId && (await storeSquarePhoto(ctx, actor, uploadId));
  return ctx.write(async (tx) => {
    const before = await accessPerson(tx, userId);
    const holder = { type: PHOTO_HOLDER, id: userId };
    await detachFiles(tx, holder);
    if (photoFileId) await attachFiles(tx, actor, holder, [photoFileId]);
    if (userId !== actor.id) {
      const details = { photo: photoFileId ? 'set' : 'removed' };
      await recordAudit(tx, { action: 'account.changed', actor, subjectId: userId, details });
    }
    return updatePerson(tx, before, { photoFileId });
  });
}
