import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

/** A private authority, and a certificate from it that names only this address. */
export function issueCertificate(folder, address = '127.0.0.1') {
  const request = (name, subject, ...more) =>
    execFileSync(
      'openssl',
      `req -x509 -newkey ec -pkeyopt ec_paramgen_curve:P-256 -nodes -days 2 -keyout ${name}.key -out ${name}.pem`
        .split(' ')
        .concat('-subj', subject, ...more),
      { cwd: folder, stdio: 'ignore' },
    );
  const extensions = [`subjectAltName=IP:${address}`, 'basicConstraints=CA:FALSE'].flatMap((it) => ['-addext', it]);
  request('ca', '/CN=Test authority');
  request('server', '/CN=Test directory', '-CA', 'ca.pem', '-CAkey', 'ca.key', ...extensions);
  const [caFile, certificateFile, keyFile] = ['ca.pem', 'server.pem', 'server.key'].map((name) => join(folder, name));
  return { caFile, certificateFile, keyFile, caCertificate: readFileSync(caFile, 'utf8').trim() };
}
