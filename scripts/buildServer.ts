import { rm } from 'node:fs/promises';
import { build } from 'esbuild';
import { dependencies } from '../package.json';

await rm('dist/server', { recursive: true, force: true });
await build({
  entryPoints: { muster: 'server/src/cli/main.ts' },
  outdir: 'dist/server',
  bundle: true,
  platform: 'node',
  target: 'node20',
  format: 'esm',
  external: Object.keys(dependencies),
  banner: { js: '#!/usr/bin/env node' },
  logLevel: 'warning',
});
