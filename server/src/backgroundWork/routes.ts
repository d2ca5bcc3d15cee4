import { backgroundWorkRoutes } from '@muster/contract';
import { accessToAssist } from '../accounts';
import { accessPerson } from '../directory';
import { onRoute } from '../platform';
import { resolveFailures, sendTestMail } from './actions';
import { listWork } from './queries';

export const routes = [
  onRoute(backgroundWorkRoutes.list, ({ ctx }) => listWork(ctx)),
  onRoute(backgroundWorkRoutes.act, ({ ctx, actor, body }) => ctx.write((tx) => resolveFailures(tx, actor, body))),
  onRoute(backgroundWorkRoutes.listForPerson, async ({ ctx, params }) =>
    listWork(ctx, (await accessPerson(ctx, params.id)).id),
  ),
  onRoute(backgroundWorkRoutes.actForPerson, ({ ctx, actor, params, body }) =>
    ctx.write(async (tx) => resolveFailures(tx, actor, body, (await accessToAssist(tx, actor, params.id)).id)),
  ),
  onRoute(backgroundWorkRoutes.sendTestMail, ({ ctx, actor, body }) => sendTestMail(ctx, actor, body.to)),
];
