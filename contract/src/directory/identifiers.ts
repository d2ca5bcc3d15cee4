import { textSchema } from '../common';

export const employeeIdSchema = textSchema(1, 64);
export const usernameSchema = textSchema(1, 254).regex(/^\P{Cc}*$/u, 'Use one line');

/** Two employee IDs are the same if their keys are. Excel drops the leading zeros of a number. */
export function employeeKeyOf(employeeId: string): string {
  const unpadded = employeeId.replace(/^0+/, '');
  // Only ASCII letters lose their case, as in the store's index.
  return /^[ -~]*$/.test(unpadded)
    ? unpadded.toLowerCase()
    : unpadded.replace(/[A-Z]/g, (letter) => letter.toLowerCase());
}

/** Two addresses or usernames are the same if their keys are. A username is often an employee ID. */
export function signInKeyOf(name: string): string {
  const key = name.trim().toLowerCase();
  return key.includes('@') ? key : key.normalize().replace(/^0+(?=.)/, '');
}

/** What a person types to sign in. */
export const signInNameOf = ({ email, username }: { email: string | null; username: string | null }) =>
  email ?? username ?? '';

/** Two sites, or two regions, are the same if their keys are. */
export const siteKeyOf = (name: string) => name.normalize().toLowerCase().replace(/\s+/g, '');
