import { z } from 'zod';
import { defineEndpoint } from './endpoint';
import { emptySchema, idSchema } from './fields';
import { userSchema } from './users';

/** Signing in within this period offers to keep the account. */
export const DELETION_GRACE_DAYS = 14;

export const privacyEndpoints = {
  requestDeletion: defineEndpoint({
    method: 'post',
    path: '/me/deletion',
    access: 'signedIn',
    summary: 'Request deletion of the account and revoke all its tokens',
    request: emptySchema,
    response: z.void(),
  }),
  cancelDeletion: defineEndpoint({
    method: 'delete',
    path: '/me/deletion',
    access: 'signedIn',
    summary: 'Keep an account whose deletion is pending',
    request: emptySchema,
    response: userSchema,
  }),
  createDataExportLink: defineEndpoint({
    method: 'post',
    path: '/me/data-export-links',
    access: 'signedIn',
    summary: 'Create a download link that is valid for 5 minutes',
    request: emptySchema,
    response: z.object({ url: z.string() }),
  }),
  downloadDataExport: defineEndpoint({
    method: 'get',
    path: '/data-exports/:userId',
    access: 'integration',
    summary: 'Download personal data with a signed link',
    request: z.object({ userId: idSchema, signature: z.string().max(100) }),
    response: z.void(),
    responseContentType: 'application/json',
  }),
};
