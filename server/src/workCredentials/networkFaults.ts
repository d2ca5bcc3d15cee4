/** Says in an admin's words why a connection to one of the organisation's systems failed. */
export function explainNetworkFault(error: unknown, host: string): string {
  const { message, name, cause } = error as Error;
  // A time-out's code is a number.
  const code = String((error as NodeJS.ErrnoException).code ?? '');
  if (cause instanceof Error) return explainNetworkFault(cause, host);
  if (code === 'ENOTFOUND' || code === 'EAI_AGAIN') return `The name in ${host} was not found. Check its spelling.`;
  if (code === 'ECONNREFUSED') return `${host} refused the connection. Check the port and that the server runs.`;
  if (code === 'ERR_TLS_CERT_ALTNAME_INVALID') return `The certificate of ${host} was issued for another name.`;
  if (code === 'CERT_HAS_EXPIRED') return `The certificate of ${host} has expired.`;
  if (/CERT|UNABLE_TO_VERIFY/.test(code)) {
    return `The certificate of ${host} is not signed by a trusted authority. Add your CA certificate.`;
  }
  if (code === 'ECONNRESET' || code.startsWith('ERR_SSL')) {
    return `${host} did not complete an encrypted connection. Check that the port fits the start of the address.`;
  }
  if (/time(d )?out/i.test(`${code} ${name} ${message}`)) return `${host} did not answer in time. Check the firewall.`;
  return `The connection to ${host} failed: ${message}`;
}
