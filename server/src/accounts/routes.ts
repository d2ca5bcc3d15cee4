import { authRoutes } from '@muster/contract';
import { accessPerson, presentUser } from '../directory';
import { onRoute } from '../platform';
import { clearCookies, handOver, REFRESH_COOKIE } from './cookies';
import { refreshSession, signOut } from './sessions';
import { completeSetup, needsSetup, organisationSetting } from './setup';
import { chooseOwnPassword, signIn } from './signIn';

export const routes = [
  onRoute(authRoutes.organisation, async ({ ctx }) => ({
    name: (await organisationSetting.read(ctx)).name,
    needsSetup: await needsSetup(ctx),
  })),

  onRoute(authRoutes.setup, async ({ ctx, body, reply }) =>
    handOver(ctx, reply, await completeSetup(ctx, body), body.client === 'web'),
  ),

  onRoute(authRoutes.login, async ({ ctx, body, reply }) => {
    const outcome = await signIn(ctx, body.email, body.password);
    return 'step' in outcome ? outcome : handOver(ctx, reply, outcome, body.client === 'web');
  }),

  onRoute(authRoutes.continue, async ({ ctx, body, reply }) =>
    handOver(ctx, reply, await chooseOwnPassword(ctx, body.ticket, body.newPassword), body.client === 'web'),
  ),

  onRoute(authRoutes.refresh, async ({ ctx, body, request, reply }) => {
    const token = body.refreshToken ?? request.cookies[REFRESH_COOKIE] ?? '';
    return handOver(ctx, reply, await ctx.write((tx) => refreshSession(tx, token)), !body.refreshToken);
  }),

  onRoute(authRoutes.logout, async ({ ctx, body, request, reply }) => {
    await ctx.write((tx) => signOut(tx, body.refreshToken ?? request.cookies[REFRESH_COOKIE] ?? ''));
    clearCookies(ctx, reply);
  }),

  onRoute(authRoutes.me, async ({ ctx, actor }) => presentUser(await accessPerson(ctx, actor.id))),
];
