import type { Feature } from '../platform';
import { dropLinksToOldAddresses } from './actions/credentials';
import { startInvitationPeriod } from './actions/invitationSent';
import { forgottenPasswordJob } from './actions/forgottenPassword';
import { endDisabledSessions, expiryJob, pruneSignInsJob, scheduleExpiryCheck } from './jobs';
import { passwordMethod } from './methods/password';
import { refuseForwardedTrial } from './policy';
import { adminHandlers } from './routes/admin';
import { securityHandlers } from './routes/security';
import { signInHandlers } from './routes/signIn';
import { sponsorHandlers } from './routes/sponsors';

export { authenticator, isActive, requireActive, requireRecentAuth } from './access';
export { updateAccount } from './actions/accounts';
export { setPassword, setSignInMethod } from './actions/credentials';
export { createOrRecoverAdmin, setupLink } from './actions/setup';
export { finishSignIn } from './actions/signIn';
export type { Proof, SignInMethod } from './methods';
export { hashPassword, temporaryPassword } from './methods/password/hashing';
export { requireStrong } from './methods/password/rules';
export { organisationSetting } from './policy';
export { presentAccounts } from './presenters';
export { credentialState, hasCredentialState, hasLostSponsor, hasResetRequest } from './queries';
export { closeSessions, endSessions, startSession } from './sessions/sessions';

export const accounts: Feature = {
  routes: [...signInHandlers, ...securityHandlers, ...adminHandlers, ...sponsorHandlers],
  jobs: [expiryJob, forgottenPasswordJob, pruneSignInsJob],
  listeners: [startInvitationPeriod, endDisabledSessions, dropLinksToOldAddresses],
  signInMethods: [passwordMethod],
  screenRequest: refuseForwardedTrial,
  start: (ctx) => ctx.write((tx) => scheduleExpiryCheck(tx)),
};
