import { createCipheriv, createDecipheriv, createHash, createHmac, hkdfSync } from 'node:crypto';
import { randomBytes, timingSafeEqual } from 'node:crypto';
import { existsSync, linkSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import type { Config } from './config';

export const KEY_FILE = 'secret.key';
const NONCE_BYTES = 12;
const TAG_BYTES = 16;

export const randomToken = () => randomBytes(32).toString('base64url');
/** For random tokens only. Passwords need a slow hash. */
export const hashToken = (token: string) => createHash('sha256').update(token).digest('base64url');

export function isSameSecret(given: string, expected: string): boolean {
  const [a, b] = [Buffer.from(given), Buffer.from(expected)];
  return a.length === b.length && timingSafeEqual(a, b);
}

export type Secrets = ReturnType<typeof loadSecrets>;

function readOrCreateKey(file: string): string {
  if (!existsSync(file)) {
    // Linking a finished file means that processes starting together all read the same whole key.
    const draft = `${file}.${randomToken()}`;
    writeFileSync(draft, randomToken(), { mode: 0o600, flush: true });
    try {
      linkSync(draft, file);
    } catch (error) {
      if (!existsSync(file)) throw error;
    } finally {
      rmSync(draft);
    }
  }
  return readFileSync(file, 'utf8').trim();
}

export const replaceKey = (dataDir: string, key: string) =>
  writeFileSync(join(dataDir, KEY_FILE), key, { mode: 0o600, flush: true });

/** The key stays outside the database, so a copy of the database alone neither signs in nor opens stored secrets. */
export function loadSecrets({ dataDir, secretKey }: Config) {
  const key = secretKey ?? readOrCreateKey(join(dataDir, KEY_FILE));
  const derive = (use: string) => Buffer.from(hkdfSync('sha256', key, '', use, 32));
  const [signingKey, sealingKey] = [derive('sign'), derive('seal')];
  return {
    key,
    sign: (purpose: string, text: string) =>
      createHmac('sha256', signingKey).update(`${purpose}\n${text}`).digest('base64url'),
    seal(text: string): string {
      const nonce = randomBytes(NONCE_BYTES);
      const cipher = createCipheriv('aes-256-gcm', sealingKey, nonce);
      return Buffer.concat([nonce, cipher.update(text), cipher.final(), cipher.getAuthTag()]).toString('base64url');
    },
    unseal(sealed: string): string {
      const bytes = Buffer.from(sealed, 'base64url');
      const decipher = createDecipheriv('aes-256-gcm', sealingKey, bytes.subarray(0, NONCE_BYTES));
      decipher.setAuthTag(bytes.subarray(-TAG_BYTES));
      return Buffer.concat([decipher.update(bytes.subarray(NONCE_BYTES, -TAG_BYTES)), decipher.final()]).toString();
    },
  };
}
