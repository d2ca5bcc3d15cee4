import { readdir, rm } from 'node:fs/promises';
import { basename } from 'node:path';
import { build } from 'esbuild';
import { dependencies } from '../package.json';

const workers = (await readdir('server/src', { recursive: true }))
  .filter((path) => path.endsWith('.worker.ts'))
  .map((path) => ({ in: `server/src/${path}`, out: basename(path, '.ts') }));

await rm('dist/server', { recursive: true, force: true });
await build({
  entryPoints: [{ in: 'server/src/cli/main.ts', out: 'muster' }, ...workers],
  outdir: 'dist/server',
  bundle: true,
  platform: 'node',
  target: 'node20',
  format: 'esm',
  external: Object.keys(dependencies),
  banner: { js: '#!/usr/bin/env node' },
  logLevel: 'warning',
});
