import { DEVICE_HEADER, timeZoneSchema, type SignedInDevice } from '@muster/contract';
import type { FastifyRequest } from 'fastify';
import type { UserRow } from '../../directory';
import { hashToken, isoTime, type Scope, type Tx, type UserActor } from '../../platform';
import { notifyAccount } from '../notices';

const MIN_KEY_LENGTH = 16;

export interface Device {
  hash: string;
  /** Whether it holds a secret of its own. Without one it is told apart only by what anyone could copy. */
  hasKey: boolean;
  name: string;
  address: string;
  isShared: boolean;
  /** The page that is asking, on a shared computer. */
  tab?: string;
  timeZone?: string;
  /** What a site device shows to prove that it is one. */
  siteToken?: string;
  /** Set once that has been checked. */
  siteDeviceId?: string;
}

declare module '../../platform/feature' {
  interface Feature {
    /** Gives the site device that holds this token to a new sign-in, or refuses. */
    takeSiteDevice?(tx: Tx, token: string): Promise<{ id: string; name: string }>;
  }
}

/** The device of a sign-in that is about to be made. A site device goes by the name that it was enrolled with. */
export async function takeDevice(tx: Tx, device: Device): Promise<Device> {
  if (device.siteToken === undefined) return device;
  const { id, name } = await tx.features.find((feature) => feature.takeSiteDevice)!.takeSiteDevice!(
    tx,
    device.siteToken,
  );
  return { ...device, name, siteDeviceId: id, isShared: false };
}

export const UNNAMED_DEVICE: Device = { hash: '', hasKey: false, name: 'Unknown device', address: '', isShared: false };

export function deviceOf({ headers, ip }: FastifyRequest): Device {
  const said = new URLSearchParams(String(headers[DEVICE_HEADER] ?? ''));
  const key = said.get('key') ?? '';
  const hasKey = key.length >= MIN_KEY_LENGTH;
  // The name goes into mail, where it must not pass for a link.
  const name = said.get('name')?.replace(/[^\p{L}\p{N} ]/gu, '');
  return {
    hash: hashToken(hasKey ? `key:${key}` : `agent:${headers['user-agent']}`),
    hasKey,
    name: [...(name?.trim() || UNNAMED_DEVICE.name)].slice(0, 60).join(''),
    address: ip.replace(/^::ffff:/, '').slice(0, 45),
    isShared: said.get('shared') === '1',
    tab: said.get('tab')?.slice(0, 64),
    timeZone: timeZoneSchema.safeParse(said.get('zone')).data,
    siteToken: said.get('site') ?? undefined,
  };
}

export const hasSignedInOn = async ({ db }: Scope, userId: string, device: Device) =>
  !!(await db
    .selectFrom('knownDevices')
    .select('userId')
    .where((row) => row.and({ userId, deviceHash: device.hash }))
    .executeTakeFirst());

/** Announces a device that is new to someone who has signed in before. */
export async function rememberDevice(tx: Tx, user: UserRow, device: Device): Promise<void> {
  if (user.lastSignInAt !== null && !(await hasSignedInOn(tx, user.id, device))) {
    await notifyAccount(tx, user, {
      title: 'New sign-in to your account',
      body: `${device.name}, from ${device.address}. If this was not you, sign it out and change your password.`,
    });
  }
  await tx.db
    .insertInto('knownDevices')
    .values({ userId: user.id, deviceHash: device.hash, lastSignInAt: tx.now() })
    .onConflict((known) => known.columns(['userId', 'deviceHash']).doUpdateSet({ lastSignInAt: tx.now() }))
    .execute();
}

export async function listDevices(
  scope: Scope,
  actor: UserActor,
  userId: string,
): Promise<{ items: SignedInDevice[] }> {
  const sessions = await scope.db
    .selectFrom('sessions')
    .selectAll()
    .where('userId', '=', userId)
    .where('endedAt', 'is', null)
    .where('expiresAt', '>', scope.now())
    .orderBy('rotatedAt', 'desc')
    .execute();
  return {
    items: sessions.map((session) => ({
      id: session.id,
      name: session.isShared ? `${session.deviceName} (shared)` : session.deviceName,
      address: session.address,
      signedInAt: isoTime(session.createdAt),
      lastUsedAt: isoTime(session.rotatedAt),
      isCurrent: session.id === actor.sessionId,
    })),
  };
}
