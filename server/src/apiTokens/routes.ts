import { apiTokenRoutes as api } from '@muster/contract';
import { confirmAddress, unconfirmedAddressOf } from '../accounts';
import { accessPerson } from '../directory';
import { onRoute } from '../platform';
import { createApiToken, revokeApiToken } from './actions';
import { presentApiToken } from './presenters';
import { unrevokedTokens } from './queries';

export const routes = [
  onRoute(api.list, async ({ ctx }) => ({
    items: await Promise.all((await unrevokedTokens(ctx)).map((token) => presentApiToken(ctx, token))),
    next: null,
  })),
  onRoute(api.create, ({ ctx, actor, body }) => ctx.write((tx) => createApiToken(tx, actor, body))),
  onRoute(api.revoke, ({ ctx, actor, params }) => ctx.write((tx) => revokeApiToken(tx, actor, params.id))),

  onRoute(api.unconfirmedAddress, async ({ ctx, params }) => ({
    unconfirmed: await unconfirmedAddressOf(ctx, await accessPerson(ctx, params.id)),
  })),
  onRoute(api.confirmAddress, ({ ctx, actor, params, body }) =>
    ctx.write((tx) => confirmAddress(tx, actor, params.id, body.email)),
  ),
];
