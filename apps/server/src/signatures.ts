import { getUnixTime } from 'date-fns/getUnixTime';
import { createHmac, timingSafeEqual } from 'node:crypto';
import { ApiError } from './errors';

export const SIGNATURE_HEADER = 'Pasyal-Signature';
const MAX_CLOCK_DIFFERENCE_SECONDS = 300;

export interface SignedMessage {
  body: string;
  signature: string | undefined;
}

function calculateDigest(secret: string, timestamp: number, body: string): Buffer {
  return createHmac('sha256', secret).update(`${timestamp}.${body}`).digest();
}

/** Returns the value of SIGNATURE_HEADER: `t=<Unix seconds>,v1=<hex HMAC-SHA256 of "t.body">`. */
export function signMessage(secret: string, body: string, now: Date): string {
  const timestamp = getUnixTime(now);
  return `t=${timestamp},v1=${calculateDigest(secret, timestamp, body).toString('hex')}`;
}

export function verifySignature(
  secret: string,
  { body, signature }: SignedMessage,
  now: Date,
): void {
  const [, timestampText, digest] = /^t=(\d{1,12}),v1=([0-9a-f]{64})$/.exec(signature ?? '') ?? [];
  const timestamp = Number(timestampText);
  if (
    !digest ||
    !timingSafeEqual(Buffer.from(digest, 'hex'), calculateDigest(secret, timestamp, body))
  ) {
    throw new ApiError('SIGNATURE_INVALID', 'signature is missing or does not match the message');
  }
  if (Math.abs(getUnixTime(now) - timestamp) > MAX_CLOCK_DIFFERENCE_SECONDS) {
    throw new ApiError(
      'SIGNATURE_INVALID',
      `signature timestamp ${timestamp} differs from the server clock by more than ${MAX_CLOCK_DIFFERENCE_SECONDS} seconds`,
    );
  }
}
