import { authRoutes } from '@muster/contract';
import type { FastifyRequest } from 'fastify';
import { RateLimiterMemory } from 'rate-limiter-flexible';
import { accessPerson, presentUser } from '../../directory';
import { canMail, hashToken, invalid, onRoute, schedule, tooMany, type Context } from '../../platform';
import { presentSignIn, clearCookies, deliverTokens, REFRESH_COOKIE } from '../sessions/cookies';
import { deviceOf } from '../sessions/devices';
import { networkOf, throwIfError } from '../failures';
import { passwordProblem } from '../methods/password/rules';
import { workPasswordHelp } from '../methods';
import { organisationSetting } from '../policy';
import { accessLink, forgottenPasswordJob, resetPassword } from '../actions/recovery';
import { refreshSession, signOut } from '../sessions/sessions';
import { completeSetup, needsSetup } from '../actions/setup';
import { submitCode, replaceTemporaryPassword, signIn } from '../actions/signIn';

const perNetwork = new RateLimiterMemory({ points: 200, duration: 10 });

/** For public routes that do work for anyone who asks. */
async function limitAnonymous({ config }: Context, request: FastifyRequest) {
  await perNetwork.consume(networkOf(deviceOf(request).address), 1 / config.rateFactor).catch(() => {
    throw tooMany('Too many requests from your network. Wait a moment and try again.', 10);
  });
}

export const signInHandlers = [
  onRoute(authRoutes.organisation, async ({ ctx }) => ({
    name: (await organisationSetting.read(ctx)).name,
    needsSetup: await needsSetup(ctx),
    canMail: canMail(ctx),
    passwordHelp: await workPasswordHelp(ctx),
  })),

  onRoute(authRoutes.setup, async ({ ctx, request, ...call }) =>
    presentSignIn(ctx, call, await completeSetup(ctx, call.body, deviceOf(request))),
  ),

  onRoute(authRoutes.login, async ({ ctx, request, ...call }) =>
    presentSignIn(ctx, call, await signIn(ctx, call.body.email, call.body.password, deviceOf(request))),
  ),

  onRoute(authRoutes.continue, async ({ ctx, request, ...call }) => {
    const { ticket, newPassword, code } = call.body;
    const device = deviceOf(request);
    if (newPassword) return presentSignIn(ctx, call, await replaceTemporaryPassword(ctx, ticket, newPassword, device));
    if (!code) throw invalid('Give a code or a new password.');
    return presentSignIn(ctx, call, await ctx.write((tx) => submitCode(tx, ticket, code, device)));
  }),

  onRoute(authRoutes.refresh, async ({ ctx, body, request, reply }) => {
    const token = body.refreshToken ?? request.cookies[REFRESH_COOKIE] ?? '';
    const outcome = await ctx.write((tx) => refreshSession(tx, token, deviceOf(request), body.attempt));
    return deliverTokens(ctx, reply, throwIfError(outcome), !body.refreshToken);
  }),

  onRoute(authRoutes.logout, async ({ ctx, body, request, reply }) => {
    await ctx.write((tx) => signOut(tx, body.refreshToken ?? request.cookies[REFRESH_COOKIE] ?? ''));
    clearCookies(ctx, reply);
  }),

  onRoute(authRoutes.forgot, async ({ ctx, body: { email }, request }) => {
    await limitAnonymous(ctx, request);
    await ctx.write((tx) => schedule(tx, forgottenPasswordJob, { key: hashToken(email), payload: email }));
  }),

  onRoute(authRoutes.link, async ({ ctx, body }) => {
    const { user, isInvitation } = await accessLink(ctx, body.token);
    return { email: user.email, name: user.name, isInvitation };
  }),

  onRoute(authRoutes.reset, ({ ctx, body }) => resetPassword(ctx, body.token, body.newPassword)),

  onRoute(authRoutes.ratePassword, async ({ ctx, body, request }) => {
    await limitAnonymous(ctx, request);
    return { problem: await passwordProblem(ctx, body.password, body) };
  }),

  onRoute(authRoutes.me, async ({ ctx, actor }) => presentUser(await accessPerson(ctx, actor.id))),
];
