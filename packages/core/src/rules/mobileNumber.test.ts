import { expect, it } from 'vitest';
import { formatMobileNumber, normalizeMobileNumber } from './mobileNumber';

it.each([
  '0917 123 4567',
  '0917-123-4567',
  '9171234567',
  '639171234567',
  '+63 917 123 4567',
  '+63 (0)917 123.4567',
  '\u202a+63 917\u2011123\u20114567\u202c',
])('normalizes %s to E.164', text => {
  expect(normalizeMobileNumber(text)).toBe('+639171234567');
});

it.each(['0917 123 456', '02 8123 4567', '+1 917 123 4567'])('leaves %s unchanged', text => {
  expect(normalizeMobileNumber(text)).toBe(text);
});

it('formats an E.164 number in the national format', () => {
  expect(formatMobileNumber('+639171234567')).toBe('0917 123 4567');
});
