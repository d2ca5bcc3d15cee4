import type { ConnectionTest, LdapAttributes } from '@muster/contract';
import { DirectoryFault, SIGN_IN_TIMEOUT_MS, withDirectory } from './connection';
import { findByIds, pagesOfPeople } from './entries';
import type { LdapConnection } from './settings';

const NEEDED = ['id', 'email', 'name'];
/** Many directories have these for few people, or for none. */
const OFTEN_EMPTY = ['username', 'site', 'region', 'timeZone', 'manager', 'leavingDate'];

/** Reads one page of people, as a sync would, and looks one of them up, as a sign-in would. */
export async function testDirectory(connection: LdapConnection): Promise<ConnectionTest> {
  const { settings } = connection;
  const passed: string[] = [];
  try {
    await withDirectory(connection, SIGN_IN_TIMEOUT_MS, async (client) => {
      passed.push('Connected with a verified certificate.', 'The service account signed in.');
      const sample = (await pagesOfPeople(client, settings).next()).value ?? [];
      if (sample.length === 0) throw new DirectoryFault('The filter finds nobody under the base DN.');
      passed.push(`The filter finds people, such as ${sample[0]!.name || sample[0]!.dn}.`);
      for (const [field, attribute] of Object.entries(settings.attributes) as [keyof LdapAttributes, string][]) {
        if (!attribute || sample.some((entry) => entry[field])) continue;
        if (OFTEN_EMPTY.includes(field)) {
          passed.push(`None of the first people found has ${attribute}, which is optional.`);
          continue;
        }
        const remedy = NEEDED.includes(field) ? 'Check its name.' : 'Check its name, or leave it empty.';
        throw new DirectoryFault(`None of the first people found has the attribute ${attribute}. ${remedy}`);
      }
      if ((await findByIds(client, settings, [sample.find(({ id }) => id)!.id])).length !== 1) {
        throw new DirectoryFault(`A search by ${settings.attributes.id} does not find exactly one person.`);
      }
      passed.push('The attributes can be read.');
    });
    return { passed, failure: null };
  } catch (error) {
    if (error instanceof DirectoryFault) return { passed, failure: error.message };
    throw error;
  }
}
