import { expect, it } from 'vitest';
import { startHttpServer } from '../../test/startHttpServer';
import { createHttpSmsSender } from './SmsSender';

function sendSms(url, timeoutMs = 10_000) {
  return createHttpSmsSender({ url, token: 'sms-token', timeoutMs }).sendSms({
    to: '+639171234567',
    text: 'Hello',
  });
}

it('posts the message with the bearer token', async () => {
  const { url, requests } = await startHttpServer({ status: 202 });

  await sendSms(url);

  expect(requests).toMatchObject([
    {
      headers: { authorization: 'Bearer sms-token' },
      body: '{"to":"+639171234567","text":"Hello"}',
    },
  ]);
});

it('rejects when the gateway returns an error status', async () => {
  const { url } = await startHttpServer({ status: 503 });

  await expect(sendSms(url)).rejects.toThrow('status 503');
});

it('rejects after the timeout', async () => {
  const { url } = await startHttpServer();

  await expect(sendSms(url, 50)).rejects.toMatchObject({ name: 'TimeoutError' });
});
