import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { expect, it, onTestFinished } from 'vitest';
import { createSmtpEmailSender } from './EmailSender';

const EMAIL = { to: 'shopper@example.com', subject: 'Your code', text: '123456 is your code' };

async function createSender(serverOptions, timeoutMs = 10_000) {
  const smtpServer = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    ...serverOptions,
  });
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  onTestFinished(() => void smtpServer.close());
  return createSmtpEmailSender({
    url: `smtp://127.0.0.1:${listener.address().port}`,
    from: 'Pasyal <no-reply@pasyal.example>',
    timeoutMs,
  });
}

it('delivers the email over SMTP', async () => {
  const deliveries = [];
  const sender = await createSender({
    async onData(stream, session, callback) {
      deliveries.push({ to: session.envelope.rcptTo[0].address, content: await text(stream) });
      callback();
    },
  });

  await sender.sendEmail(EMAIL);

  expect(deliveries).toEqual([
    { to: 'shopper@example.com', content: expect.stringContaining('123456 is your code') },
  ]);
});

it('rejects when the server refuses the recipient', async () => {
  const sender = await createSender({
    onRcptTo: (_address, _session, callback) => callback(new Error('unknown mailbox')),
  });

  await expect(sender.sendEmail(EMAIL)).rejects.toThrow('unknown mailbox');
});

it('rejects when the server sends no greeting within the timeout', async () => {
  const sender = await createSender({ onConnect() {} }, 50);

  await expect(sender.sendEmail(EMAIL)).rejects.toMatchObject({ code: 'ETIMEDOUT' });
}, 10_000);
