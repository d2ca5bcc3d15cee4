import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { onTestFinished } from 'vitest';

/** A real SMTP listener on loopback. Pass `env` to `testServer`. While `refusing` is set, it turns mail away. */
export async function mailbox() {
  const box = { messages: [], refusing: false, env: {} };
  const smtp = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onMailFrom: (_address, _session, done) =>
      done(box.refusing ? Object.assign(new Error('Try later'), { responseCode: 451 }) : null),
    async onData(stream, { envelope }, done) {
      const { subject, text } = await simpleParser(stream);
      box.messages.push({ to: envelope.rcptTo.map(({ address }) => address).join(), subject, text });
      done();
    },
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => new Promise((resolve) => smtp.close(resolve)));
  box.env = {
    MUSTER_SMTP_URL: `smtp://127.0.0.1:${smtp.server.address().port}`,
    MUSTER_MAIL_FROM: 'muster@example.test',
  };
  return box;
}
