import type { ServerEventName, ServerEvents } from '@muster/contract';

type Listener = (record: never) => void;

const listeners = new Map<string, Set<Listener>>();

/** Listens for an event, whether it arrives live or through a catch-up. Returns how to stop. */
export function onServerEvent<Event extends ServerEventName>(
  event: Event,
  listener: (record: ServerEvents[Event]) => void,
) {
  const forEvent = listeners.get(event) ?? new Set();
  listeners.set(event, forEvent.add(listener));
  return () => void forEvent.delete(listener);
}

export function dispatchServerEvent(event: string, record: unknown): void {
  listeners.get(event)?.forEach((listener) => listener(record as never));
}
