import { deepStrictEqual } from 'node:assert';
import { fillPath, StreamFollower, syncCommands } from '@muster/contract';
import { io } from 'socket.io-client';

/** An answer must hold exactly what the contract says: an extra field would be a leak. */
function checked(definition, answer) {
  if (definition.response) deepStrictEqual(answer, definition.response.parse(answer));
  return answer;
}

/** Calls the contract's routes over HTTP. `token` gives the bearer token, if there is one. */
export function apiClient(baseUrl, token = async () => undefined) {
  /** Resolves to the status and body, whatever they are. `file` is `{name, content}`. */
  async function attempt(route, { params, query = {}, body, file, headers = {} } = {}) {
    const search = new URLSearchParams(Object.entries(query).filter(([, value]) => value !== undefined));
    const form = file && new FormData();
    form?.append('file', new Blob([file.content]), file.name);
    const bearer = await token();
    const response = await fetch(`${baseUrl()}${fillPath(route, params)}?${search}`, {
      method: route.method,
      redirect: 'manual',
      headers: {
        ...(bearer && { authorization: `Bearer ${bearer}` }),
        ...(body && { 'content-type': 'application/json' }),
        ...headers,
      },
      body: form ?? (body && JSON.stringify(body)),
    });
    const isJson = response.headers.get('content-type')?.includes('application/json');
    const answer = await (isJson ? response.json() : response.text());
    return { status: response.status, headers: response.headers, body: response.ok ? checked(route, answer) : answer };
  }

  /** Resolves to the answer, and throws on a refusal. */
  async function call(route, input) {
    const { status, body } = await attempt(route, input);
    if (status >= 400)
      throw Object.assign(new Error(`${route.method} ${route.path}: ${status} ${body.message}`), { status, body });
    return body;
  }

  /** Every item of a paged list. */
  async function all(route, input = {}, cursor = undefined) {
    const { items, next } = await call(route, { ...input, query: { ...input.query, cursor } });
    return next ? [...items, ...(await all(route, input, next))] : items;
  }

  /** A socket that is caught up. `received` collects events as the app would apply them; pass `cursors` to resume. */
  async function connect(cursors = {}) {
    const socket = io(baseUrl(), {
      auth: { token: await token() },
      transports: ['websocket'],
      forceNew: true,
      reconnection: false,
    });
    const received = [];
    const collect = (event, record) => received.push({ event, record });
    const follower = new StreamFollower({ ...cursors }, collect);
    socket.onAny((event, record, position) =>
      position ? follower.receive(event, record, position) : collect(event, record),
    );
    await new Promise((resolve, reject) => socket.once('connect', resolve).once('connect_error', reject));
    const attempt = (command, payload) => socket.timeout(20_000).emitWithAck(command.event, payload);
    async function send(command, payload) {
      const answer = await attempt(command, payload);
      if (!answer.ok) throw Object.assign(new Error(`${command.event}: ${answer.error.message}`), answer.error);
      return checked(command, answer.data);
    }
    const catchUp = () => follower.catchUp((known) => send(syncCommands.catchUp, { cursors: known }));
    const { reset, lost } = await catchUp();
    const records = (event) => received.filter((it) => it.event === event).map((it) => it.record);
    return { socket, follower, received, records, attempt, send, catchUp, reset, lost };
  }

  return { attempt, call, all, connect, token };
}
