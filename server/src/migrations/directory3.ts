import { sql } from 'kysely';
import { createIndex, createTable } from '../platform/database/migrations';
import type { Db } from '../platform/database/store';

const text = 'ctext not null';

/** People gain a username, a site, a manager and a leaving date, and no longer need an address. */
export async function directory3(db: Db) {
  await sql`alter table users alter column email drop not null`.execute(db);
  for (const column of ['username', 'usernameKey', 'siteId', 'siteName', 'managerId', 'leavingSource']) {
    await sql`alter table users add column ${sql.id(column)} ctext`.execute(db);
  }
  await sql`alter table users add column "leavesAt" bigint`.execute(db);
  await sql`alter table imports add column "tokenName" ctext`.execute(db);

  // An employee ID becomes the username unless it has a twin, or case in it cannot be folded in SQL.
  const employeeKey = sql`lower(ltrim("employeeId", '0'))`;
  await sql`create index "users_employeeKey" on users (${employeeKey})`.execute(db);
  await sql`update users set username = "employeeId", "usernameKey" = ${employeeKey}
    where ${employeeKey} in (select ${employeeKey} from users group by 1 having count(*) = 1)
      and ${employeeKey} != '' and "employeeId" not like '%@%'
      and octet_length("employeeId") = length("employeeId")`.execute(db);

  await createIndex(db, 'users', ['usernameKey'], { unique: true });
  await createIndex(db, 'users', ['siteId', 'status', 'sortName', 'id']);
  await createIndex(db, 'users', ['managerId']);
  await createIndex(db, 'users', ['leavesAt'], { where: `"leavesAt" is not null and status = 'active'` });

  const named = { id: text, name: text, nameKey: `${text} unique` };
  await createTable(db, 'regions', named);
  await createTable(db, 'sites', {
    ...named,
    regionId: 'ctext references regions (id)',
    timeZone: 'ctext',
    closedAt: 'bigint',
    createdAt: 'bigint not null',
  });
  const [siteId, regionId, userId] = ['sites', 'regions', 'users'].map((table) => `${text} references ${table} (id)`);
  await createTable(db, 'formerSiteNames', { nameKey: text, siteId: siteId! }, ['nameKey']);
  await createTable(db, 'siteLeads', { siteId: siteId!, userId: userId! }, ['siteId', 'userId']);
  await createTable(db, 'regionLeads', { regionId: regionId!, userId: userId! }, ['regionId', 'userId']);
  for (const table of ['siteLeads', 'regionLeads']) await createIndex(db, table, ['userId']);
}
