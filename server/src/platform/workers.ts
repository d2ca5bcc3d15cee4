import { Worker, type WorkerOptions } from 'node:worker_threads';

/** Starts `NAME.worker.ts`, which lies beside the module at `callerUrl` both in the source and in the build. */
export function startWorker(name: string, callerUrl: string, options: WorkerOptions): Worker {
  if (!callerUrl.endsWith('.ts')) return new Worker(new URL(`./${name}.worker.js`, callerUrl), options);
  // Run from source, a worker does not inherit the TypeScript loader.
  const source = JSON.stringify(new URL(`./${name}.worker.ts`, callerUrl));
  const load = `import('tsx/esm/api').then((tsx) => (tsx.register(), import(${source})))`;
  return new Worker(load, { ...options, eval: true });
}
