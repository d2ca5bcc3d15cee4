import { API_TOKEN_PREFIX, DAY, MAX_API_TOKENS, type apiTokenRoutes, type RouteRequest } from '@muster/contract';
import { requireRecentAuth } from '../accounts';
import { recordAudit } from '../audit';
import { loadGroups } from '../groups';
import {
  conflict,
  hashToken,
  invalid,
  isoTime,
  isRetry,
  newId,
  notFound,
  randomToken,
  type Tx,
  type UserActor,
} from '../platform';
import { presentApiToken } from './presenters';
import { unrevokedTokens } from './queries';

const DEFAULT_LIFETIME_MS = 365 * DAY;

type NewToken = RouteRequest<typeof apiTokenRoutes.create>['body'];

/** Being an admin opens no private group, so a token can be given only sites and the admin's own groups. */
async function requireOfferedGroups(tx: Tx, actor: UserActor, groupIds: string[]) {
  const groups = [...(await loadGroups(tx, groupIds, actor.id)).values()];
  const offered = groups.filter(({ kind, isSite, role }) => kind === 'group' && (isSite || role));
  if (offered.length < new Set(groupIds).size) throw invalid('Choose sites, or groups that you are in.', 'groupIds');
}

export async function createApiToken(
  tx: Tx,
  actor: UserActor,
  { id = newId(), name, scopes, groupIds, ...wanted }: NewToken,
) {
  await requireRecentAuth(tx, actor);
  await tx.lock('apiTokens');
  const token = API_TOKEN_PREFIX + randomToken();
  const secretHash = hashToken(token);
  const earlier = await tx.db.selectFrom('apiTokens').selectAll().where('id', '=', id).executeTakeFirst();
  if (earlier && isRetry(actor, earlier.createdBy)) {
    if (earlier.revokedAt || earlier.lastUsedAt) throw conflict('This token has already been used or revoked.');
    // The first answer was lost, and its secret cannot be shown again.
    await tx.db.updateTable('apiTokens').set({ secretHash }).where('id', '=', id).execute();
    return { ...(await presentApiToken(tx, earlier)), token };
  }

  const expiresAt = wanted.expiresAt ? Date.parse(wanted.expiresAt) : tx.now() + DEFAULT_LIFETIME_MS;
  if (expiresAt <= tx.now()) throw invalid('Choose an end date in the future.', 'expiresAt');
  if ((await unrevokedTokens(tx)).length >= MAX_API_TOKENS)
    throw conflict(`There can be ${MAX_API_TOKENS} tokens. Revoke one first.`);
  await requireOfferedGroups(tx, actor, groupIds);
  const row = {
    id,
    name,
    secretHash,
    scopes: JSON.stringify([...new Set(scopes)]),
    groupIds: JSON.stringify(groupIds),
    createdBy: actor.id,
    createdAt: tx.now(),
    expiresAt,
    lastUsedAt: null,
    revokedAt: null,
  };
  await tx.db.insertInto('apiTokens').values(row).execute();
  const details = { name, scopes: scopes.join(', '), expiresAt: isoTime(expiresAt) };
  await recordAudit(tx, { action: 'apiToken.created', actor, details });
  return { ...(await presentApiToken(tx, row)), token };
}

export async function revokeApiToken(tx: Tx, actor: UserActor, id: string): Promise<void> {
  await tx.lock('apiTokens');
  const token = await tx.db.selectFrom('apiTokens').selectAll().where('id', '=', id).executeTakeFirst();
  if (!token) throw notFound('token');
  if (token.revokedAt) return;
  await tx.db.updateTable('apiTokens').set({ revokedAt: tx.now() }).where('id', '=', id).execute();
  await recordAudit(tx, { action: 'apiToken.revoked', actor, details: { name: token.name } });
}
