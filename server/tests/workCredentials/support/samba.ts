import { execFile } from 'node:child_process';
import { randomInt } from 'node:crypto';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { LDAP_PRESETS } from '@muster/contract';
import { issueCertificate } from './certificates';
import { directoryProcess, WORK_PASSWORD } from './directoryProcess';

export const DOMAIN = 'DC=corp,DC=example,DC=test';
const ADMIN = { adminDn: 'Administrator@corp.example.test', adminPassword: 'Root-of-the-test-domain-1' };

export const quotedPassword = (password) => Buffer.from(`"${password}"`, 'utf16le');

/** Debian's Samba as a domain controller that serves only LDAP. It needs root. */
export async function startSamba(onFinished) {
  const folder = mkdtempSync(join(tmpdir(), 'muster-samba-'));
  // Its ports are fixed, so each run takes a loopback address of its own.
  const address = `127.0.${randomInt(1, 255)}.${randomInt(1, 255)}`;
  const { caCertificate, caFile, certificateFile, keyFile } = issueCertificate(folder, address);
  const config = join(folder, 'smb.conf');
  writeFileSync(
    config,
    `[global]
server role = active directory domain controller
realm = CORP.EXAMPLE.TEST
workgroup = CORP
netbios name = DC1
server services = ldap
interfaces = ${address}/8
bind interfaces only = yes
tls cafile = ${caFile}
tls certfile = ${certificateFile}
tls keyfile = ${keyFile}
old password allowed period = 0
log file = ${folder}/log
xattr_tdb:file = ${folder}/xattr.tdb
vfs objects = dfs_samba4 acl_xattr xattr_tdb
${['private dir', 'binddns dir', 'ncalrpc dir', 'winbindd socket directory', 'ntp signd socket directory']
  .concat(['lock', 'state', 'cache', 'pid'].map((name) => `${name} directory`))
  .map((name) => `${name} = ${folder}/${name.split(' ')[0]}`)
  .join('\n')}
[sysvol]
path = ${folder}/sysvol
[netlogon]
path = ${folder}/sysvol/scripts
`,
  );
  await promisify(execFile)('samba-tool', [
    ...'domain provision --realm=CORP.EXAMPLE.TEST --domain=CORP --host-name=dc1 --dns-backend=NONE'.split(' '),
    `--configfile=${config}`,
    `--host-ip=${address}`,
    `--adminpass=${ADMIN.adminPassword}`,
  ]);

  const url = `ldaps://${address}`;
  const args = ['--interactive', '--model=single', `--configfile=${config}`];
  const samba = directoryProcess('/usr/sbin/samba', args, { url, caCertificate, ...ADMIN });
  onFinished(() => samba.halt().then(() => rmSync(folder, { recursive: true })));
  await samba.start();

  async function add(name, attributes = {}) {
    const dn = `CN=${name},CN=Users,${DOMAIN}`;
    const entry = { objectClass: 'user', sAMAccountName: name.replaceAll(' ', ''), userAccountControl: '512' };
    const unicodePwd = [quotedPassword(WORK_PASSWORD)];
    await samba.asAdmin((client) => client.add(dn, { ...entry, displayName: name, unicodePwd, ...attributes }));
    return dn;
  }

  return {
    ...samba,
    add,
    settings: {
      enabled: true,
      url,
      caCertificate,
      bindDn: await add('Muster Service'),
      bindPassword: WORK_PASSWORD,
      baseDn: DOMAIN,
      ...LDAP_PRESETS.activeDirectory,
      trustEmail: false,
      signInMethod: 'ldap',
    },
  };
}
