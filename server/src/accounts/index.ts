import type { Feature } from '../platform';
import { dropLinksToOldAddresses } from './actions/credentials';
import { forgottenPasswordJob } from './actions/forgottenPassword';
import { startInvitationPeriod } from './actions/invitationSent';
import { noteAddressesFromTokens } from './actions/unconfirmedAddresses';
import { endDisabledSessions, expiryJob, pruneSignInsJob, shortenSessionsJob, scheduleExpiryCheck } from './jobs';
import { passkeyMethod } from './methods/passkey';
import { phoneApps } from './methods/passkey/relyingParty';
import { passwordMethod } from './methods/password';
import { refuseForwardedTrial } from './policy';
import { adminHandlers } from './routes/admin';
import { passkeyHandlers } from './routes/passkeys';
import { securityHandlers } from './routes/security';
import { signInHandlers } from './routes/signIn';
import { sponsorHandlers } from './routes/sponsors';

export { accessToAssist, authenticator, isActive, requireActive, requireRecentAuth } from './access';
export { applyAccountUpdates, planAccountUpdate, updateAccount } from './actions/accounts';
export { setPassword, setSignInMethod } from './actions/credentials';
export { createOrRecoverAdmin, setupLink } from './actions/setup';
export { finishSignIn } from './actions/signIn';
export { confirmAddress, unconfirmedAddressOf } from './actions/unconfirmedAddresses';
export type { Proof, SignInMethod } from './methods';
export { hashPassword, temporaryPassword } from './methods/password/hashing';
export { requireStrong } from './methods/password/rules';
export { organisationSetting } from './policy';
export { presentAccounts } from './presenters';
export { credentialState, hasCredentialState, hasLostSponsor, hasResetRequest } from './queries';
export { closeSessions, endSessions, startSession } from './sessions/sessions';

export const accounts: Feature = {
  routes: [...signInHandlers, ...securityHandlers, ...passkeyHandlers, ...adminHandlers, ...sponsorHandlers],
  jobs: [expiryJob, forgottenPasswordJob, pruneSignInsJob, shortenSessionsJob],
  listeners: [startInvitationPeriod, endDisabledSessions, dropLinksToOldAddresses, noteAddressesFromTokens],
  signInMethods: [passwordMethod, passkeyMethod],
  screenRequest: refuseForwardedTrial,
  async start(ctx) {
    // A wrong setting stops the start, rather than each sign-in.
    phoneApps(ctx);
    await ctx.write((tx) => scheduleExpiryCheck(tx));
  },
};
