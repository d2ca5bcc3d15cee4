import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { LDAP_PRESETS } from '@muster/contract';
import { freePort } from '../../support/ports';
import { issueCertificate } from './certificates';
import { directoryProcess, WORK_PASSWORD } from './directoryProcess';

const SUFFIX = 'dc=example,dc=test';
const PEOPLE = `ou=people,${SUFFIX}`;
const ADMIN = { adminDn: `cn=admin,${SUFFIX}`, adminPassword: 'root of the test directory' };
const SERVICE = { bindDn: `cn=muster,${SUFFIX}`, bindPassword: 'service account secret' };

const uidOf = (name) => name.toLowerCase().replaceAll(' ', '.');
export const dnOf = (name) => `uid=${uidOf(name)},${PEOPLE}`;
export const mailOf = (name) => `${uidOf(name)}@example.test`;
export const crowd = (size) =>
  Array.from({ length: size }, (_, at) => ({ cn: `Worker ${at}`, employeeNumber: `W${at}`, ou: 'Depot' }));

const entryOf = (person) => ({
  objectClass: 'inetOrgPerson',
  uid: uidOf(person.cn),
  sn: person.cn,
  mail: mailOf(person.cn),
  title: 'Clerk',
  userPassword: WORK_PASSWORD,
  ...person,
});
const ldif = (dn, entry) =>
  Object.entries({ dn, ...entry })
    .map(([name, value]) => `${name}:: ${Buffer.from(value).toString('base64')}\n`)
    .join('');

/**
 * Debian's slapd on loopback. Like Active Directory, it gives at most 1,000 entries without paging, and takes a DN
 * with an empty password as an anonymous bind.
 */
export async function startOpenLdap(people, onFinished) {
  const folder = mkdtempSync(join(tmpdir(), 'muster-slapd-'));
  const { caCertificate, certificateFile, keyFile } = issueCertificate(folder);
  const config = join(folder, 'slapd.conf');
  writeFileSync(
    config,
    `${['core', 'cosine', 'inetorgperson'].map((name) => `include /etc/ldap/schema/${name}.schema`).join('\n')}
modulepath /usr/lib/ldap
moduleload back_mdb
pidfile ${folder}/pid
argsfile ${folder}/args
TLSCertificateFile ${certificateFile}
TLSCertificateKeyFile ${keyFile}
allow bind_anon_dn
sizelimit size.soft=1000 size.hard=1000 size.pr=1000 size.prtotal=unlimited
database mdb
maxsize 2000000000
dbnosync
directory ${folder}
suffix ${SUFFIX}
rootdn ${ADMIN.adminDn}
rootpw "${ADMIN.adminPassword}"
index objectClass,entryUUID,mail,employeeNumber eq
access to attrs=userPassword by anonymous auth
access to * by users read
`,
  );
  const entries = [
    ldif(SUFFIX, { objectClass: 'domain', dc: 'example' }),
    ldif(PEOPLE, { objectClass: 'organizationalUnit', ou: 'people' }),
    ldif(SERVICE.bindDn, { objectClass: 'person', cn: 'muster', sn: 'muster', userPassword: SERVICE.bindPassword }),
    ...people.map((person) => ldif(dnOf(person.cn), entryOf(person))),
  ];
  execFileSync('/usr/sbin/slapadd', ['-q', '-f', config], { input: entries.join('\n') });

  const [url, startTlsUrl] = [`ldaps://127.0.0.1:${await freePort()}`, `ldap://127.0.0.1:${await freePort()}`];
  const args = ['-d', '0', '-f', config, '-h', `${url} ${startTlsUrl}`];
  const slapd = directoryProcess('/usr/sbin/slapd', args, { url, caCertificate, ...ADMIN });
  onFinished(() => slapd.halt().then(() => rmSync(folder, { recursive: true })));
  await slapd.start();
  return {
    ...slapd,
    startTlsUrl,
    add: (person) => slapd.asAdmin((client) => client.add(dnOf(person.cn), entryOf(person))),
    settings: {
      enabled: true,
      url,
      caCertificate,
      ...SERVICE,
      baseDn: PEOPLE,
      ...LDAP_PRESETS.openLdap,
      trustEmail: false,
      signInMethod: 'ldap',
    },
  };
}
