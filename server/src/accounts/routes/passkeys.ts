import { appAssociationRoutes, passkeyRoutes } from '@muster/contract';
import { accessPerson } from '../../directory';
import { notFound, onRoute } from '../../platform';
import { requireRecentAuth } from '../access';
import {
  accessEnrolmentTicket,
  addPasskey,
  enrolPasskey,
  removePasskey,
  renamePasskey,
  requireRoomForPasskey,
  signInWithPasskey,
} from '../actions/passkeys';
import { passkeysOf } from '../methods/passkey';
import { creationOptions, requestOptions, verifyAssertion, verifyAttestation } from '../methods/passkey/ceremonies';
import { phoneApps } from '../methods/passkey/relyingParty';
import { presentPasskey } from '../presenters';
import { presentSignIn } from '../sessions/cookies';
import { deviceOf } from '../sessions/devices';

export const passkeyHandlers = [
  onRoute(passkeyRoutes.challenge, ({ ctx }) => requestOptions(ctx)),

  onRoute(passkeyRoutes.signIn, async ({ ctx, request, ...call }) => {
    const used = await verifyAssertion(ctx, call.body.passkey);
    const outcome = await ctx.write((tx) => signInWithPasskey(tx, used, call.body.ticket, deviceOf(request)));
    return presentSignIn(ctx, call, outcome);
  }),

  onRoute(passkeyRoutes.enrolmentOptions, async ({ ctx, body }) =>
    creationOptions(ctx, (await accessEnrolmentTicket(ctx, body.ticket)).user),
  ),

  onRoute(passkeyRoutes.enrol, async ({ ctx, request, ...call }) => {
    const { ticket, passkey } = call.body;
    const made = await verifyAttestation(ctx, (await accessEnrolmentTicket(ctx, ticket)).userId, passkey);
    return presentSignIn(ctx, call, await ctx.write((tx) => enrolPasskey(tx, ticket, made, deviceOf(request))));
  }),

  onRoute(passkeyRoutes.list, async ({ ctx, actor }) => ({
    items: (await passkeysOf(ctx, actor.id)).map((passkey) => presentPasskey(ctx, passkey)),
  })),

  onRoute(passkeyRoutes.creationOptions, async ({ ctx, actor }) => {
    await requireRecentAuth(ctx, actor);
    await requireRoomForPasskey(ctx, actor.id);
    return creationOptions(ctx, await accessPerson(ctx, actor.id));
  }),

  onRoute(passkeyRoutes.add, async ({ ctx, actor, body }) => {
    const made = await verifyAttestation(ctx, actor.id, body.passkey);
    return ctx.write(async (tx) => {
      await requireRecentAuth(tx, actor);
      const { passkey, recoveryCodes } = await addPasskey(tx, await accessPerson(tx, actor.id), body.name, made);
      return { ...presentPasskey(tx, passkey), recoveryCodes };
    });
  }),

  onRoute(passkeyRoutes.rename, ({ ctx, actor, params, body }) =>
    ctx.write(async (tx) => presentPasskey(tx, await renamePasskey(tx, actor, params.id, body))),
  ),

  onRoute(passkeyRoutes.remove, ({ ctx, actor, params }) => ctx.write((tx) => removePasskey(tx, actor, params.id))),

  onRoute(appAssociationRoutes.apple, async ({ ctx }) => {
    const { iosAppId } = phoneApps(ctx);
    if (!iosAppId) throw notFound('file');
    return {
      applinks: { details: [{ appIDs: [iosAppId], components: [{ '/': '/app/*' }] }] },
      webcredentials: { apps: [iosAppId] },
    };
  }),

  onRoute(appAssociationRoutes.android, async ({ ctx }) => {
    const { androidPackage, androidFingerprints } = phoneApps(ctx);
    if (androidFingerprints.length === 0) throw notFound('file');
    return [
      {
        relation: ['delegate_permission/common.handle_all_urls', 'delegate_permission/common.get_login_creds'],
        target: {
          namespace: 'android_app',
          package_name: androidPackage,
          sha256_cert_fingerprints: androidFingerprints,
        },
      },
    ];
  }),
];
