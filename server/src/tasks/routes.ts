import { taskRoutes } from '@muster/contract';
import { onRoute, type Actor, type Context, type Tx } from '../platform';
import { accessTask } from './access';
import { addComment, createTask, deleteTask, setStatus, tickStep, updateTask } from './actions';
import { listComments, listTasks, presentComments, presentTasks } from './queries';
import type { TaskRow } from './tables';

const show = async (ctx: Context, actor: Actor, task: TaskRow) => (await presentTasks(ctx, actor.id, [task]))[0]!;
const change = async (ctx: Context, actor: Actor, work: (tx: Tx) => Promise<TaskRow>) =>
  show(ctx, actor, await ctx.write(work));

export const routes = [
  onRoute(taskRoutes.list, ({ ctx, actor, query }) => listTasks(ctx, actor, query)),
  onRoute(taskRoutes.get, async ({ ctx, actor, params }) => show(ctx, actor, await accessTask(ctx, actor, params.id))),
  onRoute(taskRoutes.create, ({ ctx, actor, body }) => change(ctx, actor, (tx) => createTask(tx, actor, body))),
  onRoute(taskRoutes.update, ({ ctx, actor, params, body }) =>
    change(ctx, actor, (tx) => updateTask(tx, actor, params.id, body)),
  ),
  onRoute(taskRoutes.remove, ({ ctx, actor, params }) => ctx.write((tx) => deleteTask(tx, actor, params.id))),
  onRoute(taskRoutes.setStatus, ({ ctx, actor, params, body }) =>
    change(ctx, actor, (tx) => setStatus(tx, actor, params.id, body.status)),
  ),
  onRoute(taskRoutes.tick, ({ ctx, actor, params, body }) =>
    change(ctx, actor, (tx) => tickStep(tx, actor, params.id, params.itemId, body.done)),
  ),
  onRoute(taskRoutes.comments, async ({ ctx, actor, params, query }) =>
    listComments(ctx, await accessTask(ctx, actor, params.id), query),
  ),
  onRoute(taskRoutes.comment, async ({ ctx, actor, params, body }) => {
    const comment = await ctx.write((tx) => addComment(tx, actor, params.id, body));
    return (await presentComments(ctx, [comment]))[0]!;
  }),
];
