// Runs the server and Metro, each reloading on change, behind one address so that the sign-in cookie works.
import { spawn } from 'node:child_process';
import { createServer, request, type IncomingMessage } from 'node:http';
import { connect } from 'node:net';

const HOST = '127.0.0.1';
const PORT = Number(process.env.MUSTER_PORT ?? 8080);
const [METRO_PORT, API_PORT] = [PORT + 1, PORT + 2];

const run = (args: string[], cwd: string, env: object) =>
  spawn(process.execPath, args, { cwd, stdio: ['ignore', 'inherit', 'inherit'], env: { ...process.env, ...env } });

const children = [
  run(['--import', 'tsx', '--watch', 'server/src/cli/main.ts', 'serve'], '.', {
    MUSTER_HOST: HOST,
    MUSTER_PORT: API_PORT,
    MUSTER_PUBLIC_URL: `http://${HOST}:${PORT}`,
  }),
  run(['../node_modules/expo/bin/cli', 'start', '--localhost', '--port', String(METRO_PORT)], 'client', {
    EXPO_OFFLINE: 1,
    EXPO_NO_TELEMETRY: 1,
    // Otherwise Expo downloads a debugger, offline or not.
    EXPO_UNSTABLE_HEADLESS: 1,
  }),
];
process.on('exit', () => children.forEach((child) => child.kill()));
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => process.exit());

const METRO_PATHS = /^\/(assets|_expo|node_modules|hot|message|symbolicate)|\.(bundle|map)\b/;
/** In development the app's pages have no `/app` prefix, so they are told from API routes by what the browser asks for. */
const isPage = ({ url = '/', headers }: IncomingMessage) =>
  headers.accept?.includes('text/html') && !/^\/(auth|files|openapi)/.test(url);
const targetOf = (incoming: IncomingMessage) =>
  isPage(incoming) || METRO_PATHS.test(incoming.url ?? '')
    ? { host: 'localhost', port: METRO_PORT }
    : { host: HOST, port: API_PORT };

createServer((incoming, outgoing) => {
  const { method, url: path, headers } = incoming;
  if (path?.startsWith('/app')) return void outgoing.writeHead(302, { location: path.replace(/^\/app\/*/, '/') }).end();
  const forwarded = request({ ...targetOf(incoming), method, path, headers }, (answer) =>
    answer.pipe(outgoing.writeHead(answer.statusCode!, answer.headers)),
  );
  incoming.pipe(forwarded.on('error', () => outgoing.destroy()));
})
  .on('upgrade', (incoming, socket) => {
    const target = connect(targetOf(incoming)).on('error', () => socket.destroy());
    const headers = Object.entries(incoming.headers).map(([name, value]) => `${name}: ${value}\r\n`);
    target.write(`GET ${incoming.url} HTTP/1.1\r\n${headers.join('')}\r\n`);
    socket
      .on('error', () => target.destroy())
      .pipe(target)
      .pipe(socket);
  })
  .listen(PORT, HOST);
