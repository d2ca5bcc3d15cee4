const { mkdir, writeFile } = require('node:fs/promises');
const { dirname, join } = require('node:path');
const { withDangerousMod } = require('expo/config-plugins');

/** Writes a file under android/app/src. */
module.exports = (config, path, text) =>
  withDangerousMod(config, [
    'android',
    async (mod) => {
      const file = join(mod.modRequest.platformProjectRoot, 'app/src', path);
      await mkdir(dirname(file), { recursive: true });
      await writeFile(file, text);
      return mod;
    },
  ]);
