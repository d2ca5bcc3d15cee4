import { createHmac } from 'node:crypto';
import { HOUR, MAX_CALL_SIZE, MAX_DIRECT_CALL_SIZE, SECOND, type IceServers } from '@muster/contract';
import { z } from 'zod';
import { readSettings, type Scope } from '../platform';

const TURN_CREDENTIAL_MS = HOUR;

const settingsSchema = z
  .object({
    MUSTER_JANUS_URL: z.url({ protocol: /^wss?$/, error: 'must be a URL such as ws://127.0.0.1:8188' }).optional(),
    MUSTER_JANUS_SECRET: z.string().optional(),
    MUSTER_TURN_URL: z
      .string()
      .transform((list) => list.split(',').map((url) => url.trim()))
      .refine(
        (urls) => urls.every((url) => /^turns?:[^\s/?]+(\?transport=(udp|tcp))?$/.test(url)),
        'must be addresses such as turn:turn.example.com:3478, separated by commas',
      )
      .optional(),
    MUSTER_TURN_SECRET: z.string().optional(),
  })
  .refine((settings) => !settings.MUSTER_TURN_URL || settings.MUSTER_TURN_SECRET, {
    path: ['MUSTER_TURN_SECRET'],
    error: 'must be set when MUSTER_TURN_URL is',
  });

const settingsByConfig = new WeakMap<object, z.output<typeof settingsSchema>>();

export function callSettings({ config }: Scope) {
  if (!settingsByConfig.has(config)) settingsByConfig.set(config, readSettings(settingsSchema, config.env));
  return settingsByConfig.get(config)!;
}

export const usesJanus = (scope: Scope) => callSettings(scope).MUSTER_JANUS_URL !== undefined;
export const callCapacity = (scope: Scope) => (usesJanus(scope) ? MAX_CALL_SIZE : MAX_DIRECT_CALL_SIZE);

/** Credentials in the form of coturn's `use-auth-secret`: the name holds the expiry, and the password signs the name. */
export function iceServersFor(scope: Scope, userId: string): IceServers {
  const { MUSTER_TURN_URL: urls, MUSTER_TURN_SECRET: secret } = callSettings(scope);
  if (!urls || !secret) return [];
  const username = `${Math.floor((scope.now() + TURN_CREDENTIAL_MS) / SECOND)}:${userId}`;
  return [{ urls, username, credential: createHmac('sha1', secret).update(username).digest('base64') }];
}
