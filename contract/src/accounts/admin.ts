import * as z from 'zod';
import { deviceListSchema, signInMethodSchema } from './security';
import { baseSchema, idParams, idSchema, instantSchema, pageOf, pageQuery, textSchema } from '../common';
import { ADMINS_ONLY, personRefSchema, profileFields, ROLES, usernameSchema, userSchema } from '../directory';
import { defineRoutes } from '../route';

export const ADMINS_AND_HELPDESK = ['directoryAdmin', 'helpdesk'] as const;

/** An external user's usual term, and the most that a sponsor adds at a time. */
export const TERM_DAYS = 90;
export const END_NOTICE_DAYS = 7;
export const ISSUED_CREDENTIAL_DAYS = 7;
export const MAX_BULK_CREDENTIALS = 50;

/** `none` has never been given a way in. `expired` is a passed end date, or an invitation that ran out unused. */
export const CREDENTIAL_STATES = ['none', 'invited', 'active', 'expiring', 'expired', 'locked', 'disabled'] as const;
export type CredentialState = (typeof CREDENTIAL_STATES)[number];

/** How an admin can make sure who is asking, before removing a second factor. */
export const IDENTITY_CHECKS = {
  inPerson: 'In person, with photo ID',
  video: 'On a video call, with photo ID',
  vouched: 'Their manager or sponsor met them and vouched',
};
export type IdentityCheck = keyof typeof IDENTITY_CHECKS;

const accountFields = profileFields.extend({
  email: profileFields.shape.email.nullable().optional(),
  username: usernameSchema.nullable().optional(),
  siteId: idSchema.nullable().optional(),
  managerId: idSchema.nullable().optional(),
  isExternal: z.boolean().optional(),
  roles: z.array(z.enum(ROLES)).max(ROLES.length).optional(),
  expiresAt: instantSchema.nullable().optional(),
  company: textSchema(0, 120).optional(),
  sponsorId: idSchema.nullable().optional(),
  employeeId: textSchema(0, 64).nullable().optional(),
});
const newAccountSchema = accountFields.extend({ id: idSchema.optional() });

export const accountSchema = userSchema.extend({
  expiresAt: instantSchema.nullable(),
  company: z.string(),
  sponsor: personRefSchema.nullable(),
  sponsorHasLeft: z.boolean(),
  signInMethod: signInMethodSchema,
  lastSignInAt: instantSchema.nullable(),
  employeeId: z.string().nullable(),
  disabledBy: z.enum(['admin', 'import', 'sync', 'scim', 'expiry']).nullable(),
  manager: personRefSchema.nullable(),
  /** When the leaving date that a staff list gave will have passed. */
  leavesAt: instantSchema.nullable(),
  credentialState: z.enum(CREDENTIAL_STATES),
  hasSecondFactor: z.boolean(),
  /** When they asked for a new password that could not be mailed to them. */
  resetRequestedAt: instantSchema.nullable(),
  can: z.object({ issue: z.boolean(), unlock: z.boolean(), manage: z.boolean() }),
});
export type Account = z.output<typeof accountSchema>;

const issueOutcomeSchema = z.object({
  id: idSchema,
  name: z.string(),
  email: z.string().nullable(),
  username: z.string().nullable(),
  siteName: z.string().nullable(),
  temporaryPassword: z.string().nullable(),
  /** Why this person was left out. */
  problem: z.string().nullable(),
});
export type IssueOutcome = z.output<typeof issueOutcomeSchema>;

const wholeNumber = (min: number, max: number) => {
  const error = `Enter a whole number from ${min} to ${max}`;
  return z.int(error).min(min, error).max(max, error);
};
export const signInPolicySchema = z.object({
  secondFactor: z.enum(['optional', 'admins', 'everyone']),
  /** Directory admins and the helpdesk need a passkey, and an authenticator's code does not stand in for it. */
  adminsNeedPasskey: z.boolean(),
  idleHours: wholeNumber(1, 2160),
  totalDays: wholeNumber(1, 365),
  /** After this long without use, a site device is ready for the next person. */
  siteDeviceIdleMinutes: wholeNumber(1, 240),
  /** Staff who sign in with work credentials may set a PIN too. */
  linkedStaffPins: z.boolean(),
  /** Site leads may unlock their own front-line people, and issue them slips and badges. */
  leadsCanHelp: z.boolean(),
});
export type SignInPolicy = z.output<typeof signInPolicySchema>;

const forAdmins = { access: ADMINS_ONLY, params: idParams } as const;
const forHelpdesk = { access: ADMINS_AND_HELPDESK, params: idParams } as const;

export const accountAdminRoutes = defineRoutes({
  get: { method: 'GET', path: '/admin/users/:id', summary: 'One account', ...forHelpdesk, response: accountSchema },
  create: {
    method: 'POST',
    path: '/admin/users',
    summary: 'Creates a person with a temporary password. An external user gets 90 days and the caller as sponsor',
    access: ADMINS_ONLY,
    body: newAccountSchema,
    response: z.object({ user: accountSchema, temporaryPassword: z.string() }),
  },
  createInvited: {
    method: 'POST',
    path: '/admin/invitations',
    summary: 'Creates a person and mails them an invitation',
    access: ADMINS_ONLY,
    body: newAccountSchema,
    response: z.object({ user: accountSchema }),
  },
  update: {
    method: 'PATCH',
    path: '/admin/users/:id',
    summary: 'Changes a profile, roles, end date or status',
    ...forAdmins,
    body: accountFields.extend({ status: userSchema.shape.status, base: baseSchema }).partial(),
    response: accountSchema,
  },
  issueCredentials: {
    method: 'POST',
    path: '/admin/users/:id/credentials',
    summary: "Issues a new temporary password and ends the person's sign-ins",
    ...forHelpdesk,
    response: z.object({ temporaryPassword: z.string() }),
  },
  invite: {
    method: 'POST',
    path: '/admin/users/:id/invitation',
    summary: 'Mails a link with which the person chooses a password',
    ...forHelpdesk,
  },
  issueInBulk: {
    method: 'POST',
    path: '/admin/credentials',
    summary: 'Invites, or issues temporary passwords to, those of several people who have no password of their own',
    access: ADMINS_AND_HELPDESK,
    body: z.object({
      userIds: z.array(idSchema).min(1).max(MAX_BULK_CREDENTIALS),
      delivery: z.enum(['invitation', 'password']),
      /** Also reaches people who have chosen a password. */
      replace: z.boolean().default(false),
    }),
    response: z.object({ items: z.array(issueOutcomeSchema) }),
  },
  revoke: {
    method: 'DELETE',
    path: '/admin/users/:id/credentials',
    summary: 'Erases the password, PIN, badge and links, and disables the account',
    ...forAdmins,
  },
  unlock: { method: 'POST', path: '/admin/users/:id/unlock', summary: 'Forgets failed sign-ins', ...forHelpdesk },
  dismissResetRequest: {
    method: 'DELETE',
    path: '/admin/users/:id/reset-request',
    summary: 'Drops a request for a new password',
    ...forHelpdesk,
  },
  resetSecondFactor: {
    method: 'DELETE',
    path: '/admin/users/:id/second-factor',
    summary:
      "Removes the authenticator and passkeys, and ends the person's sign-ins. How their identity was checked is logged",
    ...forAdmins,
    query: z.object({
      checked: z.enum(Object.keys(IDENTITY_CHECKS) as IdentityCheck[], 'Say how you checked who is asking'),
    }),
  },
  devices: {
    method: 'GET',
    path: '/admin/users/:id/sessions',
    summary: "A person's live sign-ins",
    ...forAdmins,
    response: deviceListSchema,
  },
  signOut: {
    method: 'DELETE',
    path: '/admin/users/:id/sessions',
    summary: "Ends one of a person's sign-ins, or all",
    ...forAdmins,
    query: z.object({ sessionId: idSchema.optional() }),
  },
  signOutEveryone: {
    method: 'DELETE',
    path: '/admin/sessions',
    summary: "Ends every sign-in but the caller's",
    access: ADMINS_ONLY,
  },
  policy: {
    method: 'GET',
    path: '/admin/sign-in-policy',
    summary: 'Who needs a second factor, and how long a sign-in lasts',
    access: ADMINS_ONLY,
    response: signInPolicySchema,
  },
  setPolicy: {
    method: 'PUT',
    path: '/admin/sign-in-policy',
    summary: 'Sets the policy, for existing sign-ins too',
    access: ADMINS_ONLY,
    /** What is left out stays as it is. */
    body: signInPolicySchema.partial().extend({ base: baseSchema }),
    response: signInPolicySchema,
  },
});

const sponsoredSchema = personRefSchema.extend({
  company: z.string(),
  expiresAt: instantSchema.nullable(),
  isRevoked: z.boolean(),
  /** The latest end date that the sponsor may set now. Null until the last week, and after a revocation. */
  canExtendTo: instantSchema.nullable(),
});
export type Sponsored = z.output<typeof sponsoredSchema>;

export const sponsorRoutes = defineRoutes({
  list: {
    method: 'GET',
    path: '/sponsored',
    summary: 'The external users whom the caller sponsors',
    query: pageQuery,
    response: pageOf(sponsoredSchema),
  },
  get: { method: 'GET', path: '/sponsored/:id', summary: 'One of them', params: idParams, response: sponsoredSchema },
  extend: {
    method: 'POST',
    path: '/sponsored/:id/extension',
    summary: 'Moves their end date, by up to 90 days',
    params: idParams,
    body: z.object({ expiresAt: instantSchema }),
    response: sponsoredSchema,
  },
});
