import { accountAdminRoutes, authRoutes, ldapRoutes } from '@muster/contract';
import { onTestFinished } from 'vitest';
import { testServer } from '../../support/testServer';
import { WORK_PASSWORD } from './directoryProcess';
import { startOpenLdap } from './openLdap';

/** A server whose admin has saved these directory settings. */
export async function connectedTo(settings, options = {}) {
  const server = await testServer(options);
  const maya = await server.admin();
  await maya.call(ldapRoutes.save, { body: settings });
  const preview = () => maya.call(ldapRoutes.preview);
  const stored = (email) => server.ctx.db.selectFrom('users').selectAll().where('email', '=', email).executeTakeFirst();
  return {
    server,
    maya,
    preview,
    stored,
    sync: async () => maya.call(ldapRoutes.sync, { body: { ticket: (await preview()).ticket, confirmed: true } }),
    login: (email, password = WORK_PASSWORD) =>
      server.anonymous.attempt(authRoutes.login, { body: { email, password } }),
    edit: async (email, body) => maya.call(accountAdminRoutes.update, { params: await stored(email), body }),
  };
}

export async function withOpenLdap(people, changes = {}, options = {}) {
  const ldap = await startOpenLdap(people, onTestFinished);
  return { ldap, ...(await connectedTo({ ...ldap.settings, ...changes }, options)) };
}
