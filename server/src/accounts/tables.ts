import type { Flag } from '../platform';
import type { Proof } from './methods';

export interface SessionRow {
  id: string;
  userId: string;
  refreshHash: string;
  /** The token before the current one. It works for a moment longer, for a lost answer or a second tab. */
  previousHash: string | null;
  /** The client's name for the last rotation. Repeating it proves a lost answer rather than a stolen token. */
  attemptHash: string | null;
  rotatedAt: number;
  /** When the person last proved who they are, or 0 if that is not known. */
  confirmedAt: number;
  /** The hash of the device's key, which every refresh must then show. Empty for a client that has none. */
  deviceHash: string;
  deviceName: string;
  address: string;
  isShared: Flag;
  /** How the person signed in. */
  method: Proof['method'];
  providerSession: string | null;
  timeZone: string | null;
  /** On a shared computer, a JSON list of each tab's name and whether it is open. */
  tabs: string;
  /** When the last of those tabs closed. */
  closedAt: number | null;
  /** The site device that it was made on, until that device has handed in all the work that was left there. */
  siteDeviceId: string | null;
  /** The person's credentials have been replaced since, so work that was left on that device is returned rather than sent. */
  isDoubted: Flag;
  createdAt: number;
  expiresAt: number;
  endedAt: number | null;
}

/** A sign-in whose password was right and that still has a step to go, or an enrolment by someone signed in. */
export interface TicketRow {
  tokenHash: string;
  userId: string;
  step: 'code' | 'newPassword' | 'enrol' | 'passkey' | 'ownEnrolment';
  /** Sealed. The authenticator secret that an enrolment offers. */
  secret: string | null;
  /** A `Proof` as JSON. */
  proof: string | null;
  expiresAt: number;
}

export interface PasskeyRow {
  id: string;
  userId: string;
  name: string;
  /** WebAuthn's relying party id. The passkey works at no other. */
  domain: string;
  credentialId: string;
  publicKey: string;
  counter: number;
  createdAt: number;
  lastUsedAt: number | null;
}

declare module '../platform/database/store' {
  interface Tables {
    /** The last address that an API token gave each person, until an admin confirms it. */
    unconfirmedAddresses: { userId: string; email: string; tokenName: string };
    /** A password with `temporaryUntil` opens only the step that replaces it. `requestHash` names the request that set it. */
    passwords: { userId: string; hash: string; temporaryUntil: number | null; requestHash: string | null };
    passwordLinks: { tokenHash: string; userId: string; isInvitation: Flag; expiresAt: number };
    resetRequests: { userId: string; createdAt: number };
    /** `lastPeriod` is the 30-second period of the last code used: no code up to it works again. */
    secondFactors: { userId: string; secret: string; lastPeriod: number };
    recoveryCodes: { userId: string; codeHash: string };
    passkeys: PasskeyRow;
    pins: { userId: string; hash: string; digits: number };
    badges: { userId: string; hash: string };
    /** Challenges are signed rather than stored, so only those that have been used are kept. */
    spentChallenges: { hash: string; expiresAt: number };
    signInTickets: TicketRow;
    signInFailures: { key: string; userId: string | null; count: number; waitUntil: number; forgetAt: number };
    knownDevices: { userId: string; deviceHash: string; lastSignInAt: number };
    /** The end date that a person and their sponsor were last told about. */
    endNotices: { userId: string; expiresAt: number };
    sessions: SessionRow;
  }
}
