import type { PasskeyAssertion } from '@muster/contract';
import { recordAudit } from '../../audit';
import { accessPerson } from '../../directory';
import { invalid, type Context, type Tx, type UserActor } from '../../platform';
import { requireFullSignIn } from '../access';
import { confirmationCounters, settleAttempt, throwIfError } from '../failures';
import { tryCode } from '../methods/authenticator';
import { verifyAssertion } from '../methods/passkey/ceremonies';
import { secondFactorsOf } from '../methods/secondFactors';
import { tryPassword } from '../methods/tryPassword';

export const recordOwn = (tx: Tx, actor: UserActor, action: string) =>
  recordAudit(tx, { action, actor, subjectId: actor.id });

interface Confirmation {
  password?: string;
  /** Where a wrong password is reported. */
  field: string;
  code?: string;
  passkey?: PasskeyAssertion;
}

/** Asks as much as signing in does, and does `then` in the same transaction if all of it is right. */
export async function confirmIdentity(
  ctx: Context,
  actor: UserActor,
  { password, field, code, passkey }: Confirmation,
  then: (tx: Tx) => Promise<unknown>,
): Promise<void> {
  requireFullSignIn(actor);
  const spendPasskey = passkey && (await verifyAssertion(ctx, passkey));
  if (password === undefined) {
    if (!spendPasskey) throw invalid('Required', field);
    return ctx.write(async (tx) => {
      await spendPasskey(tx, actor.id);
      await then(tx);
    });
  }

  const attempt = { user: await accessPerson(ctx, actor.id), password, counters: confirmationCounters(actor.id) };
  const { isOn, accepts } = await secondFactorsOf(ctx, attempt.user);
  const needsCode = isOn && !spendPasskey;
  if (needsCode && !code) {
    throw invalid(
      accepts.app ? 'Enter the code from your authenticator app.' : 'Use your passkey, or enter a recovery code.',
      'code',
    );
  }
  const outcome = await tryPassword(ctx, attempt, async (tx, isRight) => {
    const user = await accessPerson(tx, actor.id);
    await spendPasskey?.(tx, actor.id);
    let error = await settleAttempt(
      tx,
      attempt.counters,
      isRight ? null : invalid('That is not your password.', field),
    );
    if (needsCode) error ??= await tryCode(tx, user, code!, accepts, (problem) => invalid(problem, 'code'));
    await (error ? recordOwn(tx, actor, 'signIn.confirmationFailed') : then(tx));
    return error;
  });
  throwIfError(outcome);
}
