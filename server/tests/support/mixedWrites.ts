import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { chatCommands, chatRoutes, taskRoutes, trackingRoutes } from '@muster/contract';
import { expect } from 'vitest';
import { apiClient } from './apiClient';
import { createGroup } from './groups';

const RETRY_LIMIT_MS = 60_000;

/**
 * People who keep sending messages, tasks and comments to one group, retrying as the app does, on whichever server
 * `urls` offers. `finish` stops them and checks that the store holds each acknowledged write exactly once.
 */
export async function startMixedWrites(people, urls) {
  const acknowledged = { messages: [], tasks: [], comments: [] };
  let turn = 0;
  const clients = await Promise.all(
    people.map(async (person) => {
      const token = await person.token();
      return apiClient(
        () => urls()[turn++ % urls().length],
        async () => token,
      );
    }),
  );
  const group = await createGroup(clients[0], people);
  const thread = await clients[0].call(taskRoutes.create, { body: { title: 'Thread', assigneeGroupId: group.id } });
  let isRunning = true;

  async function insist(write) {
    for (const deadline = Date.now() + RETRY_LIMIT_MS; ; await sleep(25)) {
      try {
        return await write();
      } catch (error) {
        if (error.status < 500 || Date.now() > deadline) throw error;
      }
    }
  }

  async function keepWriting(client) {
    let live;
    async function say(id) {
      if (!live?.socket.connected) live = await client.connect();
      await live.send(chatCommands.send, { conversationId: group.id, clientId: id, body: id });
    }
    const writes = {
      messages: say,
      tasks: (id) => client.call(taskRoutes.create, { body: { id, title: id, assigneeGroupId: group.id } }),
      comments: (id) => client.call(taskRoutes.comment, { params: thread, body: { id, body: id } }),
    };
    while (isRunning) {
      for (const [kind, write] of Object.entries(writes)) {
        const id = randomUUID();
        await insist(() => write(id));
        acknowledged[kind].push(id);
      }
      await sleep(10);
    }
    live?.socket.disconnect();
  }

  const writers = Promise.all(clients.map(keepWriting));
  return {
    /** Resolves once more writes have been acknowledged. */
    async progress() {
      const before = acknowledged.comments.length;
      await Promise.race([
        writers,
        expect
          .poll(() => acknowledged.comments.length, { timeout: RETRY_LIMIT_MS })
          .toBeGreaterThan(before + people.length),
      ]);
    },
    async finish() {
      isRunning = false;
      await writers;
      const stored = async (route, input, field) =>
        (await insist(() => clients[0].all(route, input))).map((record) => record[field] ?? record.body).sort();
      // Each of the group's tasks has one card in its chat.
      expect(await stored(chatRoutes.messages, { params: group }, 'taskId')).toEqual(
        [...acknowledged.messages, ...acknowledged.tasks, thread.id].sort(),
      );
      expect(await stored(trackingRoutes.list, { query: { filter: 'team' } }, 'title')).toEqual(
        [...acknowledged.tasks, 'Thread'].sort(),
      );
      expect(await stored(taskRoutes.comments, { params: thread }, 'body')).toEqual(acknowledged.comments.sort());
      return Object.values(acknowledged).flat().length;
    },
  };
}
