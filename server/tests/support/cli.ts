import { execFile } from 'node:child_process';

/** Runs the built command line, and resolves to its exit code and output. */
export function muster(args, env, input = '') {
  return new Promise((resolve) => {
    const command = ['dist/server/muster.js', ...args];
    const options = { env: { PATH: process.env.PATH, ...env } };
    execFile(process.execPath, command, options, (error, stdout, stderr) =>
      resolve({ code: error?.code ?? 0, stdout, stderr }),
    ).stdin.end(input);
  });
}
