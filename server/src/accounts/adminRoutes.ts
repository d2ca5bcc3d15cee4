import { accountAdminRoutes } from '@muster/contract';
import { accessPerson } from '../directory';
import { onRoute } from '../platform';
import { createAccount, issueTemporaryPassword, updateAccount } from './adminActions';
import { hashPassword, temporaryPassword } from './passwords';
import { presentAccount } from './queries';

export const adminRoutes = [
  onRoute(accountAdminRoutes.get, async ({ ctx, params }) => presentAccount(await accessPerson(ctx, params.id))),

  onRoute(accountAdminRoutes.create, async ({ ctx, actor, body }) => {
    const password = temporaryPassword();
    const hash = await hashPassword(password);
    const user = await ctx.write((tx) => createAccount(tx, actor, body, hash));
    return { user: presentAccount(user), temporaryPassword: password };
  }),

  onRoute(accountAdminRoutes.update, async ({ ctx, actor, params, body }) =>
    presentAccount(await ctx.write((tx) => updateAccount(tx, actor, params.id, body))),
  ),

  onRoute(accountAdminRoutes.issueCredentials, async ({ ctx, actor, params }) => {
    const password = temporaryPassword();
    const hash = await hashPassword(password);
    await ctx.write((tx) => issueTemporaryPassword(tx, actor, params.id, hash));
    return { temporaryPassword: password };
  }),
];
