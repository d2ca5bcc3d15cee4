import type { UserRow } from '../../directory';
import type { Context, Scope, Tx } from '../../platform';

/** Says, inside the transaction that acts on it, whether the password was right and still is. */
export type PasswordVerdict = (tx: Tx) => Promise<boolean>;

/** How someone has just shown who they are. It is kept through each further step of the sign-in. */
export interface Proof {
  method: SignInMethod['name'];
  /** False when nothing says how long ago the person was checked. Sensitive changes then need more. */
  isFresh: boolean;
  hasSecondFactor?: boolean;
  /** The provider's name for its own session, by which it can end this one. */
  providerSession?: string;
}

/** One way of proving who you are. A feature offers its own in `signInMethods`. */
export interface SignInMethod {
  name: UserRow['signInMethod'] | 'passkey' | 'pin';
  /** As it reads in a sentence, such as "single sign-on". */
  label: string;
  isEnabled(scope: Scope): Promise<boolean>;
  /** For a method that takes a password. An `ApiError` that it throws reaches the person, and is no failed attempt. */
  checkPassword?(ctx: Context, user: UserRow, password: string): Promise<PasswordVerdict>;
  /** Whether another system locks the account by its own count of wrong passwords. */
  countsFailures?: boolean;
  /** For a password that Muster cannot reset: the help text that the admin wrote. */
  passwordHelp?(scope: Scope): Promise<string | undefined>;
}

declare module '../../platform/feature' {
  interface Feature {
    signInMethods?: SignInMethod[];
  }
}

const allMethods = ({ features }: Scope) => features.flatMap((feature) => feature.signInMethods ?? []);

export const methodOf = (scope: Scope, user: Pick<UserRow, 'signInMethod'>) =>
  allMethods(scope).find(({ name }) => name === user.signInMethod)!;

export const DEFAULT_PASSWORD_HELP = 'Ask your IT helpdesk to reset it.';

/** The help text about a forgotten work password, or null if nobody has such a password. */
export async function workPasswordHelp(scope: Scope): Promise<string | null> {
  const texts = [];
  for (const method of allMethods(scope)) {
    if (method.passwordHelp && (await method.isEnabled(scope))) texts.push(await method.passwordHelp(scope));
  }
  return texts.length === 0 ? null : (texts.find(Boolean) ?? DEFAULT_PASSWORD_HELP);
}
