import { randomUUID } from 'node:crypto';
import type { Transporter } from 'nodemailer';
import type { Config } from './config';
import type { Scope, Tx } from './context';
import { schedule, type Job } from './jobs/schedule';

/** Plain text only, so what people typed cannot become markup. */
interface Mail {
  /** Mail for someone without an address is dropped. */
  to: string | null;
  subject: string;
  text: string;
}

export const canMail = ({ config }: Scope) => config.smtpUrl !== undefined;

/** A link into the web client, for a path such as `/tasks/…`. */
export const appLink = ({ config }: Scope, path: string) => `${config.publicUrl}/app${path}`;

const transports = new WeakMap<Config, Promise<Transporter>>();

/** Connections are kept, since opening one takes longer than sending a mail. */
function transportFor(config: Config): Promise<Transporter> {
  if (!transports.has(config)) {
    const opened = import('nodemailer').then(({ createTransport }) =>
      createTransport({ url: config.smtpUrl, pool: true }),
    );
    transports.set(config, opened);
  }
  return transports.get(config)!;
}

export const closeMail = async (config: Config) => (await transports.get(config))?.close();

async function send({ config, secrets }: Scope, sealed: string) {
  const { to, subject, text }: Mail = JSON.parse(secrets.unseal(sealed));
  await (await transportFor(config)).sendMail({ from: config.mailFrom, to: { name: '', address: to! }, subject, text });
}

const mailJob: Job<string> = { kind: 'mail', perform: send };
const awaitedMailJob: Job<string> = { kind: 'awaitedMail', perform: send };
export const mailJobs = [mailJob, awaitedMailJob];

/**
 * Sends after commit, with retries. It is stored sealed because it may hold a sign-in link. Without SMTP it is dropped.
 * Mail that someone is waiting for passes any that is queued, such as thousands of invitations.
 */
export async function queueMail(tx: Tx, mail: Mail, { isAwaited = false } = {}): Promise<void> {
  if (!canMail(tx) || !mail.to) return;
  const payload = tx.secrets.seal(JSON.stringify(mail));
  await schedule(tx, isAwaited ? awaitedMailJob : mailJob, { key: randomUUID(), payload });
}
