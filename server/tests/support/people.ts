import { hashPassword, setPassword } from '../../src/accounts';
import { createPeople } from '../../src/directory';

export const PASSWORD = 'lantern orbit pickle meadow';
let passwordHash;

/** Stores someone who can sign in with PASSWORD. */
export async function createPerson(ctx, name, { roles = [], isExternal = false, ...fields } = {}) {
  const email = `${name
    .normalize('NFKD')
    .toLowerCase()
    .replaceAll(' ', '.')
    .replace(/[^\w.]/g, '')}@example.test`;
  const hash = (passwordHash ??= await hashPassword(PASSWORD));
  return ctx.write(async (tx) => {
    const [row] = await createPeople(tx, [
      { name, email, roles: JSON.stringify(roles), isExternal: Number(isExternal), ...fields },
    ]);
    await setPassword(tx, row.id, hash);
    return row;
  });
}
