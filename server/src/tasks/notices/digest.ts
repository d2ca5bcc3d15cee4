import { notify } from '../../notifications';
import type { Context, Tx } from '../../platform';

type Notice = Parameters<typeof notify>[2];
interface Held {
  userIds: string[];
  notice: Notice;
}

const heldIn = new WeakMap<Tx, Held[]>();

/** Notifies of one task, unless the transaction is part of a digest. */
export async function notifyOfTask(tx: Tx, userIds: string[], notice: Notice): Promise<void> {
  const held = heldIn.get(tx);
  if (held) held.push({ userIds, notice });
  else await notify(tx, userIds, notice);
}

function merged(notices: Notice[]): Notice {
  const first = notices[0]!;
  if (notices.length === 1) return first;
  return {
    ...first,
    targetType: 'tasks',
    targetId: first.containerId ?? first.actorId ?? first.targetId,
    title: first.title.replace(/\ba( new)? task(?!.*task)/i, `${notices.length}$1 tasks`),
    body: notices.map(({ body }) => body).join(', '),
    link: '/tasks',
  };
}

/** One notice for each wording and group, shared by the people to whom the same things happened. */
function digestOf(held: Held[]): Held[] {
  const placesOf = new Map<string, { userId: string; places: number[] }>();
  held.forEach(({ userIds, notice }, place) => {
    for (const userId of new Set(userIds)) {
      const key = `${userId} ${notice.containerId} ${notice.title}`;
      (placesOf.get(key) ?? placesOf.set(key, { userId, places: [] }).get(key)!).places.push(place);
    }
  });
  const digest = new Map<string, Held>();
  for (const { userId, places } of placesOf.values()) {
    const key = places.join();
    if (!digest.has(key)) digest.set(key, { userIds: [], notice: merged(places.map((at) => held[at]!.notice)) });
    digest.get(key)!.userIds.push(userId);
  }
  return [...digest.values()];
}

/** Gives `work` a `write` whose notifications wait for its end, so that 40 new tasks are announced once, not 40 times. */
export async function withDigest(ctx: Context, work: (write: Context['write']) => Promise<void>): Promise<void> {
  const committed: Held[] = [];
  try {
    await work((change) =>
      ctx.write((tx) => {
        const held: Held[] = [];
        heldIn.set(tx, held);
        tx.afterCommit(() => committed.push(...held));
        return change(tx);
      }),
    );
  } finally {
    for (const { userIds, notice } of digestOf(committed)) await ctx.write((tx) => notify(tx, userIds, notice));
  }
}
