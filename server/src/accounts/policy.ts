import type { IncomingHttpHeaders } from 'node:http';
import {
  ADMINS_AND_HELPDESK,
  DAY,
  HOUR,
  MINUTE,
  SECOND,
  SHARED_COMPUTER_IDLE_MS,
  signInPolicySchema,
  type SignInPolicy,
} from '@muster/contract';
import { z } from 'zod';
import { rolesOf, type UserRow } from '../directory';
import { defineSetting, forbidden, type Config, type Scope } from '../platform';
import type { SessionRow } from './tables';

const SHARED_COMPUTER_TOTAL_MS = 12 * HOUR;
/** How long a shared computer's last tab may be away, since a reload looks like closing at first. */
const RELOAD_MS = 15 * SECOND;
/** A site device ends an idle sign-in itself. The server waits longer, for one that is in use without a network. */
const SITE_DEVICE_GRACE_MS = HOUR;
const LOOPBACK = /^(localhost|127(\.\d+){3}|\[?::1\]?)$/;
const FORWARDING_HEADERS = ['forwarded', 'x-forwarded-for', 'x-forwarded-host', 'x-real-ip'];

export const organisationSetting = defineSetting('organisation', z.object({ name: z.string().default('Muster') }));
export const policySetting = defineSetting('signInPolicy', signInPolicySchema.partial());

const isLocalTrial = ({ host, publicUrl, trustProxy }: Config) =>
  LOOPBACK.test(host) && !trustProxy && LOOPBACK.test(new URL(publicUrl).hostname);

/** A trial's admins need no second factor, so a proxy or tunnel must not open it to the world unnoticed. */
export function refuseForwardedTrial({ config }: Scope, headers: IncomingHttpHeaders): void {
  if (FORWARDING_HEADERS.some((name) => name in headers) && isLocalTrial(config)) {
    throw forbidden('This server is set up for local use. Behind a proxy, set MUSTER_PUBLIC_URL.', 'localOnly');
  }
}

export async function readPolicy(scope: Scope): Promise<SignInPolicy> {
  const stored = await policySetting.read(scope);
  return {
    secondFactor: stored.secondFactor ?? (isLocalTrial(scope.config) ? 'optional' : 'admins'),
    adminsNeedPasskey: stored.adminsNeedPasskey ?? false,
    idleHours: stored.idleHours ?? 14 * 24,
    totalDays: stored.totalDays ?? 30,
    siteDeviceIdleMinutes: stored.siteDeviceIdleMinutes ?? 5,
    linkedStaffPins: stored.linkedStaffPins ?? false,
    leadsCanHelp: stored.leadsCanHelp ?? false,
  };
}

export const isAdminOrHelpdesk = (user: UserRow) => ADMINS_AND_HELPDESK.some((role) => rolesOf(user).includes(role));

export const needsSecondFactor = ({ secondFactor }: SignInPolicy, user: UserRow) =>
  secondFactor === 'everyone' || (secondFactor === 'admins' && isAdminOrHelpdesk(user));

export function endOfSession(
  policy: SignInPolicy,
  session: Pick<SessionRow, 'createdAt' | 'rotatedAt' | 'isShared' | 'closedAt' | 'siteDeviceId'>,
) {
  const [idle, total] = session.siteDeviceId
    ? [policy.siteDeviceIdleMinutes * MINUTE + SITE_DEVICE_GRACE_MS, SHARED_COMPUTER_TOTAL_MS]
    : session.isShared
      ? [SHARED_COMPUTER_IDLE_MS, SHARED_COMPUTER_TOTAL_MS]
      : [policy.idleHours * HOUR, policy.totalDays * DAY];
  return Math.min(session.rotatedAt + idle, session.createdAt + total, (session.closedAt ?? Infinity) + RELOAD_MS);
}
