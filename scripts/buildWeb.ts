import { execSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join, resolve, sep } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';
import { build } from 'esbuild';

const FOLDER = 'dist/web';
const CONTRACT_BUNDLE = resolve('contract/dist/index.js');

// Metro keeps unused code, which in zod is a tenth of the first download. esbuild leaves it out.
await build({ entryPoints: ['contract/src/index.ts'], outfile: CONTRACT_BUNDLE, bundle: true, format: 'esm' });

execSync(`npx expo export --platform web --output-dir ../${FOLDER}`, {
  cwd: 'client',
  stdio: 'inherit',
  env: { ...process.env, CONTRACT_BUNDLE, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
});

const exported = (await readdir(FOLDER, { recursive: true })).sort();

// These files are named by their content, so the worker changes, and browsers replace it, whenever one of them does.
const files = exported
  .filter((name) => /^(_expo|assets).*\.(js|css|ttf)$/.test(name))
  .map((name) => `/app/${name.replaceAll(sep, '/')}`);
const id = createHash('sha256').update(files.join()).digest('hex');
const worker = join(FOLDER, 'worker.js');
await writeFile(worker, `const RELEASE = ${JSON.stringify({ id, files })};\n${await readFile(worker, 'utf8')}`);

await Promise.all(
  exported
    .filter((name) => /\.(js|css|html|ttf)$/.test(name))
    .map(async (name) => {
      const file = join(FOLDER, name);
      const bytes = await readFile(file);
      await writeFile(`${file}.br`, await promisify(brotliCompress)(bytes));
      await writeFile(`${file}.gz`, await promisify(gzip)(bytes));
    }),
);
