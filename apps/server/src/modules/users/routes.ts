import { userEndpoints } from '@pasyal/core/contracts/users';
import { defineRoute, type Route } from '../../http/defineRoute';
import { getProfile, updateProfile } from './profile';

export const userRoutes: Route[] = [
  defineRoute(userEndpoints.getProfile, ({ context, user }) => getProfile(context.db, user.id)),
  defineRoute(userEndpoints.updateProfile, ({ context, user, input }) =>
    updateProfile(context.db, user.id, input),
  ),
];
