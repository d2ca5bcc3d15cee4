import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { chownSync, existsSync, mkdtempSync, readdirSync, readFileSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';
import { pino } from 'pino';
import { allMigrations } from '../../src/migrations';
import { migrate } from '../../src/platform/database/migrations';
import { openPostgres } from '../../src/platform/database/postgres';
import { freePort } from './ports';

/** A template with every table made, since copying it is quicker than migrating. */
export const MIGRATED = 'migrated';
const DEBIAN_HOME = '/usr/lib/postgresql';
const program = (name) =>
  existsSync(DEBIAN_HOME) ? join(DEBIAN_HOME, readdirSync(DEBIAN_HOME).sort().at(-1), 'bin', name) : name;

/** PostgreSQL refuses to run as root. */
export function postgresUser() {
  const [uid, gid] =
    process.getuid() === 0 ? ['-u', '-g'].map((flag) => Number(execFileSync('id', [flag, 'nobody']))) : [];
  return { uid, gid };
}

/** A private PostgreSQL on loopback. Its locale is not C, so a query that depends on one shows up. */
export async function startPostgres(settings = { fsync: 'off', full_page_writes: 'off' }) {
  const folder = mkdtempSync(join(tmpdir(), 'muster-postgres-'));
  const { uid, gid } = postgresUser();
  if (uid) chownSync(folder, uid, gid);
  const run = (name, ...args) =>
    execFileSync(program(name), ['-D', folder, ...args], { uid, gid, cwd: folder, stdio: 'ignore' });
  const port = await freePort();
  const options = Object.entries({
    listen_addresses: '127.0.0.1',
    port,
    unix_socket_directories: folder,
    max_connections: 300,
    ...settings,
  });
  const start = () =>
    run('pg_ctl', '-w', '-l', 'log', '-o', options.map(([name, value]) => `-c ${name}=${value}`).join(' '), 'start');
  const halt = () => run('pg_ctl', '-m', 'immediate', 'stop');
  run(
    'initdb',
    '-U',
    'muster',
    '-A',
    'trust',
    '-E',
    'UTF8',
    '--no-sync',
    '--locale=C',
    '--locale-provider=icu',
    '--icu-locale=en',
  );
  start();
  return {
    url: `postgres://muster@127.0.0.1:${port}/postgres`,
    pid: () => parseInt(readFileSync(join(folder, 'postmaster.pid'), 'utf8')),
    start,
    halt,
    async stop() {
      halt();
      await rm(folder, { recursive: true });
    },
  };
}

/** Returns the URL of a new database, which is empty unless it copies a template. */
export async function createDatabase(
  serverUrl,
  { name = `muster_${randomUUID().replaceAll('-', '')}`, template = 'template1' } = {},
) {
  const client = new pg.Client(serverUrl);
  await client.connect();
  await client.query(`create database ${name} template ${template}`);
  await client.end();
  return new URL(name, serverUrl).href;
}

export default async function setup(project) {
  const postgres = await startPostgres();
  const template = await openPostgres(await createDatabase(postgres.url, { name: MIGRATED }), pino());
  await migrate(template, allMigrations).finally(template.close);
  project.provide('postgresUrl', postgres.url);
  return postgres.stop;
}
