// Paths and bodies are written out as the manual of 0.1.0 shows them, since today's contract would follow a change.
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { MINUTE } from '@muster/contract';
import { TOTP } from 'otpauth';
import { io } from 'socket.io-client';
import { expect, onTestFinished, test } from 'vitest';
import { restore } from '../../src/backup';
import { readConfig } from '../../src/platform/config';
import { readKept, RELEASES } from '../fixtures/keptStore';
import { muster } from '../support/cli';
import { emptyStore, PASSWORD, scratchFolder, testServer } from '../support/testServer';

const PHONE_OF_RELEASE = 'client/tests/fixtures/0.1.0';

/** Calls such as `send('POST /tasks', body)`, which give the JSON or text of the answer, and `status` if it is refused. */
function program({ url }, token = undefined, headers = {}) {
  return async (request, body = undefined) => {
    const [method, path] = request.split(' ');
    const isJson = body && !(body instanceof FormData);
    const answer = await fetch(url + path, {
      method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(isJson && { 'content-type': 'application/json' }),
        ...headers,
      },
      body: isJson ? JSON.stringify(body) : body,
    });
    const content = await (answer.headers.get('content-type')?.includes('json') ? answer.json() : answer.text());
    return answer.ok ? content : { ...content, status: answer.status };
  };
}

function upload(name, text) {
  const form = new FormData();
  form.append('file', new Blob([text]), name);
  return form;
}

/** Every field of a schema, as a path such as `.items[].id`, with whether it is required. */
function fieldsOf(schema = {}, path = '') {
  return [
    ...Object.entries(schema.properties ?? {}).flatMap(([name, inner]) => [
      { path: `${path}.${name}`, parent: path, isRequired: schema.required?.includes(name) },
      ...fieldsOf(inner, `${path}.${name}`),
    ]),
    ...(schema.items ? fieldsOf(schema.items, `${path}[]`) : []),
    ...(schema.anyOf ?? schema.oneOf ?? []).flatMap((variant) => fieldsOf(variant, path)),
  ];
}

function fieldsOfApi({ paths }) {
  const operations = Object.entries(paths).flatMap(([path, methods]) =>
    Object.entries(methods).map(([method, operation]) => ({ name: `${method} ${path}`, ...operation })),
  );
  const fieldsIn = ({ content = {} } = {}, path) =>
    Object.values(content).flatMap(({ schema }) => fieldsOf(schema, path));
  return {
    inputs: operations.flatMap(({ name, parameters, requestBody }) => [
      { path: name },
      ...parameters.map((it) => ({ path: `${name}?${it.name}`, parent: name, isRequired: it.required })),
      ...fieldsIn(requestBody, name),
    ]),
    outputs: operations.flatMap(({ name, responses }) => fieldsIn(responses['2XX'], name)),
  };
}

test.each(RELEASES)(
  'every route and field that %s described remains, and no new input is required',
  async (release) => {
    const released = fieldsOfApi(readKept(release, 'openapi'));
    const today = fieldsOfApi(await program(await testServer())('GET /openapi.json'));
    const pathsOf = (fields) => new Set(fields.map(({ path }) => path));
    const absentFrom = (paths, fields) => [...pathsOf(fields)].filter((path) => !paths.has(path));
    expect(absentFrom(pathsOf(today.inputs), released.inputs)).toEqual([]);
    expect(absentFrom(pathsOf(today.outputs), released.outputs)).toEqual([]);
    const known = pathsOf(released.inputs);
    const required = ({ inputs }) =>
      inputs.filter(({ isRequired, parent }) => isRequired && known.has(parent.replace(/\[\]$/, '')));
    expect(absentFrom(pathsOf(required(released)), required(today))).toEqual([]);
  },
);

test('a sign-in of 0.1.0 refreshes after the upgrade, with its device key and a repeated attempt', async () => {
  const { madeAt, refreshToken, stored } = JSON.parse(readFileSync(`${PHONE_OF_RELEASE}/phone.json`, 'utf8'));
  const env = await emptyStore();
  await restore(readConfig(env), `${PHONE_OF_RELEASE}/server.muster`);
  const server = await testServer({ env, startAt: madeAt });
  const phone = program(server, undefined, { 'muster-device': `key=${JSON.parse(stored['device:key'])}` });
  const body = { refreshToken, attempt: 'a'.repeat(32) };
  await phone('POST /auth/refresh', body);
  const { accessToken } = await phone('POST /auth/refresh', body);
  expect(await program(server, accessToken)('GET /me')).toMatchObject({ email: 'ana.ribeiro@example.test' });
});

test('the steps of signing in are as 0.1.0 documented them', async () => {
  const server = await testServer();
  const anyone = program(server);
  const admin = program(server, await (await server.admin()).token());
  await admin('PUT /admin/sign-in-policy', { secondFactor: 'admins', idleHours: 72, totalDays: 30 });
  const email = 'ida@example.test';
  const made = await admin('POST /admin/users', { email, name: 'Ida Berg', roles: ['directoryAdmin'] });
  const first = await anyone('POST /auth/login', { email, password: made.temporaryPassword });
  const second = await anyone('POST /auth/continue', { ticket: first.ticket, newPassword: PASSWORD });
  const code = new TOTP({ secret: second.secret }).generate({ timestamp: server.now() });
  const { recoveryCodes } = await anyone('POST /auth/continue', { ticket: second.ticket, code });
  const third = await anyone('POST /auth/login', { email, password: PASSWORD });
  expect([first.step, second.step, third.step]).toEqual(['newPassword', 'enrol', 'code']);
  let tokens = await anyone('POST /auth/continue', { ticket: third.ticket, code: recoveryCodes[0] });

  const ida = (...call) => program(server, tokens.accessToken)(...call);
  const refresh = async () => (tokens = await anyone('POST /auth/refresh', { refreshToken: tokens.refreshToken }));
  await server.advance(16 * MINUTE);
  expect(await ida('GET /me')).toMatchObject({ status: 401, code: 'tokenExpired' });
  await refresh();
  expect(await ida('POST /me/second-factor/recovery-codes')).toMatchObject({ status: 403, code: 'confirmPassword' });
  await ida('POST /me/confirm', { password: PASSWORD, code: recoveryCodes[1] });
  await refresh();
  expect((await ida('POST /me/second-factor/recovery-codes')).recoveryCodes).toHaveLength(10);
});

test('the commands, imports and probes of 0.1.0 work as it documented them', async () => {
  const metricsToken = 'm'.repeat(16);
  const server = await testServer({ env: { MUSTER_METRICS_TOKEN: metricsToken } });
  const [file, email] = [join(scratchFolder(), 'staff.csv'), 'ida@example.test'];
  const [header, ana, wei] = [
    'E-mail,Name,Department',
    'ana@example.test,Ana Ribeiro,Yard',
    'wei@example.test,Wei Chen,',
  ];
  writeFileSync(file, [header, ana, wei].join('\n'));
  const run = async (args, input = '') => (await muster(args, server.settings, input)).stdout;
  await run(['admin', 'create', '--email', email, '--name', 'Ida Berg'], PASSWORD);
  expect(await run(['import', file, '--dry-run'])).toMatch(/^2 created, 0 updated, 0 unchanged, 0 problems\./);
  expect(await run(['import', file, '--json'])).toBe('{"created":2,"updated":0,"unchanged":0,"problems":[]}\n');

  const anyone = program(server);
  const ida = program(server, (await anyone('POST /auth/login', { email, password: PASSWORD })).accessToken);
  expect((await ida('GET /directory?q=rib+an&department=Yard')).items).toMatchObject([{ name: 'Ana Ribeiro' }]);
  const shorter = upload('staff.csv', [header, ana].join('\n'));
  const { absent } = await ida('POST /admin/imports?wholeList=true&dryRun=true', shorter);
  expect(await ida(`POST /admin/imports?wholeList=true&confirmAbsent=${absent}`, shorter)).toMatchObject({ absent: 1 });
  expect((await ida('GET /directory?q=wei')).items).toEqual([]);

  for (const path of ['/health', '/ready']) expect((await fetch(server.url + path)).status).toBe(200);
  const metrics = await program(server, metricsToken)('GET /metrics');
  for (const name of ['request_seconds', 'event_seconds', 'sockets', 'timed_work_delay_seconds'])
    expect(metrics).toContain(`# TYPE muster_${name}`);
});

test('the chat events, forms and task edits of 0.1.0 work as it documented them', async () => {
  const server = await testServer();
  const people = [await server.person('Ana Ribeiro', { roles: ['announcer'] }), await server.person('Wei Chen')];
  const [anaToken, weiToken] = await Promise.all(people.map(({ token }) => token()));
  const [ana, weiId] = [program(server, anaToken), people[1].id];
  const [anaSocket, weiSocket] = [anaToken, weiToken].map((token) =>
    io(server.url, { auth: { token }, transports: ['websocket'], forceNew: true }),
  );
  onTestFinished(() => [anaSocket, weiSocket].forEach((socket) => socket.close()));
  await Promise.all([anaSocket, weiSocket].map((socket) => socket.emitWithAck('sync', { cursors: {} })));
  const heard = {};
  weiSocket.onAny((event, record) => (heard[event] = record));
  const hears = (event, record) => expect.poll(() => heard[event]).toMatchObject(record);

  const { id: conversationId } = await ana('POST /conversations', { kind: 'group', name: 'Yard', memberIds: [weiId] });
  await hears('conversation:update', { id: conversationId, topics: [] });
  const { fileId } = await ana('POST /files', upload('notes.txt', 'Notes'));
  const message = { conversationId, clientId: 'one', body: 'Hello', mentions: [weiId], fileIds: [fileId] };
  const { data: sent } = await anaSocket.emitWithAck('message:send', message);
  expect((await anaSocket.emitWithAck('message:send', message)).data.id).toBe(sent.id);
  await hears('message:new', { id: sent.id, body: 'Hello', attachments: [{ fileId }] });
  await hears('notification:new', { kind: 'mention' });
  expect((await weiSocket.emitWithAck('read', { conversationId, messageId: sent.id })).ok).toBe(true);
  await ana(`DELETE /messages/${sent.id}`);
  await hears('message:update', { id: sent.id, deleted: true });
  await ana('POST /announcements', { title: 'Ice', body: 'The gate is closed.', priority: 'alert' });
  await hears('announcement:new', { title: 'Ice' });
  await hears('notification:new', { kind: 'alert', userId: null });

  const fields = [{ key: 'dates', label: 'Dates', type: 'dateRange', required: true }];
  const { id: templateId } = await ana('POST /forms', { title: 'Leave', fields, steps: [weiId], sharedWith: ['all'] });
  const { id } = await ana('POST /submissions', { templateId, answers: {}, draft: true });
  const submit = (end) =>
    ana('POST /submissions', { id, templateId, answers: { dates: { start: '2030-03-02', end } } });
  expect(Object.keys((await submit('2030-03-01')).fields)).toEqual(['answers.dates.end']);
  expect(await submit('2030-03-03')).toMatchObject({ id, state: 'pending' });
  await expect.poll(() => heard['submission:update']).toEqual({ id });

  const task = await ana('POST /tasks', {
    title: 'Count radios',
    assigneeUserId: weiId,
    checklist: [{ text: 'Bay 1' }],
  });
  const rename = (title) => ana(`PATCH /tasks/${task.id}`, { title, baseVersion: task.version });
  await rename('Count the radios');
  expect(await rename('Count all radios')).toMatchObject({
    status: 409,
    code: 'editConflict',
    conflicts: ['title'],
    task: { title: 'Count the radios' },
  });
});
