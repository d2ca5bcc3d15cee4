import { callCommands, callRoutes, notificationRoutes } from '@muster/contract';
import { onTestFinished } from 'vitest';

/** A person with a socket, and the call commands as methods. */
export async function online(person) {
  const live = await person.connect();
  onTestFinished(() => void live.socket.disconnect());
  const about =
    (command) =>
    (call, rest = {}) =>
      live.send(command, { callId: call.id, ...rest });
  return {
    ...person,
    live,
    start: (chat, rest = {}) => live.send(callCommands.start, { conversationId: chat.id, kind: 'voice', ...rest }),
    accept: about(callCommands.accept),
    decline: about(callCommands.decline),
    leave: about(callCommands.leave),
    alive: about(callCommands.alive),
    signal: about(callCommands.signal),
    invite: (call, people) => about(callCommands.invite)(call, { userIds: people.map(({ id }) => id) }),
    connectMedia: (call, rest = {}) => about(callCommands.connect)(call, { muted: false, camera: false, ...rest }),
    fetchCall: (call) => person.call(callRoutes.get, { params: call }),
    heard: (event) => live.records(event).map(({ id }) => id),
    missedCalls: async () => (await person.all(notificationRoutes.list)).filter(({ kind }) => kind === 'call'),
  };
}

export const statusOf = (call, { id }) => call.attendees.find(({ person }) => person.id === id)?.status;
