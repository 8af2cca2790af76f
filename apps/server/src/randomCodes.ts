import { createHash, randomBytes, randomInt } from 'node:crypto';

/** Omits 0, 1, I, L, O and U, which people misread. */
const READABLE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTVWXYZ';

export function generateDigits(length: number): string {
  return String(randomInt(10 ** length)).padStart(length, '0');
}

/** Returns a code for people to read aloud or type, such as a pickup code. */
export function generateReadableCode(length: number): string {
  return Array.from({ length }, () => READABLE_ALPHABET[randomInt(READABLE_ALPHABET.length)]).join(
    '',
  );
}

export function generateToken(): string {
  return randomBytes(32).toString('base64url');
}

/** Returns the stored form of a token. Its 256 random bits make a salt unnecessary. */
export function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('hex');
}
