import { SECOND } from '@muster/contract';
import type { Transporter } from 'nodemailer';
import type { Config } from '../config';
import { PermanentFailure } from '../jobs/schedule';
import { isLoopback, type MailSettings } from './settings';

const CONNECT_TIMEOUT_MS = 15 * SECOND;
const SILENCE_TIMEOUT_MS = 60 * SECOND;

/** Plain text only, so what people typed cannot become markup. */
export interface Mail {
  to: string;
  subject: string;
  text: string;
}

/** Uses the refresh token if there is one, as Google needs, and otherwise the client's credentials, as Microsoft does. */
async function fetchAccessToken(settings: MailSettings) {
  const { MUSTER_SMTP_OAUTH_REFRESH_TOKEN: refreshToken, MUSTER_SMTP_OAUTH_SCOPE: scope } = settings;
  const response = await fetch(settings.MUSTER_SMTP_OAUTH_TOKEN_URL!, {
    method: 'POST',
    redirect: 'error',
    signal: AbortSignal.timeout(CONNECT_TIMEOUT_MS),
    body: new URLSearchParams({
      client_id: settings.MUSTER_SMTP_OAUTH_CLIENT_ID!,
      client_secret: settings.MUSTER_SMTP_OAUTH_CLIENT_SECRET!,
      ...(refreshToken
        ? { grant_type: 'refresh_token', refresh_token: refreshToken }
        : { grant_type: 'client_credentials' }),
      ...(scope && { scope }),
    }),
  });
  const answer = (await response.json().catch(() => ({}))) as Record<string, string | undefined>;
  if (!answer.access_token) throw new Error(answer.error_description ?? answer.error ?? `status ${response.status}`);
  return { token: answer.access_token, expiresAt: Date.now() + Number(answer.expires_in ?? 0) * SECOND };
}

/** Each mail has a connection of its own, so the mail in flight is also the number of connections to the relay. */
async function openTransport(settings: MailSettings): Promise<Transporter> {
  const { createTransport } = await import('nodemailer');
  const url = new URL(settings.MUSTER_SMTP_URL!);
  const oauth = settings.MUSTER_SMTP_OAUTH_TOKEN_URL && {
    type: 'OAuth2' as const,
    user: decodeURIComponent(url.username),
    provisionCallback: (
      _user: string,
      _renew: boolean,
      done: (error: Error | null, token: string, expiresAt: number) => void,
    ) =>
      void fetchAccessToken(settings).then(
        ({ token, expiresAt }) => done(null, token, expiresAt),
        (error: Error) => done(new Error(`No OAuth 2 token was issued: ${error.message}`), '', 0),
      ),
  };
  if (oauth) url.username = url.password = '';
  return createTransport({
    url: url.href,
    ...(oauth && { auth: oauth }),
    requireTLS: !settings.MUSTER_SMTP_ALLOW_PLAINTEXT && !isLoopback(url.href),
    connectionTimeout: CONNECT_TIMEOUT_MS,
    socketTimeout: SILENCE_TIMEOUT_MS,
  });
}

const transports = new WeakMap<Config, Promise<Transporter>>();

interface SmtpError extends Error {
  code?: string;
  command?: string;
  response?: string;
  responseCode?: number;
}

const noAnswer = () => new Error('The relay did not answer in time.');

function explain({ message, code, command, response, responseCode }: SmtpError): Error {
  if (command === 'STARTTLS') {
    return new Error('The relay offers no TLS. Use one that does, or set MUSTER_SMTP_ALLOW_PLAINTEXT=true.');
  }
  if (code === 'ETIMEDOUT') return noAnswer();
  // Without a response, EENVELOPE is an address that cannot be written.
  const isFinal = responseCode ? responseCode >= 500 : code === 'EENVELOPE';
  const cause = response ? `The relay answered: ${response}` : message;
  return isFinal ? new PermanentFailure(cause) : new Error(cause);
}

export interface Limits {
  /** For the whole exchange, which a relay could otherwise draw out by answering each step slowly. */
  timeoutMs: number;
  signal?: AbortSignal;
}

/** Hands a mail to the relay. A refusal with a 5xx code throws `PermanentFailure`. */
export async function transmit(config: Config, mail: Mail & { messageId?: string }, limits: Limits) {
  if (!config.mail.MUSTER_SMTP_URL) throw new Error('MUSTER_SMTP_URL is not set.');
  if (!transports.has(config)) transports.set(config, openTransport(config.mail));
  const { to, subject, text, messageId } = mail;
  const timeout = AbortSignal.timeout(limits.timeoutMs);
  const message = {
    from: config.mail.MUSTER_MAIL_FROM,
    to: { name: '', address: to },
    subject,
    text,
    messageId,
    signal: AbortSignal.any(limits.signal ? [timeout, limits.signal] : [timeout]),
  };
  await (await transports.get(config)!).sendMail(message).catch((error) => {
    throw timeout.aborted ? noAnswer() : explain(error);
  });
}
