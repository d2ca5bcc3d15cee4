import type { Feature } from '../platform';
import { adminRoutes } from './adminRoutes';
import { routes } from './routes';
import { closeSocketsOfDisabled, pruneSessionsJob } from './sessions';
import { migrations } from './tables';

export { authenticator } from './access';
export { hashPassword, setPassword, temporaryPassword } from './passwords';
export { presentAccount } from './queries';
export { startSession } from './sessions';
export { createOrRecoverAdmin, organisationSetting, setupLink } from './setup';

export const accounts: Feature = {
  migrations,
  routes: [...routes, ...adminRoutes],
  jobs: [pruneSessionsJob],
  listeners: [closeSocketsOfDisabled],
};
