import { siteSignInRoutes } from '@muster/contract';
import type { FastifyRequest } from 'fastify';
import { deliverTokens, deviceOf, limitAnonymous, spendSlipOnPin, throwIfError } from '../../accounts';
import { onRoute } from '../../platform';
import { accessOwnDevice } from '../access';
import { enrolDevice } from '../actions/devices';
import { digitsToAskFor, findAtSite, signInWithPin } from '../actions/signIn';
import { presentOwnDevice } from '../presenters';

const askerOf = (request: FastifyRequest, siteToken: string) => ({ ...deviceOf(request), siteToken });

export const signInHandlers = [
  onRoute(siteSignInRoutes.enrol, async ({ ctx, body, request }) => {
    await limitAnonymous(ctx, request);
    const { device, deviceToken } = await ctx.write((tx) => enrolDevice(tx, body.code, deviceOf(request).address));
    return { ...(await presentOwnDevice(ctx, device)), deviceToken };
  }),

  onRoute(siteSignInRoutes.describe, async ({ ctx, body }) =>
    presentOwnDevice(ctx, await accessOwnDevice(ctx, body.deviceToken)),
  ),

  onRoute(siteSignInRoutes.prompt, async ({ ctx, body }) => ({
    digits: await digitsToAskFor(ctx, body.deviceToken, body),
  })),

  onRoute(siteSignInRoutes.signIn, async ({ ctx, body, request, reply }) => {
    const outcome = await signInWithPin(ctx, body.deviceToken, body, body.pin, askerOf(request, body.deviceToken));
    return deliverTokens(ctx, reply, throwIfError(outcome), body.client === 'web');
  }),

  onRoute(siteSignInRoutes.firstPin, async ({ ctx, body, request, reply }) => {
    const user = await findAtSite(ctx, await accessOwnDevice(ctx, body.deviceToken), body);
    const outcome = await spendSlipOnPin(ctx, user, body, askerOf(request, body.deviceToken));
    return deliverTokens(ctx, reply, throwIfError(outcome), body.client === 'web');
  }),
];
