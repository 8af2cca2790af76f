import { buildRequest, hasRequestBody, type Endpoint } from '@pasyal/core/contracts/endpoint';
import { GATE_KEY_HEADER } from '@pasyal/core/contracts/parkingGate';
import sharp from 'sharp';
import { SIGNATURE_HEADER, signMessage } from '../../src/signatures';
import { FAKE_GATEWAY_SECRET } from '../FakePaymentGateway';
import { getTestContext } from '../testServer';

export const GATE_KEY = 'test-gate-key';

const UPLOADS = {
  '/media': await sharp({ create: { width: 8, height: 8, channels: 3, background: 'blue' } })
    .png()
    .toBuffer(),
  '/admin/imports': Buffer.from('Card number\n7000 1234 5678 9010'),
};

/** An array becomes a repeated parameter. UTF-8 cannot carry a lone surrogate. */
function convertToParameter(value) {
  const convertToText = item =>
    typeof item === 'string' ? item.toWellFormed() : JSON.stringify(item);
  return Array.isArray(value) ? value.map(convertToText) : convertToText(value);
}

/** Returns `input` as the server receives it: every field outside a JSON body is text. */
export function serializeFields(endpoint: Endpoint, input: object) {
  const hasJsonBody = hasRequestBody(endpoint) && !endpoint.maxUploadBytes;
  return Object.fromEntries(
    Object.entries(input)
      .filter(([, value]) => value !== undefined)
      .map(([name, value]) => {
        const isInJsonBody = hasJsonBody && !endpoint.path.includes(`:${name}`);
        return [name, isInJsonBody ? value : convertToParameter(value)];
      }),
  );
}

/** Sends any `input`, with the signature, gate key or file that lets it reach the handler. */
export function sendUncheckedRequest(client, endpoint: Endpoint, input: object) {
  const { method, url, params, data } = buildRequest(endpoint, serializeFields(endpoint, input));
  const request = client[method](url).set(GATE_KEY_HEADER, GATE_KEY);
  if (params) return request.query(params);
  if (endpoint.maxUploadBytes) return request.field(data).attach('file', UPLOADS[url], 'upload');

  const body = JSON.stringify(data);
  const signature = signMessage(FAKE_GATEWAY_SECRET, body, getTestContext().clock.now());
  return request.set(SIGNATURE_HEADER, signature).type('json').send(body);
}
