import { sql } from 'kysely';
import { createIndex } from '../platform/database/migrations';
import type { Db } from '../platform/database/store';

export async function accounts2(db: Db) {
  for (const [table, column, type] of [
    ['sessions', 'method', "ctext not null default 'password'"],
    ['sessions', 'providerSession', 'ctext'],
    ['sessions', 'timeZone', 'ctext'],
    ['sessions', 'tabs', "ctext not null default '[]'"],
    ['sessions', 'closedAt', 'bigint'],
    ['signInTickets', 'proof', 'ctext'],
    ['passwords', 'requestHash', 'ctext'],
  ] as const) {
    await sql`alter table ${sql.id(table)} add column ${sql.id(column)} ${sql.raw(type)}`.execute(db);
  }
  await sql`update sessions set method = (select "signInMethod" from users where users.id = sessions."userId")`.execute(
    db,
  );
  await createIndex(db, 'sessions', ['providerSession'], { where: '"providerSession" is not null' });
  await createIndex(db, 'passwords', ['requestHash'], { where: '"requestHash" is not null' });
}
