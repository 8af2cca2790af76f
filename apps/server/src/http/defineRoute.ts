import type { Endpoint, InputOf, ResponseOf } from '@pasyal/core/contracts/endpoint';
import type { Request, Response } from 'express';
import type { AppContext } from '../context';
import type { AuthenticatedStaff, AuthenticatedUser } from '../modules/auth/authTokens';

interface UserByAccess {
  public: undefined;
  integration: undefined;
  signedIn: AuthenticatedUser;
  staff: AuthenticatedStaff;
  admin: AuthenticatedUser;
}

interface HandlerArguments<E extends Endpoint> {
  context: AppContext;
  input: InputOf<E>;
  user: UserByAccess[E['access']];
  request: Request;
  response: Response;
}

type Handler<E extends Endpoint> = (
  args: HandlerArguments<E>,
) => ResponseOf<E> | Promise<ResponseOf<E>>;

export interface Route {
  endpoint: Endpoint;
  handler: Handler<Endpoint>;
}

/** `handler` runs only for a caller that `endpoint.access` allows, with validated input. */
export function defineRoute<E extends Endpoint>(endpoint: E, handler: Handler<E>): Route {
  return { endpoint, handler: handler as Handler<Endpoint> };
}
