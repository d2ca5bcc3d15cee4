import { leftWorkRoutes, SITE_DEVICE_HEADER } from '@muster/contract';
import type { FastifyRequest } from 'fastify';
import { notFound, onRoute, uploadedFile, type Scope } from '../../platform';
import { accessSiteSignIn } from '../access';
import { endSiteSignIn, takeFile, takeItem } from '../actions/leftWork';

const RETURNED_AT_ONCE = 20;

const signInOf = (scope: Scope, { headers }: FastifyRequest, id: string) =>
  accessSiteSignIn(scope, String(headers[SITE_DEVICE_HEADER] ?? ''), id);

export const leftWorkHandlers = [
  onRoute(leftWorkRoutes.end, ({ ctx, params, body, request }) =>
    ctx.write(async (tx) => endSiteSignIn(tx, await signInOf(tx, request, params.id), body)),
  ),

  onRoute(leftWorkRoutes.sendFile, async ({ ctx, params, request }) =>
    takeFile(ctx, await signInOf(ctx, request, params.id), params.partId, await uploadedFile(request)),
  ),

  onRoute(leftWorkRoutes.sendItem, async ({ ctx, params, query, request }) =>
    takeItem(ctx, await signInOf(ctx, request, params.id), params.partId, {
      ...(await uploadedFile(request)),
      ...query,
    }),
  ),

  onRoute(leftWorkRoutes.returned, async ({ ctx, actor }) => {
    const waiting = await ctx.db
      .selectFrom('leftWork')
      .select(['id', 'content'])
      .where('userId', '=', actor.id)
      .where('kind', '!=', 'file')
      .where('content', 'is not', null)
      // Refused changes first, since a draft can wait here until its place on the device is free.
      .orderBy('kind', 'desc')
      .orderBy('id')
      .limit(RETURNED_AT_ONCE)
      .execute();
    return { items: waiting.map(({ id, content }) => ({ id, ...JSON.parse(content!) })) };
  }),

  onRoute(leftWorkRoutes.collect, ({ ctx, actor, params }) =>
    ctx.write(async ({ db }) => {
      const collected = await db
        .updateTable('leftWork')
        .set({ content: null })
        .where((row) => row.and({ id: params.id, userId: actor.id }))
        .where('kind', '!=', 'file')
        .returning('id')
        .executeTakeFirst();
      if (!collected) throw notFound('item');
    }),
  ),
];
