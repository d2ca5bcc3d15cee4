import { isIP } from 'node:net';
import { z } from 'zod';
import { conflict, readSettings, type Scope } from '../../../platform';

const FINGERPRINT = /^[\da-f]{2}(:[\da-f]{2}){31}$/i;

const phoneAppsSchema = z.object({
  MUSTER_IOS_APP_ID: z
    .string()
    .regex(/^\w{10}\.[\w.-]+$/, 'must be a team ID and a bundle ID, such as ABCDE12345.org.muster.app')
    .optional(),
  MUSTER_ANDROID_PACKAGE: z
    .string()
    .regex(/^\w+(\.\w+)+$/, 'must be a name such as org.muster.app')
    .default('org.muster.app'),
  MUSTER_ANDROID_FINGERPRINTS: z
    .string()
    .transform((list) =>
      list
        .toUpperCase()
        .split(/[\s,]+/)
        .filter(Boolean),
    )
    .refine(
      (list) => list.every((it) => FINGERPRINT.test(it)),
      'must be SHA-256 fingerprints such as 14:6D:…:E5, with commas between',
    )
    .default([]),
});

/** The organisation's own builds of the phone app. */
export function phoneApps({ config }: Scope) {
  const settings = readSettings(phoneAppsSchema, config.env);
  return {
    iosAppId: settings.MUSTER_IOS_APP_ID,
    androidPackage: settings.MUSTER_ANDROID_PACKAGE,
    androidFingerprints: settings.MUSTER_ANDROID_FINGERPRINTS,
  };
}

/** The domain that passkeys are tied to. WebAuthn needs a host name, and HTTPS unless it is localhost. */
export function passkeyDomain({ config }: Scope): string | null {
  const { protocol, hostname } = new URL(config.publicUrl);
  const isSecure = protocol === 'https:' || hostname === 'localhost' || hostname.endsWith('.localhost');
  return isSecure && !isIP(hostname.replace(/^\[|\]$/g, '')) ? hostname : null;
}

export function requirePasskeyDomain(scope: Scope): string {
  const domain = passkeyDomain(scope);
  if (domain) return domain;
  throw conflict('Passkeys need MUSTER_PUBLIC_URL to be an https address with a host name.', 'noPasskeys');
}

/** An iOS app signs as the domain, without any port, and an Android app as the hash of its certificate. */
export function allowedOrigins(scope: Scope): string[] {
  const { origin, hostname } = new URL(scope.config.publicUrl);
  const { iosAppId, androidFingerprints } = phoneApps(scope);
  const hashes = androidFingerprints.map((it) => Buffer.from(it.replaceAll(':', ''), 'hex').toString('base64url'));
  return [
    origin,
    ...(iosAppId ? [`https://${hostname}`] : []),
    ...hashes.map((hash) => `android:apk-key-hash:${hash}`),
  ];
}

export function presentPasskeySupport(scope: Scope) {
  if (!passkeyDomain(scope)) return null;
  const { iosAppId, androidFingerprints } = phoneApps(scope);
  return { origin: new URL(scope.config.publicUrl).origin, ios: !!iosAppId, android: androidFingerprints.length > 0 };
}
