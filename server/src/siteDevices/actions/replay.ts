import { chatCommands, taskRoutes, type Attachment, type LeftItem, type Route } from '@muster/contract';
import { invalid, parseInput, withRetryCheck, type Context, type UserActor } from '../../platform';

/** What an outbox can hold. Nothing else is done in the name of someone who has left the device. */
const { create, update, setStatus, tick, comment, remove, restore } = taskRoutes;
const ROUTES: Route[] = [create, update, setStatus, tick, comment, remove, restore];

interface Arrival {
  files: Record<string, Attachment>;
  /** By the device's clock. Tasks compare it with the server's, to correct the time at which work was done. */
  sentAt: string;
}

function asSentNow(input: object, { files, sentAt }: Arrival): Record<string, unknown> {
  return JSON.parse(JSON.stringify(input), (key, value) => {
    if (key === 'sentAt') return sentAt;
    return typeof value === 'string' && Object.hasOwn(files, value) ? files[value]!.fileId : value;
  });
}

/** Runs the call's own handler, so that access is checked exactly as if its author had sent it now. */
export async function replayCall(
  ctx: Context,
  actor: UserActor,
  call: NonNullable<LeftItem['call']>,
  arrival: Arrival,
) {
  const input = asSentNow(call.input, arrival);
  if (call.name === chatCommands.send.event) {
    const commands = ctx.features.flatMap((feature) => feature.commands ?? []);
    const payload = parseInput(chatCommands.send.payload, input) as never;
    return commands.find(({ command }) => command === chatCommands.send)!.run({ ctx, actor, payload, socketId: '' });
  }

  const route = ROUTES.find(({ method, path }) => `${method} ${path}` === call.name);
  if (!route) throw invalid('This cannot be sent from a site device after a change of person.');
  const request = {
    actor,
    params: route.params && parseInput(route.params, input.params),
    query: route.query && parseInput(route.query, input.query ?? {}),
    body: route.body && parseInput(route.body, input.body ?? {}),
  };
  const handler = ctx.features.flatMap((feature) => feature.routes ?? []).find((it) => it.route === route)!;
  return handler.run({ ...request, ctx: withRetryCheck(ctx, route, request) } as never);
}
