import { accountAdminRoutes, DAY, securityRoutes } from '@muster/contract';
import { login, onDevice } from '../../accounts/support';
import { PASSWORD } from '../../support/testServer';
import { on } from '../world';
import { storedPasskey } from '../../support/storedPasskey';

export const PUBLIC = `
  GET /organisation, POST /auth/setup, POST /auth/login, POST /auth/continue, POST /auth/refresh, POST /auth/logout
  GET /auth/sso, POST /auth/sso/start, GET /auth/sso/callback, POST /auth/sso/finish
  POST /auth/forgot, POST /auth/link, POST /auth/reset, POST /auth/password-check, POST /auth/close-tab, POST /auth/sso/logout
  POST /auth/passkey/options, POST /auth/passkey, POST /auth/passkey/enrolment/options, POST /auth/passkey/enrolment
  GET /.well-known/apple-app-site-association, GET /.well-known/assetlinks.json
`;

export const OPEN = `
  GET /me, GET /me/security, POST /me/confirm, POST /me/password, GET /me/sessions, DELETE /me/sessions, GET /sponsored
  POST /me/second-factor/enrolment, POST /me/second-factor, DELETE /me/second-factor, POST /me/second-factor/recovery-codes
  GET /me/passkeys, POST /me/passkeys/options, POST /me/passkeys
`;

export async function privateCalls({ server, owner, colleague, nextMonth }) {
  const { user: sponsored } = await owner.call(accountAdminRoutes.create, {
    body: {
      name: 'Con Tractor',
      email: 'con@example.test',
      isExternal: true,
      company: 'Acme',
      sponsorId: owner.id,
      expiresAt: new Date(server.now() + 3 * DAY).toISOString(),
    },
  });
  await login(server, colleague.email, PASSWORD, onDevice('Phone'));
  const phone = (await colleague.call(securityRoutes.devices)).items.find(({ name }) => name === 'Phone');
  const passkey = await storedPasskey(server, colleague);
  return {
    'PATCH /me/passkeys/:id': { ...on(passkey, { name: 'Phone' }), by: colleague },
    'DELETE /me/passkeys/:id': { ...on(passkey), by: colleague },
    'GET /sponsored/:id': on(sponsored),
    'POST /sponsored/:id/extension': on(sponsored, { expiresAt: nextMonth }),
    'DELETE /me/sessions/:id': { ...on(phone), by: colleague },
  };
}
