import type { UserRow } from '../../directory';
import { forbidden, type Context, type Tx } from '../../platform';
import { requireNoWait, type Counters } from '../failures';
import { methodOf } from './index';
import { passwordMethod, passwordOf } from './password';
import { matchesHash } from './password/hashing';

const queues = new Map<string, Promise<unknown>>();

function oneAtATime<Result>(userId: string, work: () => Promise<Result>): Promise<Result> {
  const result = (queues.get(userId) ?? Promise.resolve()).then(work, work);
  queues.set(userId, result);
  return result.finally(() => queues.get(userId) === result && queues.delete(userId));
}

/** Checks a password wherever it is kept, then runs `settle` in a transaction with the verdict. */
export function tryPassword<Result>(
  ctx: Context,
  { user, password, counters }: { user: UserRow | undefined; password: string; counters: Counters },
  settle: (tx: Tx, isRight: boolean) => Promise<Result>,
): Promise<Result> {
  const method = user && methodOf(ctx, user);
  async function attempt() {
    await requireNoWait(ctx, counters);
    if (method && !(await method.isEnabled(ctx))) {
      throw forbidden(`You sign in with ${method.label}, which is turned off. Ask your administrator.`, 'methodOff');
    }
    // Every attempt costs one look-up and one hash, so its time does not reveal who has an account.
    if (method !== passwordMethod) await matchesHash((await passwordOf(ctx, ''))?.hash, password);
    const verdict = await method?.checkPassword?.(ctx, user!, password);
    return ctx.write(async (tx) => settle(tx, (await verdict?.(tx)) ?? false));
  }
  // A burst of guesses must not reach a directory before ours are counted, or it would lock the account there.
  return method?.countsFailures ? oneAtATime(user!.id, attempt) : attempt();
}
