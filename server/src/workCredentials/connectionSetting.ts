import type { EditBase } from '@muster/contract';
import { z } from 'zod';
import type { SignInMethod } from '../accounts';
import { recordAudit } from '../audit';
import { accessPerson } from '../directory';
import { conflict, defineSetting, invalid, mergeEdit, type Scope, type Tx, type UserActor } from '../platform';

export interface Connection<Settings> {
  settings: Settings;
  secret: string;
}

/**
 * Settings for one of the organisation's own systems, with a sealed secret. The secret is only ever sent to the
 * destination that it was typed for, so an admin cannot read it by pointing the settings at a server of their own.
 */
export function connectionSetting<Settings extends { enabled: boolean; passwordHelp: string }>(
  { name, label }: { name: 'ldap' | 'oidc'; label: string },
  secretField: string,
  destinationOf: (settings: Settings) => string,
) {
  const stored = defineSetting(
    name,
    z.object({ settings: z.custom<Settings>().optional(), sealed: z.string().default('') }),
  );

  /** Completes what an admin typed with the stored secret. */
  async function complete(scope: Scope, settings: Settings, typed?: string): Promise<Connection<Settings>> {
    if (typed) return { settings, secret: typed };
    const before = await stored.read(scope);
    if (!before.settings) throw invalid('Required', secretField);
    if (destinationOf(before.settings) !== destinationOf(settings)) {
      throw invalid('Enter this again, since the server has changed.', secretField);
    }
    return { settings, secret: scope.secrets.unseal(before.sealed) };
  }

  return {
    complete,
    /** The part of a sign-in method that follows from its settings. */
    method: {
      name,
      label,
      isEnabled: async (scope) => !!(await stored.read(scope)).settings?.enabled,
      passwordHelp: async (scope) => (await stored.read(scope)).settings?.passwordHelp,
    } satisfies SignInMethod,
    read: async (scope: Scope) => (await stored.read(scope)).settings ?? null,
    async whenEnabled(scope: Scope): Promise<Connection<Settings> | undefined> {
      const { settings, sealed } = await stored.read(scope);
      return settings?.enabled ? { settings, secret: scope.secrets.unseal(sealed) } : undefined;
    },
    async save(tx: Tx, actor: UserActor, edit: Settings & { base?: EditBase }, typed?: string): Promise<Settings> {
      await tx.lock(`setting:${name}`);
      const settings = mergeEdit((await stored.read(tx)).settings ?? {}, edit) as Settings;
      if (typed && destinationOf(settings) !== destinationOf(edit)) {
        throw conflict('Someone changed the server after you opened this page. Reload it, and enter the secret again.');
      }
      if (!settings.enabled && (await accessPerson(tx, actor.id)).signInMethod === name) {
        throw conflict('You sign in this way yourself. Turn it off as an admin who has a Muster password.');
      }
      const { secret } = await complete(tx, settings, typed);
      await stored.write(tx, { settings, sealed: tx.secrets.seal(secret) });
      const details = { enabled: settings.enabled, server: destinationOf(settings), secretChanged: !!typed };
      await recordAudit(tx, { action: `settings.${name}`, actor, details });
      return settings;
    },
  };
}
