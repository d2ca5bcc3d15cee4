import { buffer } from 'node:stream/consumers';
import { fillPath, trackingRoutes } from '@muster/contract';
import { isPinSignIn, requireFullSignIn } from '../../accounts';
import { onRoute, optionalIsoTime, uploadedFile, type Context, type Tx, type UserActor } from '../../platform';
import { changeMany } from '../actions/bulk';
import { listLeavers, transferTasks } from '../handover/creators';
import { importTasks } from '../import/importTasks';
import { createFeed, renderFeed, revokeFeed } from './calendarFeed';
import { exportParts, exportView } from './exports';
import { countFigures } from './figures';
import { countSections, listDueDays, listTasks } from './lists';
import { listParts, nextNudgeAt, nudge, viewPeople } from './people';
import { readPreferences, storePreferences } from './preferences';
import { setSummary } from './summary';
import { exportWorkloads, listWorkloads } from './workloads';

async function showPreferences(ctx: Context, actor: UserActor) {
  const { summary, feedToken } = await readPreferences(ctx, actor.id);
  // The calendar's address works anywhere, and a PIN only on the site's devices.
  if (isPinSignIn(actor)) return { summary, feedUrl: null };
  return { summary, feedUrl: feedToken && ctx.config.publicUrl + fillPath(trackingRoutes.feed, { token: feedToken }) };
}

async function changePreferences(ctx: Context, actor: UserActor, change: (tx: Tx, userId: string) => Promise<void>) {
  await ctx.write((tx) => change(tx, actor.id));
  return showPreferences(ctx, actor);
}

export const trackingHandlers = [
  onRoute(trackingRoutes.list, ({ ctx, actor, query }) =>
    listTasks(ctx, actor, actor.kind === 'token' ? { ...query, filter: 'created' } : query),
  ),
  onRoute(trackingRoutes.counts, ({ ctx, actor, query }) => countSections(ctx, actor.id, query)),
  onRoute(trackingRoutes.month, ({ ctx, actor, query }) => listDueDays(ctx, actor.id, query)),
  onRoute(trackingRoutes.exportView, async ({ ctx, actor, query, reply }) => exportView(ctx, reply, actor, query)),
  onRoute(trackingRoutes.changeMany, ({ ctx, actor, body }) => changeMany(ctx, actor, body.ids, body.change)),
  onRoute(trackingRoutes.importTasks, async ({ ctx, actor, query, request }) =>
    importTasks(ctx, actor, await buffer((await uploadedFile(request)).bytes), query),
  ),
  onRoute(trackingRoutes.figures, ({ ctx, actor, query }) => countFigures(ctx, actor, query)),
  onRoute(trackingRoutes.workloads, ({ ctx, actor, query }) => listWorkloads(ctx, actor, query)),
  onRoute(trackingRoutes.exportFigures, ({ ctx, actor, query, reply }) => exportWorkloads(ctx, reply, actor, query)),

  onRoute(trackingRoutes.parts, async ({ ctx, actor, params, query }) =>
    listParts(ctx, await viewPeople(ctx, actor, params.id), query),
  ),
  onRoute(trackingRoutes.exportParts, async ({ ctx, actor, params, query, reply }) =>
    exportParts(ctx, reply, await viewPeople(ctx, actor, params.id), query),
  ),
  onRoute(trackingRoutes.nextNudge, async ({ ctx, actor, params }) => ({
    at: optionalIsoTime(await nextNudgeAt(ctx, await viewPeople(ctx, actor, params.id))),
  })),
  onRoute(trackingRoutes.nudge, ({ ctx, actor, params }) => ctx.write((tx) => nudge(tx, actor, params.id))),

  onRoute(trackingRoutes.preferences, ({ ctx, actor }) => showPreferences(ctx, actor)),
  onRoute(trackingRoutes.setSummary, ({ ctx, actor, body }) =>
    changePreferences(ctx, actor, (tx, userId) => setSummary(tx, userId, body.summary)),
  ),
  onRoute(trackingRoutes.setTimeZone, ({ ctx, actor, body }) =>
    ctx.write((tx) => storePreferences(tx, actor.id, body)),
  ),
  onRoute(trackingRoutes.createFeed, ({ ctx, actor }) => {
    requireFullSignIn(actor);
    return changePreferences(ctx, actor, createFeed);
  }),
  onRoute(trackingRoutes.revokeFeed, ({ ctx, actor }) => changePreferences(ctx, actor, revokeFeed)),
  onRoute(trackingRoutes.feed, async ({ ctx, params, reply }) => {
    const calendar = await renderFeed(ctx, params.token);
    reply.type('text/calendar; charset=utf-8');
    return calendar;
  }),

  onRoute(trackingRoutes.leavers, ({ ctx, query }) => listLeavers(ctx, query)),
  onRoute(trackingRoutes.transfer, ({ ctx, actor, params, body }) =>
    transferTasks(ctx, actor, params.id, body.successorId),
  ),
];
