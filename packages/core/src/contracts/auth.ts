import { z } from 'zod';
import { defineEndpoint } from './endpoint';
import { emailSchema, emptySchema, mobileNumberSchema } from './fields';
import { userSchema } from './users';

export const CODE_LENGTH = 6;
export const CODE_LIFETIME_MINUTES = 10;
export const CODE_RESEND_DELAY_SECONDS = 30;

/** An email address or a Philippine mobile number, normalized to the form stored as `authId`. */
export const recipientSchema = z.union(
  [mobileNumberSchema, emailSchema],
  'Enter a mobile number or an email',
);
export const oneTimeCodeSchema = z.string().regex(/^\d{6}$/, 'Enter the 6-digit code');

const signInMethodSchema = z.enum(['phone', 'email']);
export type SignInMethod = z.infer<typeof signInMethodSchema>;

const sessionSchema = z.object({ token: z.string(), user: userSchema });
export type Session = z.infer<typeof sessionSchema>;

export const authEndpoints = {
  listSignInMethods: defineEndpoint({
    method: 'get',
    path: '/auth/methods',
    access: 'public',
    summary: 'List the sign-in methods that have a configured sender',
    request: emptySchema,
    response: z.array(signInMethodSchema),
  }),
  requestCode: defineEndpoint({
    method: 'post',
    path: '/auth/code',
    access: 'public',
    summary: 'Send a one-time sign-in code',
    request: z.object({ recipient: recipientSchema }),
    response: z.void(),
  }),
  verifyCode: defineEndpoint({
    method: 'post',
    path: '/auth/verify',
    access: 'public',
    summary: 'Exchange a one-time code for a bearer token',
    request: z.object({ recipient: recipientSchema, code: oneTimeCodeSchema }),
    response: sessionSchema,
  }),
  logOut: defineEndpoint({
    method: 'post',
    path: '/auth/logout',
    access: 'signedIn',
    summary: 'Revoke the bearer token',
    request: emptySchema,
    response: z.void(),
  }),
};
