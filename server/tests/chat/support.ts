import { randomUUID } from 'node:crypto';
import { chatCommands } from '@muster/contract';
import { createGroup } from '../support/groups';
import { testServer } from '../support/testServer';

export const draftFor = (chat, body, fields = {}) => ({
  conversationId: chat.id,
  clientId: randomUUID(),
  body,
  ...fields,
});

export const say = (live, chat, body, fields = {}) => live.send(chatCommands.send, draftFor(chat, body, fields));

export async function threePeople(options = {}) {
  const server = await testServer(options);
  return {
    server,
    ana: await server.person('Ana Ribeiro', { roles: ['announcer'], department: 'Operations' }),
    wei: await server.person('Wei Chen', { department: 'Finance' }),
    sam: await server.person('Sam Idowu'),
  };
}

/** Ana runs a group with Wei in it, and both are connected. Sam is outside. */
export async function depot(options = {}) {
  const people = await threePeople(options);
  const group = await createGroup(people.ana, [people.wei]);
  return { ...people, group, anaLive: await people.ana.connect(), weiLive: await people.wei.connect() };
}
