import type { EnrolledDevice, HelpedPerson, SiteDevice } from '@muster/contract';
import { readPolicy } from '../accounts';
import { presentPersonRef, type UserRow } from '../directory';
import { optionalIsoTime, type Scope } from '../platform';
import type { OwnDevice } from './access';
import type { SiteDeviceRow } from './tables';

export const presentDevice = (device: SiteDeviceRow): SiteDevice => ({
  id: device.id,
  name: device.name,
  enrolledAt: optionalIsoTime(device.enrolledAt),
  codeExpiresAt: optionalIsoTime(device.codeExpiresAt),
  lastUsedAt: optionalIsoTime(device.lastUsedAt),
  reportedAt: optionalIsoTime(device.reportedAt),
});

export async function presentOwnDevice(scope: Scope, { name, siteName }: OwnDevice): Promise<EnrolledDevice> {
  return { name, siteName, idleMinutes: (await readPolicy(scope)).siteDeviceIdleMinutes };
}

export const presentHelpedPerson = (
  user: UserRow & { isLocked: number; pinDigits: number | null; askedAt: number | null },
): HelpedPerson => ({
  ...presentPersonRef(user),
  username: user.username,
  siteName: user.siteName,
  isLocked: user.isLocked === 1,
  hasPin: user.pinDigits !== null,
  askedAt: optionalIsoTime(user.askedAt),
});
