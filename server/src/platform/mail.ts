import { randomUUID } from 'node:crypto';
import type { Scope, Tx } from './context';
import { schedule, type Job } from './jobs';

/** Plain text only, so what people typed cannot become markup. */
interface Mail {
  to: string;
  subject: string;
  text: string;
}

export const canMail = ({ config }: Scope) => config.smtpUrl !== undefined;

/** A link into the web client, for a path such as `/tasks/…`. */
export const appLink = ({ config }: Scope, path: string) => `${config.publicUrl}/app${path}`;

export const mailJob: Job<string> = {
  kind: 'mail',
  async perform({ config, secrets }, sealed) {
    const { createTransport } = await import('nodemailer');
    const { to, subject, text }: Mail = JSON.parse(secrets.unseal(sealed));
    await createTransport(config.smtpUrl).sendMail({
      from: config.mailFrom,
      to: { name: '', address: to },
      subject,
      text,
    });
  },
};

/** Sends after commit, with retries. It is stored sealed because it may hold a sign-in link. Without SMTP it is dropped. */
export async function queueMail(tx: Tx, mail: Mail): Promise<void> {
  if (canMail(tx)) await schedule(tx, mailJob, { key: randomUUID(), payload: tx.secrets.seal(JSON.stringify(mail)) });
}
