import type { Feature } from '../platform';
import { adminRoutes } from './adminRoutes';
import { checkEndings, endingsJob, pruneSignInsJob, shutOutDisabled } from './endings';
import { ownSecurityRoutes } from './ownSecurity';
import { dropLinksToOldAddresses } from './passwords';
import { refuseForwardedTrial } from './policy';
import { forgottenPasswordJob } from './recovery';
import { routes } from './routes';
import { sponsorHandlers } from './sponsors';

export { authenticator, requireActive, requireRecentAuth } from './access';
export { updateAccount } from './adminActions';
export { hashPassword, temporaryPassword } from './hashing';
export { requireStrong } from './passwordRules';
export { setPassword, setSignInMethod } from './passwords';
export { organisationSetting } from './policy';
export { credentialState, hasCredentialState, hasLostSponsor, hasResetRequest, presentAccounts } from './queries';
export { endSessions, startSession } from './sessions';
export { createOrRecoverAdmin, setupLink } from './setup';
export { finishSignIn } from './signIn';

export const accounts: Feature = {
  routes: [...routes, ...ownSecurityRoutes, ...adminRoutes, ...sponsorHandlers],
  jobs: [endingsJob, forgottenPasswordJob, pruneSignInsJob],
  listeners: [shutOutDisabled, dropLinksToOldAddresses],
  screenRequest: refuseForwardedTrial,
  start: (ctx) => ctx.write((tx) => checkEndings(tx)),
};
