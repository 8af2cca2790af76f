import { z } from 'zod';
import { defineEndpoint } from './endpoint';
import { ROLES } from './enums';
import {
  createTextSchema,
  emptySchema,
  idSchema,
  mobileNumberSchema,
  timestampSchema,
} from './fields';
import { mallSchema } from './malls';

export const userSchema = z.object({
  id: idSchema,
  /** The verified email address or mobile number that signs in to this account. */
  authId: z.string(),
  name: z.string().nullable(),
  email: z.string().nullable(),
  /** The contact number. It is not verified and signs nobody in. */
  phone: z.string().nullable(),
  role: z.enum(ROLES),
  storeId: idSchema.nullable(),
  /** Null until the user picks a mall, and after that mall is archived. */
  preferredMall: mallSchema.nullable(),
  deletionRequestedAt: timestampSchema.nullable(),
});
export type User = z.infer<typeof userSchema>;

export const contactSchema = z.object({
  name: createTextSchema(80).min(1, 'Enter your name'),
  phone: mobileNumberSchema,
});

export const userEndpoints = {
  getProfile: defineEndpoint({
    method: 'get',
    path: '/me',
    access: 'signedIn',
    summary: 'Get the signed-in user',
    request: emptySchema,
    response: userSchema,
  }),
  updateProfile: defineEndpoint({
    method: 'patch',
    path: '/me',
    access: 'signedIn',
    summary: 'Update the name, contact number or preferred mall',
    request: contactSchema.extend({ preferredMallId: idSchema }).partial(),
    response: userSchema,
  }),
};
