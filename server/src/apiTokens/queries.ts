import type { Scope } from '../platform';

export const unrevokedTokens = ({ db }: Scope) =>
  db.selectFrom('apiTokens').selectAll().where('revokedAt', 'is', null).orderBy('createdAt', 'desc').execute();
