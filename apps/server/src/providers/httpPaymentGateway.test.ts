import { createHmac } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { startHttpServer } from '../../test/startHttpServer';
import { createHttpPaymentGateway } from './httpPaymentGateway';

const SECRET = 'gateway-secret';
const PAYMENT = { paymentId: 'payment-1', amountCentavos: 61_200, method: 'card' };
const REFUND = { refundId: 'refund-1', paymentId: 'payment-1', amountCentavos: 13_256 };

function createGateway(url, timeoutMs = 10_000) {
  return createHttpPaymentGateway({ url, secret: SECRET, timeoutMs });
}

function createSignature(timestamp, body, secret = SECRET) {
  return `t=${timestamp},v1=${createHmac('sha256', secret).update(`${timestamp}.${body}`).digest('hex')}`;
}

it('returns the redirectUrl of a created payment', async () => {
  const { url } = await startHttpServer({ body: { redirectUrl: 'https://pay.example/1' } });

  expect(await createGateway(url).createPayment(PAYMENT)).toEqual({
    redirectUrl: 'https://pay.example/1',
  });
});

it('returns the status of a payment', async () => {
  const { url } = await startHttpServer({ body: { status: 'paid', amountCentavos: 61_200 } });

  expect(await createGateway(url).getPaymentStatus('payment-1')).toEqual({
    paymentId: 'payment-1',
    status: 'paid',
    amountCentavos: 61_200,
  });
});

it('signs the request body', async () => {
  const { url, requests } = await startHttpServer({ body: { status: 'refunded' } });

  await createGateway(url).refundPayment(REFUND);

  const signature = requests[0].headers['pasyal-signature'];
  expect(signature).toBe(createSignature(signature.match(/\d+/)[0], JSON.stringify(REFUND)));
});

it.each([
  ['an error status', { status: 500 }],
  ['a malformed body', { body: {} }],
  ['a redirectUrl that is not HTTP', { body: { redirectUrl: 'javascript:void(0)' } }],
  ['a timeout', undefined],
])('throws GATEWAY_UNAVAILABLE on %s', async (_description, response) => {
  const { url } = await startHttpServer(response);

  await expect(createGateway(url, 500).createPayment(PAYMENT)).rejects.toMatchObject({
    code: 'GATEWAY_UNAVAILABLE',
  });
});

describe('verifyCallback', () => {
  const body = '{"status":"paid"}';
  const verifyCallback = signature =>
    createGateway('').verifyCallback({ body, signature }, new Date(1_000_000));

  it('accepts a signature that is 300 seconds old', () => {
    expect(() => verifyCallback(createSignature(700, body))).not.toThrow();
  });

  it.each([
    ['a missing signature', undefined],
    ['a signature of another body', createSignature(1_000, '{}')],
    ['a signature with another secret', createSignature(1_000, body, 'other-secret')],
    ['a signature that is 301 seconds old', createSignature(699, body)],
  ])('refuses %s', (_description, signature) => {
    expect(() => verifyCallback(signature)).toThrow(
      expect.objectContaining({ code: 'SIGNATURE_INVALID' }),
    );
  });
});
