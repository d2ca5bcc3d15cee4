import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { onTestFinished } from 'vitest';
import { freePort } from './ports';

export const smtpError = (responseCode, message) => Object.assign(new Error(message), { responseCode });

/**
 * A real SMTP listener on loopback, without limits. Pass `env` to `testServer`. While `refusing` is set, it turns mail
 * away for now. `screen` sees each recipient, and may return an error or never answer. `options` are smtp-server's.
 */
export async function mailbox(options = {}) {
  const box = { messages: [], refusing: false, screen: () => null, env: {}, down, up };
  let smtp;
  const port = await freePort();

  async function up() {
    smtp = new SMTPServer({
      authOptional: true,
      disabledCommands: ['STARTTLS'],
      disableReverseLookup: true,
      // Otherwise closing waits for connections that are still open.
      closeTimeout: 1,
      onMailFrom: (_address, _session, done) => done(box.refusing ? smtpError(451, 'Try later') : null),
      onRcptTo: async ({ address }, _session, done) => done(await box.screen(address)),
      async onData(stream, { envelope }, done) {
        const { subject, text } = await simpleParser(stream);
        box.messages.push({ to: envelope.rcptTo.map(({ address }) => address).join(), subject, text });
        done();
      },
      ...options,
    });
    // A sender that gives up drops its connection.
    smtp.on('error', () => {});
    await once(smtp.listen(port, '127.0.0.1'), 'listening');
  }

  function down() {
    return new Promise((resolve) => smtp.close(resolve));
  }

  await up();
  onTestFinished(down);
  box.env = {
    MUSTER_SMTP_URL: `smtp://127.0.0.1:${port}`,
    MUSTER_MAIL_FROM: 'muster@example.test',
    MUSTER_MAIL_PER_MINUTE: '100000',
    MUSTER_MAIL_PER_DAY: '100000',
  };
  return box;
}
