import { EventEmitter, once } from 'node:events';
import type { TestContext } from 'node:test';

import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

/**
 * A real SMTP server on loopback. `hold` takes a mail's recipient and waits for the function that `held` gives.
 * `busy` takes the text and then turns it down. `mute` keeps the mail and never says so.
 */
export async function startSmtp(test: Pick<TestContext, 'after'>) {
  const events = new EventEmitter();
  const smtp = {
    url: '',
    mode: 'accept' as 'accept' | 'down' | 'refuse' | 'hold' | 'busy' | 'mute',
    /** What `refuse` answers. */
    refusal: '550 5.1.1 No such user',
    connections: 0,
    received: [] as any[],
    next: (event: 'mail' | 'held') => once(events, event),
    hangUp: () => server.connections.forEach((connection) => connection.close()),
    subjects: () => smtp.received.map(({ subject }) => subject),
  };
  const failure = (responseCode: number, text = 'Not now') => Object.assign(new Error(text), { responseCode });
  const server = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onConnect(_session, done) {
      smtp.connections += 1;
      done(smtp.mode === 'down' ? failure(421) : undefined);
    },
    onRcptTo: (_address, _session, done) =>
      smtp.mode === 'hold'
        ? events.emit('held', done)
        : done(smtp.mode === 'refuse' ? failure(parseInt(smtp.refusal), smtp.refusal.slice(4)) : undefined),
    async onData(stream, _session, done) {
      // The text of a mail that is withdrawn never ends.
      const mail = await simpleParser(stream).catch(() => null);
      if (!mail || smtp.mode === 'busy') return done(failure(451));
      smtp.received.push(mail);
      if (smtp.mode !== 'mute') done();
      events.emit('mail');
    },
  });
  // A sender that is killed resets its connection.
  server.on('error', () => undefined);
  await once(server.listen(0, '127.0.0.1'), 'listening');
  smtp.url = `smtp://127.0.0.1:${server.server.address().port}`;
  test.after(() => new Promise((closed) => server.close(closed)));
  return smtp;
}
