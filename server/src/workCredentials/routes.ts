import { ldapRoutes, ssoRoutes, workCredentialRoutes } from '@muster/contract';
import { finishSignIn, requireRecentAuth } from '../accounts';
import { onRoute } from '../platform';
import { linkManyReviewed, linkReviewed } from './ldap/review';
import { ldapSetting, requireUsable } from './ldap/settings';
import { previewSync, scheduleSync, syncNow, syncStatus } from './ldap/sync';
import { testDirectory } from './ldap/testConnection';
import { listLinks, unlinkAccount } from './links';
import { countLockouts } from './lockouts';
import { accountOf } from './sso/account';
import { returnAddress, startAttempt, verifyAnswer } from './sso/flow';
import { logOutFromProvider } from './sso/logout';
import { redirectUri, ssoSetting, testProvider } from './sso/provider';

const linkRoutes = [
  onRoute(workCredentialRoutes.links, async ({ ctx, params }) => ({ items: await listLinks(ctx, params.id) })),

  onRoute(workCredentialRoutes.lockouts, ({ ctx, query }) => countLockouts(ctx, query)),

  onRoute(workCredentialRoutes.unlink, async ({ ctx, actor, params }) => {
    await requireRecentAuth(ctx, actor);
    await ctx.write((tx) => unlinkAccount(tx, actor, params.id));
  }),
];

const directoryRoutes = [
  onRoute(ldapRoutes.settings, async ({ ctx }) => ({ settings: await ldapSetting.read(ctx) })),

  onRoute(ldapRoutes.save, async ({ ctx, actor, body: { bindPassword, ...settings } }) => {
    requireUsable(settings);
    await requireRecentAuth(ctx, actor);
    return { settings: await ctx.write((tx) => ldapSetting.save(tx, actor, settings, bindPassword)) };
  }),

  onRoute(ldapRoutes.test, async ({ ctx, body: { bindPassword, ...settings } }) => {
    requireUsable(settings);
    return testDirectory(await ldapSetting.complete(ctx, settings, bindPassword));
  }),

  onRoute(ldapRoutes.syncStatus, ({ ctx }) => syncStatus(ctx)),
  onRoute(ldapRoutes.preview, ({ ctx, actor }) => previewSync(ctx, actor)),
  onRoute(ldapRoutes.schedule, ({ ctx, actor, body }) => ctx.write((tx) => scheduleSync(tx, actor, body.everyHours))),

  onRoute(ldapRoutes.sync, async ({ ctx, actor, body }) => {
    await requireRecentAuth(ctx, actor);
    return syncNow(ctx, actor, body);
  }),

  onRoute(ldapRoutes.link, async ({ ctx, actor, body }) => {
    await requireRecentAuth(ctx, actor);
    await linkReviewed(ctx, actor, body);
  }),

  onRoute(ldapRoutes.linkMany, async ({ ctx, actor, body }) => {
    await requireRecentAuth(ctx, actor);
    return linkManyReviewed(ctx, actor, body.links);
  }),
];

const singleSignOnRoutes = [
  onRoute(ssoRoutes.settings, async ({ ctx }) => ({
    settings: await ssoSetting.read(ctx),
    redirectUri: redirectUri(ctx),
  })),

  onRoute(ssoRoutes.save, async ({ ctx, actor, body: { clientSecret, ...settings } }) => {
    await requireRecentAuth(ctx, actor);
    const saved = await ctx.write((tx) => ssoSetting.save(tx, actor, settings, clientSecret));
    return { settings: saved, redirectUri: redirectUri(ctx) };
  }),

  onRoute(ssoRoutes.test, async ({ ctx, body: { clientSecret, ...settings } }) =>
    testProvider(ctx, await ssoSetting.complete(ctx, settings, clientSecret)),
  ),

  onRoute(ssoRoutes.offer, async ({ ctx }) => {
    const settings = await ssoSetting.read(ctx);
    return { label: settings?.enabled ? settings.label : null };
  }),

  onRoute(ssoRoutes.start, ({ ctx, body }) => startAttempt(ctx, body.client === 'web')),

  onRoute(ssoRoutes.callback, async ({ ctx, query, request, reply }) => {
    reply.header('location', returnAddress(ctx, query.state, new URL(request.url, ctx.config.publicUrl).search));
  }),

  onRoute(ssoRoutes.finish, async ({ ctx, ...call }) => {
    const identity = await verifyAnswer(ctx, call.body.attempt, call.body.answer);
    return finishSignIn(ctx, call, await accountOf(ctx, identity), identity.proof);
  }),

  onRoute(ssoRoutes.logout, ({ ctx, body }) => logOutFromProvider(ctx, body.logout_token)),
];

export const routes = [...linkRoutes, ...directoryRoutes, ...singleSignOnRoutes];
