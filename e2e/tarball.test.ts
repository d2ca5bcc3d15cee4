import { execFile, execFileSync } from 'node:child_process';
import { cpSync, readdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { expect, onTestFinished, test } from 'vitest';
import { end, serveProcess } from '../server/tests/support/processes';
import { PASSWORD, scratchFolder } from '../server/tests/support/testServer';
import { field, goTo, press, see, seeNo, signedInPage } from './support/browser';

const run = promisify(execFile);

test(
  'the packed tarball installs a muster command that does the main job outside the checkout',
  { timeout: 480_000 },
  async () => {
    const cwd = scratchFolder();
    await run('npm', ['pack', '--ignore-scripts', '--pack-destination', cwd]);
    const [tarball] = readdirSync(cwd);
    writeFileSync(join(cwd, 'package.json'), '{}');
    await run('npm', ['install', '--prefer-offline', '--no-audit', '--ignore-scripts', `./${tarball}`], { cwd });

    // The one install script fetches or compiles this binary. The checkout's copy saves a minute or two.
    const binary = 'node_modules/better-sqlite3/build/Release/better_sqlite3.node';
    cpSync(binary, join(cwd, binary));

    const muster = join(cwd, 'node_modules/.bin/muster');
    const email = 'maya@example.test';
    execFileSync(muster, ['admin', 'create', '--email', email, '--name', 'Maya Okafor'], { cwd, input: PASSWORD });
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
