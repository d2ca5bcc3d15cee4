import { authRoutes, signInNameIn, signInNameOf } from '@muster/contract';
import type { FastifyRequest } from 'fastify';
import { RateLimiterMemory } from 'rate-limiter-flexible';
import { canMail, invalid, onRoute, tooMany, type Context } from '../../platform';
import { requestReset } from '../actions/forgottenPassword';
import { accessLink, resetPassword } from '../actions/recovery';
import { completeSetup, needsSetup } from '../actions/setup';
import { replaceTemporaryPassword, signIn, submitCode } from '../actions/signIn';
import { networkOf, throwIfError } from '../failures';
import { scheduleExpiryCheck } from '../jobs';
import { loadMe } from '../me';
import { workPasswordHelp } from '../methods';
import { presentPasskeySupport } from '../methods/passkey/relyingParty';
import { passwordProblem, replacementProblem } from '../methods/password/rules';
import { organisationSetting } from '../policy';
import { clearCookies, deliverTokens, presentSignIn, REFRESH_COOKIE } from '../sessions/cookies';
import { deviceOf } from '../sessions/devices';
import { closeTab, refreshSession, signOut } from '../sessions/sessions';
import { accessTicket } from '../sessions/tickets';

const perNetwork = new RateLimiterMemory({ points: 200, duration: 10 });

/** For public routes that do work for anyone who asks. */
export async function limitAnonymous({ config }: Context, request: FastifyRequest) {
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
    passkeys: presentPasskeySupport(ctx),
  })),

  onRoute(authRoutes.setup, async ({ ctx, request, ...call }) =>
    presentSignIn(ctx, call, await completeSetup(ctx, call.body, deviceOf(request))),
  ),

  onRoute(authRoutes.login, async ({ ctx, request, ...call }) =>
    presentSignIn(ctx, call, await signIn(ctx, signInNameIn(call.body), call.body.password, deviceOf(request))),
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

  onRoute(authRoutes.closeTab, ({ ctx, body, request }) =>
    ctx.write(async (tx) => {
      if (await closeTab(tx, request.cookies[REFRESH_COOKIE] ?? '', body.tab)) await scheduleExpiryCheck(tx);
    }),
  ),

  onRoute(authRoutes.forgot, async ({ ctx, body, request }) => {
    await limitAnonymous(ctx, request);
    return ctx.write((tx) => requestReset(tx, signInNameIn(body)));
  }),

  onRoute(authRoutes.link, async ({ ctx, body }) => {
    const { user, isInvitation } = await accessLink(ctx, body.token);
    return { email: signInNameOf(user), name: user.name, isInvitation };
  }),

  onRoute(authRoutes.reset, ({ ctx, body }) => resetPassword(ctx, body.token, body.newPassword)),

  onRoute(authRoutes.ratePassword, async ({ ctx, body, request }) => {
    await limitAnonymous(ctx, request);
    const { password, ticket, token } = body;
    const step = ticket ? await accessTicket(ctx, ticket) : undefined;
    // Only whoever may replace a password learns whether it is this one.
    const user = step?.step === 'newPassword' ? step.user : token && (await accessLink(ctx, token)).user;
    return { problem: await (user ? replacementProblem(ctx, password, user) : passwordProblem(ctx, password, body)) };
  }),

  onRoute(authRoutes.me, ({ ctx, actor }) => loadMe(ctx, actor)),
];
