import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { onTestFinished } from 'vitest';

/** A real SMTP listener on loopback. Pass `env` to `testServer`. While `refusing` is set, it turns mail away. */
export async function mailbox() {
  const box = { messages: [], connections: 0, refusing: false, env: {} };
  const smtp = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    // Otherwise closing waits for the connections that the server keeps.
    closeTimeout: 1,
    onConnect: (_session, done) => done(void box.connections++),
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
