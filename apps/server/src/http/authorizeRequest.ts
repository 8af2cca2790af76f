import type { Access } from '@pasyal/core/contracts/endpoint';
import type { Request } from 'express';
import type { AppContext } from '../context';
import { ApiError } from '../errors';
import { findUserByToken, type AuthenticatedUser } from '../modules/auth/authTokens';

export function getBearerToken(request: Request): string {
  const token = /^Bearer (\S+)$/i.exec(request.get('Authorization') ?? '')?.[1];
  if (!token) throw new ApiError('UNAUTHENTICATED', 'Authorization header has no bearer token');
  return token;
}

/** Returns the caller if `access` allows them, or undefined if `access` needs no user. */
export async function authorizeRequest(
  context: AppContext,
  access: Access,
  request: Request,
): Promise<AuthenticatedUser | undefined> {
  if (access === 'public' || access === 'integration') return undefined;

  const user = await findUserByToken(context, getBearerToken(request));
  if (!user) throw new ApiError('UNAUTHENTICATED', 'bearer token is unknown, expired or revoked');
  if (access !== 'signedIn' && user.role !== access) {
    throw new ApiError(
      'FORBIDDEN',
      `endpoint requires role ${access}, caller has role ${user.role}`,
    );
  }
  return user;
}
