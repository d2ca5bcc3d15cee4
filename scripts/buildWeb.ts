import { execSync } from 'node:child_process';
import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';

const FOLDER = 'dist/web';

execSync(`npx expo export --platform web --output-dir ../${FOLDER}`, {
  cwd: 'client',
  stdio: 'inherit',
  env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
});

const compressible = (await readdir(FOLDER, { recursive: true })).filter((name) => /\.(js|css|html|ttf)$/.test(name));
await Promise.all(
  compressible.map(async (name) => {
    const file = join(FOLDER, name);
    const bytes = await readFile(file);
    await writeFile(`${file}.br`, await promisify(brotliCompress)(bytes));
    await writeFile(`${file}.gz`, await promisify(gzip)(bytes));
  }),
);
