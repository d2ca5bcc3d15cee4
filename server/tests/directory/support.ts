import { accountAdminRoutes, directoryRoutes } from '@muster/contract';
import { testServer } from '../support/testServer';

/** A server with one admin, and short ways to load a list and look at the result. */
export async function withAdmin(options = {}) {
  const server = await testServer(options);
  const maya = await server.admin();
  const input = (content, query) => ({
    query,
    file: { name: 'staff.csv', content: Array.isArray(content) ? content.join('\n') : content },
  });
  return {
    server,
    maya,
    load: (content, query = {}) => maya.call(directoryRoutes.importStaff, input(content, query)),
    attempt: (content, query = {}) => maya.attempt(directoryRoutes.importStaff, input(content, query)),
    preview: (content, query = {}) => maya.call(directoryRoutes.previewImport, input(content, query)),
    stored: (email) => server.ctx.db.selectFrom('users').selectAll().where('email', '=', email).executeTakeFirst(),
    add: (body) => maya.attempt(accountAdminRoutes.create, { body }),
    edit: ({ id }, body) => maya.attempt(accountAdminRoutes.update, { params: { id }, body }),
    search: (query) => maya.call(directoryRoutes.search, { query }),
  };
}
