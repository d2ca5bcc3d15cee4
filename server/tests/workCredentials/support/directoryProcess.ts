import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { setTimeout as pause } from 'node:timers/promises';
import { Attribute, Change, Client } from 'ldapts';

export const WORK_PASSWORD = 'Harbour-lights-2031';

/** Runs a directory server in the foreground, and edits it over LDAP as its administrator. */
export function directoryProcess(command, args, { url, caCertificate, adminDn, adminPassword }) {
  let child;

  async function asAdmin(work) {
    const client = new Client({ url, tlsOptions: { ca: caCertificate }, timeout: 30_000 });
    try {
      await client.bind(adminDn, adminPassword);
      return await work(client);
    } finally {
      await client.unbind();
    }
  }

  async function start() {
    child = spawn(command, args, { stdio: ['pipe', 'ignore', 'inherit'] });
    await once(child, 'spawn');
    for (const deadline = Date.now() + 40_000; ; await pause(50)) {
      try {
        return await asAdmin(() => {});
      } catch (error) {
        if (child.exitCode !== null || Date.now() > deadline) throw error;
      }
    }
  }

  async function halt() {
    if (child.exitCode !== null || child.signalCode) return;
    child.kill();
    await once(child, 'exit');
  }

  const replacing = ([type, value]) =>
    new Change({ operation: 'replace', modification: new Attribute({ type, values: [value].flat() }) });
  const change = (dn, values) => asAdmin((client) => client.modify(dn, Object.entries(values).map(replacing)));

  return { start, halt, asAdmin, change, remove: (dn) => asAdmin((client) => client.del(dn)) };
}
