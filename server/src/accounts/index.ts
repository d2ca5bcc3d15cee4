import type { Feature } from '../platform';
import { dropLinksToOldAddresses } from './actions/credentials';
import { forgottenPasswordJob } from './actions/forgottenPassword';
import { startInvitationPeriod } from './actions/invitationSent';
import { noteAddressesFromTokens } from './actions/unconfirmedAddresses';
import { endDisabledSessions, expiryJob, pruneSignInsJob, shortenSessionsJob, scheduleExpiryCheck } from './jobs';
import { meFeed } from './me';
import { passkeyMethod } from './methods/passkey';
import { phoneApps } from './methods/passkey/relyingParty';
import { passwordMethod } from './methods/password';
import { pinMethod } from './methods/pin';
import { refuseForwardedTrial } from './policy';
import { adminHandlers } from './routes/admin';
import { passkeyHandlers } from './routes/passkeys';
import { pinHandlers } from './routes/pins';
import { securityHandlers } from './routes/security';
import { signInHandlers } from './routes/signIn';
import { sponsorHandlers } from './routes/sponsors';

export { accessToAssist, accountDisabled, authenticator, isActive, requireActive } from './access';
export { isPinSignIn, requireFullSignIn, requireRecentAuth } from './access';
export { applyAccountUpdates, planAccountUpdate, updateAccount } from './actions/accounts';
export { setPassword, setSignInMethod } from './actions/credentials';
export { spendSlipOnPin } from './actions/firstPin';
export { accessToIssue, newTemporaryPassword, reissue, unlockFor } from './actions/issuing';
export { issueBadge, savePin } from './actions/pins';
export { createOrRecoverAdmin, setupLink } from './actions/setup';
export { admitWithPin, finishSignIn, recordFailure } from './actions/signIn';
export { confirmAddress, unconfirmedAddressOf } from './actions/unconfirmedAddresses';
export { countOf, countWithin, saveCount, throwIfError } from './failures';
export type { Proof, SignInMethod } from './methods';
export { hashPassword, readableSecret, temporaryPassword } from './methods/password/hashing';
export { requireStrong } from './methods/password/rules';
export { findByBadge, hashNewPin, matchesPin, mayHavePin, pinFailureKey, pinOf } from './methods/pin';
export { organisationSetting, readPolicy } from './policy';
export { presentAccounts } from './presenters';
export { activeWithRole, credentialState, hasCredentialState, hasLostSponsor, hasResetRequest } from './queries';
export { limitAnonymous } from './routes/signIn';
export { deliverTokens } from './sessions/cookies';
export { deviceOf, type Device } from './sessions/devices';
export { sealKeyOf } from './sessions/tokens';
export { closeSessions, endSessions, startSession } from './sessions/sessions';

export const accounts: Feature = {
  routes: [
    ...signInHandlers,
    ...securityHandlers,
    ...passkeyHandlers,
    ...pinHandlers,
    ...adminHandlers,
    ...sponsorHandlers,
  ],
  jobs: [expiryJob, forgottenPasswordJob, pruneSignInsJob, shortenSessionsJob],
  listeners: [startInvitationPeriod, endDisabledSessions, dropLinksToOldAddresses, noteAddressesFromTokens],
  feeds: { 'me:update': meFeed },
  signInMethods: [passwordMethod, passkeyMethod, pinMethod],
  screenRequest: refuseForwardedTrial,
  async start(ctx) {
    // A wrong setting stops the start, rather than each sign-in.
    phoneApps(ctx);
    await ctx.write((tx) => scheduleExpiryCheck(tx));
  },
};
