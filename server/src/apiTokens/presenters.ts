import type { ApiToken } from '@muster/contract';
import { loadGroups } from '../groups';
import { isoTime, optionalIsoTime, type Scope } from '../platform';
import type { ApiTokenRow } from './tables';

export async function presentApiToken(scope: Scope, token: ApiTokenRow): Promise<ApiToken> {
  const groups = await loadGroups(scope, JSON.parse(token.groupIds));
  return {
    id: token.id,
    name: token.name,
    scopes: JSON.parse(token.scopes),
    groups: [...groups.values()].map(({ id, name }) => ({ id, name: name! })),
    createdAt: isoTime(token.createdAt),
    expiresAt: isoTime(token.expiresAt),
    lastUsedAt: optionalIsoTime(token.lastUsedAt),
  };
}
