import { once } from 'node:events';
import { buffer } from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';

// A real SMTP server on loopback that keeps what it receives, for the sample
// warehouse and the tests. While `accepting` is false it turns senders away.
export async function startInbox() {
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onConnect(session, done) {
      done(inbox.accepting ? null : new Error('The inbox is switched off'));
    },
    onData(stream, { envelope }, done) {
      keep(stream, envelope).then(() => done(), done);
    },
  });

  async function keep(stream, { rcptTo }) {
    const { from, subject, text, html, messageId } = await PostalMime.parse(
      await buffer(stream),
    );
    inbox.messages.push({
      from: from?.address,
      to: rcptTo.map(recipient => recipient.address),
      subject,
      text,
      html,
      messageId,
      receivedAt: new Date().toISOString(),
    });
  }

  // A sender that hangs up is no reason to stop.
  server.on('error', () => {});
  const listener = server.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const inbox = {
    url: `smtp://127.0.0.1:${listener.address().port}`,
    messages: [],
    accepting: true,
    close: () => new Promise(resolve => server.close(resolve)),
  };
  return inbox;
}
