// For the phone suite, since Jest cannot load oidc-provider. It prints the provider's settings, then acts as the
// system browser: for each address on standard input it logs in as Ana and prints where the visit ends.
import { createInterface } from 'node:readline';
import { startIdentityProvider, visitProvider } from './identityProvider';

console.info = console.error;
const people = { ana: { email: 'ana.ribeiro@example.test' } };
const { settings, stop } = await startIdentityProvider(process.argv[2], people, () => {});
console.log(JSON.stringify({ ...settings, emailClaim: 'email' }));
for await (const url of createInterface(process.stdin)) console.log(await visitProvider(url, { account: 'ana' }));
stop();
