import { connect as connectPlain, isIP, type Socket } from 'node:net';
import { connect as connectTls, type ConnectionOptions } from 'node:tls';
import { SECOND } from '@muster/contract';
import { Client, ResultCodeError } from 'ldapts';
import { conflict } from '../../platform';
import { explainNetworkFault } from '../networkFaults';
import type { LdapConnection } from './settings';

const CONNECT_TIMEOUT_MS = 5 * SECOND;
/** Below the client's own time-out, so that someone signing in hears why. */
export const SIGN_IN_TIMEOUT_MS = 5 * SECOND;
export const SYNC_TIMEOUT_MS = 60 * SECOND;

/** The directory could not be used. The message is for an admin. */
export class DirectoryFault extends Error {}

export function refuseDirectoryFault(error: unknown): never {
  throw error instanceof DirectoryFault ? conflict(error.message, 'directoryFault') : error;
}

const RESULT_MESSAGES: Record<number, string> = {
  4: 'The directory limits how many entries the service account may read, even in pages. Raise that limit.',
  10: 'The base DN is held by another server, and referrals are not followed. Check it, or use a global catalogue.',
  11: 'The directory limits how many entries the service account may read, or pages of 500. Raise that limit.',
  32: 'The base DN does not exist, or the service account may not read it.',
  34: 'The service account or the base DN is not a valid DN.',
  49: 'The directory refused the service account or its password.',
  50: 'The service account may not search the directory.',
};

function explain(error: unknown, host: string): string {
  if (!(error instanceof ResultCodeError)) return explainNetworkFault(error, host);
  return RESULT_MESSAGES[error.code] ?? `The directory answered: ${error.message.replaceAll('\0', '')}`;
}

/** ldapts reconnects by itself after a drop, unbound and without StartTLS, so it gets one connection and no more. */
function onlyOnce<Args extends unknown[]>(open: (...args: Args) => Socket) {
  let used = false;
  return (...args: Args) => {
    if (used) throw new Error('The connection was closed');
    used = true;
    return open(...args);
  };
}

/** Runs `work` as the service account, over verified TLS: from the start for ldaps://, by StartTLS for ldap://. */
export async function withDirectory<Result>(
  { settings, secret }: LdapConnection,
  timeout: number,
  work: (client: Client) => Promise<Result>,
): Promise<Result> {
  const { protocol, hostname, host: address } = new URL(settings.url);
  const host = hostname.replace(/^\[|\]$/g, '');
  const tls = { host, servername: isIP(host) ? undefined : host, ca: settings.caCertificate || undefined };

  /** ldapts sets no time limit on the handshake that follows StartTLS. */
  function handshake(target: number | ConnectionOptions) {
    const socket = connectTls({ ...tls, ...(typeof target === 'number' ? { port: target } : target) }).setNoDelay();
    const timer = setTimeout(() => socket.destroy(new Error('Handshake timed out')), CONNECT_TIMEOUT_MS).unref();
    return socket.once('secureConnect', () => clearTimeout(timer)).once('close', () => clearTimeout(timer));
  }

  const client = new Client({
    url: settings.url,
    timeout,
    connectTimeout: CONNECT_TIMEOUT_MS,
    createConnection: onlyOnce((port: number) => connectPlain(port, host)) as typeof connectPlain,
    createSecureConnection: onlyOnce(handshake) as typeof connectTls,
  });
  try {
    if (protocol === 'ldap:') {
      await client.startTLS().catch((error: unknown) => {
        if (!(error instanceof ResultCodeError)) throw error;
        throw new DirectoryFault(`${address} does not offer StartTLS. Passwords are never sent unencrypted.`);
      });
    }
    await client.bind(settings.bindDn, secret);
    return await work(client);
  } catch (error) {
    throw error instanceof DirectoryFault ? error : new DirectoryFault(explain(error, address), { cause: error });
  } finally {
    void client.unbind().catch(() => {});
  }
}
