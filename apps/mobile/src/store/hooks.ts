import type { Mall } from '@pasyal/core/contracts/malls';
import type { User } from '@pasyal/core/contracts/users';
import { useDispatch, useSelector } from 'react-redux';
import { selectIsOffline } from './connectionSlice';
import type { AppStore, RootState } from './createStore';

export const useAppDispatch = useDispatch.withTypes<AppStore['dispatch']>();
export const useAppSelector = useSelector.withTypes<RootState>();

/** True without a network, and also while the server cannot be reached. */
export function useIsOffline(): boolean {
  return useAppSelector(selectIsOffline);
}

/** For screens behind sign-in. */
export function useUser(): User {
  const user = useAppSelector(state => state.session.user);
  if (!user) throw new Error('useUser requires session.user to be set');
  return user;
}

/** The shopper's chosen mall, for screens behind the mall picker. */
export function useMall(): Mall {
  const { preferredMall } = useUser();
  if (!preferredMall) throw new Error('useMall requires user.preferredMall to be set');
  return preferredMall;
}
