import * as z from 'zod';
import { idSchema } from '../common';
import { defineRoutes } from '../route';
import { ADMINS_AND_HELPDESK, MAX_BULK_CREDENTIALS } from './admin';

export const MIN_PIN_DIGITS = 6;
export const MAX_PIN_DIGITS = 12;
export const MAX_WRONG_PINS = 5;

/** Favourites that the rules below miss. Most are shapes on a keypad. */
const COMMON_PINS = `147258 258369 369258 147852 159753 159357 753951 789456 456123 741852 852456 963852 147369 123654
  123789 124578 142536 102030 010203 123698 147896 987456 321654 654987 135790 246810 142857 314159 520131 112358
  147258369 741852963 789456123 159753456 123654789 14789632 12369874 1029384756`.split(/\s+/);

/** Whether each digit is the same distance from the one before, as in 123456, 097531 or 890123. */
function isRun(digits: string): boolean {
  const steps = [...digits].slice(1).map((digit, at) => (Number(digit) - Number(digits[at]) + 10) % 10);
  return new Set(steps).size === 1;
}

export function isEasyPin(pin: string): boolean {
  const withoutDoubles = pin.replace(/(\d)\1+/g, '$1');
  return (
    new Set(pin).size < 3 ||
    /^(\d+)\1+$/.test(pin) ||
    pin === [...pin].reverse().join('') ||
    isRun(withoutDoubles) ||
    isRun(pin.slice(0, -1)) ||
    isRun(pin.slice(1)) ||
    COMMON_PINS.includes(pin)
  );
}

export const EASY_PIN = 'That PIN is too easy to guess. Avoid runs, repeats and shapes on the keypad.';

export const typedPinSchema = z.string().min(1, 'Required').max(64);
export const newPinSchema = z
  .string()
  .regex(new RegExp(`^\\d{${MIN_PIN_DIGITS},${MAX_PIN_DIGITS}}$`), {
    error: `Use ${MIN_PIN_DIGITS} to ${MAX_PIN_DIGITS} digits`,
    abort: true,
  })
  .refine((pin) => !isEasyPin(pin), EASY_PIN);

/** Only letters and digits, which a scanner types alike on more keyboard layouts than it does punctuation. */
export const BADGE_PREFIX = 'MUSTER';
export const isBadge = (text: string) => new RegExp(`^${BADGE_PREFIX}[0-9A-F]{32}$`, 'i').test(text.trim());

export const badgeSchema = z.object({
  id: idSchema,
  name: z.string(),
  siteName: z.string().nullable(),
  /** What the QR code holds. It is given only once. */
  badge: z.string(),
});
export type Badge = z.output<typeof badgeSchema>;

export const pinRoutes = defineRoutes({
  status: {
    method: 'GET',
    path: '/me/pin',
    summary: 'Whether the signed-in person has a PIN, and may have one',
    response: z.object({ hasPin: z.boolean(), isAllowed: z.boolean() }),
  },
  set: {
    method: 'PUT',
    path: '/me/pin',
    summary: "Sets the PIN that works on the devices of the person's own site",
    body: z.object({ pin: newPinSchema }),
  },
  remove: { method: 'DELETE', path: '/me/pin', summary: 'Removes the PIN, and ends the sign-ins made with it' },
  issueBadges: {
    method: 'POST',
    path: '/admin/badges',
    summary: 'Issues badges, which replace any earlier ones. People who cannot have one are left out',
    access: ADMINS_AND_HELPDESK,
    body: z.object({ userIds: z.array(idSchema).min(1).max(MAX_BULK_CREDENTIALS) }),
    response: z.object({
      items: z.array(badgeSchema),
      leftOut: z.array(z.object({ name: z.string(), problem: z.string() })),
    }),
  },
});
