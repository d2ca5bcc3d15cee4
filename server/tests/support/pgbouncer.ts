import { spawn } from 'node:child_process';
import { chmodSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { onTestFinished } from 'vitest';
import { freePort } from './ports';
import { end, untilListening } from './processes';
import { scratchFolder } from './testServer';

/** PgBouncer in transaction mode in front of a database. It hands out its few connections in rotation. */
export async function startPgBouncer(databaseUrl) {
  const [url, folder, port] = [new URL(databaseUrl), scratchFolder(), await freePort()];
  chmodSync(folder, 0o755);
  const settings = `[databases]
* = host=${url.hostname} port=${url.port} user=${url.username}
[pgbouncer]
listen_addr = 127.0.0.1
listen_port = ${port}
unix_socket_dir =
auth_type = any
pool_mode = transaction
default_pool_size = 5
server_round_robin = 1
`;
  writeFileSync(join(folder, 'pgbouncer.ini'), settings);
  // It refuses to run as root.
  const asUser = process.getuid() === 0 ? ['-u', 'nobody'] : [];
  const child = spawn('/usr/sbin/pgbouncer', ['-q', ...asUser, 'pgbouncer.ini'], { cwd: folder, stdio: 'inherit' });
  onTestFinished(() => end(child));
  await untilListening(port);
  url.port = String(port);
  return url.href;
}
