import { MINUTE } from '@muster/contract';
import { hashToken, notSignedIn, type Context, type TokenActor } from '../platform';

/** The last use is kept to the minute, so that most requests write nothing. */
const LAST_USE_PRECISION_MS = MINUTE;

export async function authenticateApiToken(ctx: Context, secret: string): Promise<TokenActor> {
  const token = await ctx.db
    .selectFrom('apiTokens')
    .selectAll()
    .where('secretHash', '=', hashToken(secret))
    .executeTakeFirst();
  if (!token || token.revokedAt) throw notSignedIn('This API token is unknown, or has been revoked.');
  if (token.expiresAt <= ctx.now()) throw notSignedIn('This API token has passed its end date.');
  const { id, name, lastUsedAt } = token;
  if (ctx.now() - (lastUsedAt ?? 0) >= LAST_USE_PRECISION_MS) {
    await ctx.write((tx) =>
      tx.db.updateTable('apiTokens').set({ lastUsedAt: tx.now() }).where('id', '=', id).execute(),
    );
  }
  return { kind: 'token', id, name, scopes: JSON.parse(token.scopes), groupIds: JSON.parse(token.groupIds) };
}
