import { buildRequest } from '@pasyal/core/contracts/endpoint';
import { privacyEndpoints } from '@pasyal/core/contracts/privacy';
import type { AppContext } from '../../context';
import { signMessage, verifySignature } from '../../signatures';
import { collectPersonalData } from './collectPersonalData';

// The phone's browser downloads the file, and it has no bearer token, so the link is signed.

function getSignedText(userId: string): string {
  return `data-export:${userId}`;
}

/** Returns a URL relative to the API's origin. */
export function createDataExportLink(
  { authSecret, clock }: AppContext,
  userId: string,
): { url: string } {
  const signature = signMessage(authSecret, getSignedText(userId), clock.now());
  const { url } = buildRequest(privacyEndpoints.downloadDataExport, { userId, signature });
  return { url: `${url}?signature=${encodeURIComponent(signature)}` };
}

export async function getDataExport(
  { db, authSecret, clock }: AppContext,
  { userId, signature }: { userId: string; signature: string },
): Promise<string> {
  verifySignature(authSecret, { body: getSignedText(userId), signature }, clock.now());
  return JSON.stringify(await collectPersonalData(db, userId), null, 2);
}
