import { execFile, execFileSync } from 'node:child_process';
import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { expect, onTestFinished, test } from 'vitest';
import { packages } from '../package-lock.json';
import { dependencies } from '../package.json';
import { end, serveProcess } from '../server/tests/support/processes';
import { PASSWORD, scratchFolder } from '../server/tests/support/testServer';
import { field, goTo, press, see, seeNo, signedInPage } from './support/browser';

const run = promisify(execFile);
/** An install takes a minute, so by default only the strictest npm is tried. */
const NPM_VERSIONS = (process.env.NPM_VERSIONS ?? '12').split(',');

/** SQLite's install script downloads its binary. Its documented setting for a local copy stands in for that site. */
async function prebuiltSqlite() {
  const folder = scratchFolder();
  const name = `better-sqlite3-v${dependencies['better-sqlite3']}-node-v${process.versions.modules}-linux-${process.arch}`;
  const binary = ['-C', 'node_modules/better-sqlite3', 'build/Release/better_sqlite3.node'];
  await run('tar', ['-czf', join(folder, `${name}.tar.gz`), ...binary]);
  return { npm_config_better_sqlite3_local_prebuilds: folder };
}

/** Every package below a folder, as `name@version`. */
function installedIn(folder) {
  const modules = join(folder, 'node_modules');
  if (!existsSync(modules)) return [];
  return readdirSync(modules)
    .flatMap((name) => (name[0] === '@' ? readdirSync(join(modules, name)).map((inner) => `${name}/${inner}`) : name))
    .filter((name) => name[0] !== '.')
    .flatMap((name) => {
      const { version } = JSON.parse(readFileSync(join(modules, name, 'package.json'), 'utf8'));
      return [`${name}@${version}`, ...installedIn(join(modules, name))];
    });
}

const LOCKED = new Set(
  Object.entries(packages).map(([path, { version }]) => `${path.split('node_modules/').at(-1)}@${version}`),
);

test(
  `the documented install of the tarball works under npm ${NPM_VERSIONS}, with the locked libraries`,
  { timeout: 600_000 },
  async () => {
    const cwd = scratchFolder();
    await run('npm', ['pack', '--ignore-scripts', '--loglevel=error', '--pack-destination', cwd]);
    const [tarball] = readdirSync(cwd);
    // Without the settings that `npm run` passes down, as in an operator's shell.
    const inherited = Object.entries(process.env).filter(
      ([name]) => !/^npm_(?!config_(registry|userconfig))/.test(name),
    );
    const env = { ...Object.fromEntries(inherited), ...(await prebuiltSqlite()) };
    const email = 'maya@example.test';

    const commands = await Promise.all(
      NPM_VERSIONS.map(async (major) => {
        const [tools, prefix] = [scratchFolder(), scratchFolder()];
        await run('npm', ['install', '--prefix', tools, `npm@${major}`], { cwd, env });
        const documented = ['install', '--global', '--allow-scripts=better-sqlite3', `./${tarball}`];
        await run(join(tools, 'node_modules/.bin/npm'), [...documented, '--prefix', prefix], { cwd, env });
        const installed = installedIn(join(prefix, 'lib/node_modules/muster'));
        expect(installed.length).toBeGreaterThan(100);
        expect(installed.filter((name) => !LOCKED.has(name))).toEqual([]);
        const muster = join(prefix, 'bin/muster');
        const admin = ['admin', 'create', '--email', email, '--name', 'Maya Okafor'];
        execFileSync(muster, admin, { cwd, input: PASSWORD });
        return muster;
      }),
    );

    const muster = commands.at(-1);
    writeFileSync(join(cwd, 'staff.csv'), 'email,name\nana@example.test,Ana Ribeiro');
    expect(JSON.parse((await run(muster, ['import', 'staff.csv', '--json'], { cwd })).stdout).created).toBe(1);
    const server = await serveProcess({ MUSTER_PORT: '0' }, [muster], { cwd });
    onTestFinished(() => end(server.child));

    const page = await signedInPage(server, { email }, 'desktop');
    const failedRequests = [];
    page.on('response', (response) => response.status() >= 400 && failedRequests.push(response.url()));
    await page.reload();
    await goTo(page, 'Directory');
    await press(page, /Ana Ribeiro/);
    await press(page, 'Message');
    await field(page, /^Message/).fill('Welcome');
    await press(page, 'Send');
    await see(page, 'You: Welcome');
    await seeNo(page, 'sending');
    await goTo(page, 'Tasks');
    await press(page, 'New task');
    await field(page, 'Title').fill('Order gloves');
    await press(page, 'Create task');
    await press(page, 'Finish');
    await see(page, 'Reopen');
    expect(failedRequests).toEqual([]);
  },
);
