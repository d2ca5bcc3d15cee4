import { execFile } from 'node:child_process';

/** Runs the command line from source, and resolves to its exit code and output. */
export function muster(args, env, input = '') {
  return new Promise((resolve) => {
    const command = ['--import', 'tsx', 'server/src/cli/main.ts', ...args];
    const options = { env: { PATH: process.env.PATH, ...env } };
    execFile(process.execPath, command, options, (error, stdout, stderr) =>
      resolve({ code: error?.code ?? 0, stdout, stderr }),
    ).stdin.end(input);
  });
}
