import { taskRoutes, type Route, type RouteRequest } from '@muster/contract';
import { onRoute, type Context, type Tx, type UserActor } from '../platform';
import { accessTask } from './access';
import { claimTask, excuseMember, handBack, releaseTask } from './actions/assigning';
import { addAttachments, removeAttachment } from './actions/attachments';
import { createTask, deleteTask, restoreTask, updateTask } from './actions/editing';
import { setStatus, tickStep } from './actions/working';
import { snoozeReminder, upcomingReminders } from './notices/reminders';
import { presentTask } from './presenters';
import type { TaskRow } from './tables';
import { addComment, asComment, listTimeline } from './timeline';

/** A route that changes a task and answers with it. */
const onChange = <R extends Route>(
  route: R,
  change: (tx: Tx, actor: UserActor, request: RouteRequest<R>) => Promise<TaskRow>,
) => ({
  route,
  run: (call: RouteRequest<R> & { ctx: Context; actor: UserActor }) =>
    call.ctx.write(async (tx) => presentTask(tx, call.actor.id, await change(tx, call.actor, call))),
});

export const routes = [
  onRoute(taskRoutes.get, async ({ ctx, actor, params }) =>
    presentTask(ctx, actor.id, await accessTask(ctx, actor, params.id)),
  ),
  onChange(taskRoutes.create, (tx, actor, { body }) => createTask(tx, actor, body)),
  onChange(taskRoutes.update, (tx, actor, { params, body }) => updateTask(tx, actor, params.id, body)),
  onRoute(taskRoutes.remove, ({ ctx, actor, params, query }) =>
    ctx.write((tx) => deleteTask(tx, actor, params.id, query.scope)),
  ),
  onChange(taskRoutes.restore, (tx, actor, { params }) => restoreTask(tx, actor, params.id)),
  onChange(taskRoutes.setStatus, (tx, actor, { params, body }) => setStatus(tx, actor, params.id, body.status, body)),
  onChange(taskRoutes.tick, (tx, actor, { params, body }) => tickStep(tx, actor, params, body)),
  onChange(taskRoutes.claim, (tx, actor, { params }) => claimTask(tx, actor, params.id)),
  onChange(taskRoutes.release, (tx, actor, { params }) => releaseTask(tx, actor, params.id)),
  onRoute(taskRoutes.handBack, ({ ctx, actor, params, body }) =>
    ctx.write((tx) => handBack(tx, actor, params.id, body.reason)),
  ),
  onChange(taskRoutes.excuse, (tx, actor, { params, body }) =>
    excuseMember(tx, actor, params.id, params.userId, body.excused),
  ),
  onChange(taskRoutes.snooze, (tx, actor, { params, body }) => snoozeReminder(tx, actor, params.id, body.until)),
  onRoute(taskRoutes.reminders, ({ ctx, actor }) => upcomingReminders(ctx, actor)),
  onChange(taskRoutes.attach, (tx, actor, { params, body }) => addAttachments(tx, actor, params.id, body.fileIds)),
  onChange(taskRoutes.detach, (tx, actor, { params }) => removeAttachment(tx, actor, params.id, params.fileId)),
  onRoute(taskRoutes.timeline, ({ ctx, actor, params, query }) => listTimeline(ctx, actor, params.id, query)),
  onRoute(taskRoutes.comments, async ({ ctx, actor, params, query }) => {
    const page = await listTimeline(ctx, actor, params.id, { ...query, only: 'comments' });
    return { ...page, items: page.items.map((entry) => asComment(params.id, entry)) };
  }),
  onRoute(taskRoutes.comment, ({ ctx, actor, params, body }) =>
    ctx.write((tx) => addComment(tx, actor, params.id, body)),
  ),
];
