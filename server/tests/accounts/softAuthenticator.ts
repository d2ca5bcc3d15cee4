import { createHash, generateKeyPairSync, randomBytes, sign } from 'node:crypto';

const sha256 = (data) => createHash('sha256').update(data).digest();
const hex = (digits) => Buffer.from(digits, 'hex');
const encode = (bytes) => Buffer.from(bytes).toString('base64url');
const [PRESENT, VERIFIED, HAS_KEY] = [0x01, 0x04, 0x40];

/** One ES256 passkey that answers as WebAuthn specifies. Browser tests use Chromium's own authenticator instead. */
export function softAuthenticator(origin) {
  const id = randomBytes(16);
  const { publicKey, privateKey } = generateKeyPairSync('ec', {
    namedCurve: 'P-256',
    publicKeyEncoding: { type: 'spki', format: 'der' },
    privateKeyEncoding: { type: 'pkcs8', format: 'pem' },
  });
  const clientData = (type, { challenge }, from) => JSON.stringify({ type, challenge, origin: from });
  const header = (domain, flags) => Buffer.concat([sha256(domain), Buffer.from([flags, 0, 0, 0, 0])]);
  return {
    create(options, { verified = true, from = origin } = {}) {
      // CBOR, written out: a COSE key, then {fmt: "none", attStmt: {}, authData}.
      const key = [hex('a5010203262001215820'), publicKey.subarray(-64, -32), hex('225820'), publicKey.subarray(-32)];
      const flags = PRESENT | HAS_KEY | (verified ? VERIFIED : 0);
      const data = Buffer.concat([header(options.rp.id, flags), Buffer.alloc(16), hex('0010'), id, ...key]);
      const start = hex('a363666d74646e6f6e656761747453746d74a068617574684461746158');
      return {
        id: encode(id),
        response: {
          clientDataJSON: encode(clientData('webauthn.create', options, from)),
          attestationObject: encode(Buffer.concat([start, Buffer.from([data.length]), data])),
        },
      };
    },
    get(options, { verified = true, from = origin } = {}) {
      const [data, client] = [
        header(options.rpId, PRESENT | (verified ? VERIFIED : 0)),
        clientData('webauthn.get', options, from),
      ];
      const signature = sign('sha256', Buffer.concat([data, sha256(client)]), privateKey);
      return {
        id: encode(id),
        response: { clientDataJSON: encode(client), authenticatorData: encode(data), signature: encode(signature) },
      };
    },
  };
}
