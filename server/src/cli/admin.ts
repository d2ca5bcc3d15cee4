import { text } from 'node:stream/consumers';
import askPassword from '@inquirer/password';
import { newPasswordSchema, profileFields } from '@muster/contract';
import { createOrRecoverAdmin, hashPassword, requireStrong } from '../accounts';
import { parseInput } from '../platform';
import { withContext } from './withContext';

export async function createAdmin(options: { email: string; name: string }): Promise<void> {
  const typed = process.stdin.isTTY
    ? await askPassword({ message: 'Password' })
    : (await text(process.stdin)).replace(/\r?\n$/, '');
  const { email, name, password } = parseInput(profileFields.extend({ password: newPasswordSchema }), {
    ...options,
    password: typed,
  });
  await withContext(async (ctx) => {
    await requireStrong(ctx, password, { email, name }, 'password');
    const hash = await hashPassword(password);
    await ctx.write((tx) => createOrRecoverAdmin(tx, { email, name, hash }));
  });
  console.log(`${email} is a directory admin and can sign in with that password.`);
}
