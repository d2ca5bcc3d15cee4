import { randomUUID } from 'node:crypto';

/** A passkey that can be listed, renamed and removed, but signs nobody in. */
export async function storedPasskey(server, owner) {
  const passkey = { id: randomUUID(), userId: owner.id, name: 'Laptop', domain: 'localhost' };
  const key = { credentialId: 'id', publicKey: 'key', counter: 0, createdAt: server.now() };
  await server.ctx.write(({ db }) =>
    db
      .insertInto('passkeys')
      .values({ ...passkey, ...key })
      .execute(),
  );
  return passkey;
}
