import { useLogOutMutation } from '../api/auth';
import { useAppDispatch } from '../store/hooks';
import { signedOut } from '../store/sessionSlice';

/** The returned function clears this phone even when the server cannot be reached. */
export function useSignOut(): () => Promise<void> {
  const dispatch = useAppDispatch();
  const [logOut] = useLogOutMutation();
  return async () => {
    await logOut({});
    dispatch(signedOut('requested'));
  };
}
