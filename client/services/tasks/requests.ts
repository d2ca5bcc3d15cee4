import { taskRoutes, type Attachment, type Route, type RouteInput } from '@muster/contract';
import { uploadedIdOf } from '@/services/files/heldFiles';
import type { TaskChange } from './taskChange';

const idsOf = (files?: Attachment[]) => files?.map((file) => uploadedIdOf(file) ?? file.fileId);
const call = <R extends Route>(route: R, input: RouteInput<R>) => ({
  route: route as Route,
  input: input as RouteInput<Route>,
});

/** The files that must be on the server before a change is sent. */
export const filesOf = (change: TaskChange): Attachment[] =>
  change.type === 'tick' ? (change.addPhotos ?? []) : change.type === 'comment' ? (change.attachments ?? []) : [];

/** The request that makes a change. Entries of release 0.1.0 lack the newer fields, which are all optional. */
export function requestFor(change: TaskChange) {
  const params = { id: change.taskId };
  const origin = { ...change.origin, sentAt: new Date().toISOString() };
  switch (change.type) {
    case 'create': {
      const { fields, attachments, messageId } = change;
      return call(taskRoutes.create, {
        body: { ...fields, ...params, fileIds: idsOf(attachments), messageId, origin },
      });
    }
    case 'edit': {
      const { fields, baseVersion, baseChecklist, scope } = change;
      return call(taskRoutes.update, { params, body: { ...fields, baseVersion, baseChecklist, scope, origin } });
    }
    case 'status': {
      const { status, scope, reason, undoes, baseVersion } = change;
      return call(taskRoutes.setStatus, { params, body: { status, scope, reason, undoes, baseVersion, origin } });
    }
    case 'tick': {
      const { itemId, done, value, seenText, despiteChange } = change;
      const photos = { addFileIds: idsOf(change.addPhotos), removeFileIds: idsOf(change.removePhotos) };
      return call(taskRoutes.tick, {
        params: { ...params, itemId },
        body: { done, value, ...photos, seenText, despiteChange, origin },
      });
    }
    case 'comment': {
      const { body, mentioned, attachments } = change;
      const mentions = mentioned.map(({ id }) => id);
      return call(taskRoutes.comment, {
        params,
        body: { id: origin.changeId, body, mentions, fileIds: idsOf(attachments), origin },
      });
    }
    case 'restore':
      return call(taskRoutes.restore, { params });
    case 'delete':
      return call(taskRoutes.remove, { params, query: { scope: change.scope } });
  }
}
