import { accountSchema } from './accounts';
import { pageOf, pageQuery, textSchema } from './common';
import { ADMINS_ONLY } from './directory';
import { defineRoutes } from './route';

export const consoleRoutes = defineRoutes({
  people: {
    method: 'GET',
    path: '/admin/users',
    summary: 'People by name or address, disabled ones included',
    access: ADMINS_ONLY,
    query: pageQuery.extend({ q: textSchema(0, 254).default('') }),
    response: pageOf(accountSchema),
  },
});
