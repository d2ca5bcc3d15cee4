import { SECOND } from '@muster/contract';
import { jwtVerify } from 'jose';
import { z } from 'zod';
import { closeSessions } from '../../accounts';
import { recordAudit } from '../../audit';
import { invalid, SYSTEM, type Context } from '../../platform';
import { findLink } from '../links';
import { providerSessionKey, refuseFor, requireEnabled } from './flow';
import { discover, signingKeysOf } from './provider';

const LOGOUT_EVENT = 'http://schemas.openid.net/event/backchannel-logout';
const MAX_AGE_SECONDS = 600;
const CLOCK_TOLERANCE_SECONDS = 60;

/** The event and the missing nonce are what keep an ID token from passing as one of these. */
const logoutClaimsSchema = z
  .object({
    iss: z.string(),
    iat: z.number(),
    sub: z
      .string()
      .regex(/^[^\0]+$/)
      .optional(),
    sid: z.string().optional(),
    nonce: z.never().optional(),
    events: z.object({ [LOGOUT_EVENT]: z.object({}) }),
  })
  .refine(({ sub, sid }) => sub || sid);

async function verifyLogoutToken(ctx: Context, token: string) {
  const connection = await requireEnabled(ctx);
  const provider = await discover(connection).catch(refuseFor(ctx, connection.settings));
  try {
    const { payload } = await jwtVerify(token, signingKeysOf(provider), {
      issuer: provider.serverMetadata().issuer,
      audience: connection.settings.clientId,
      maxTokenAge: MAX_AGE_SECONDS,
      clockTolerance: CLOCK_TOLERANCE_SECONDS,
      currentDate: new Date(ctx.now()),
    });
    return logoutClaimsSchema.parse(payload);
  } catch (error) {
    ctx.log.warn({ cause: (error as Error).message }, 'refused a logout token');
    throw invalid('This is not a valid logout token.', 'logout_token');
  }
}

/** OpenID Connect Back-Channel Logout 1.0. Devices keep their unsent work, as when a sign-in expires. */
export async function logOutFromProvider(ctx: Context, token: string): Promise<void> {
  const { iss, iat, sub, sid } = await verifyLogoutToken(ctx, token);
  await ctx.write(async (tx) => {
    const link = sub ? await findLink(tx, { provider: 'oidc', authority: iss, subject: sub }) : undefined;
    const named = sid ? { providerSession: providerSessionKey(iss, sid) } : { userId: link?.userId ?? '' };
    const sessions = await tx.db
      .selectFrom('sessions')
      .select(['id', 'userId'])
      .where((row) => row.and({ ...named, method: 'oidc' }))
      .where('endedAt', 'is', null)
      // So that a token which is sent again does not end a later sign-in.
      .where('createdAt', '<', Math.round((iat + CLOCK_TOLERANCE_SECONDS) * SECOND))
      .execute();
    for (const { id, userId } of sessions) {
      await closeSessions(tx, (row) => row('id', '=', id), 'sessionExpired');
      await recordAudit(tx, { action: 'signIn.endedByProvider', actor: SYSTEM, subjectId: userId });
    }
  });
}
