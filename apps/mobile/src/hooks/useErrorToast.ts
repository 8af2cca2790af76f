import { useCallback } from 'react';
import { useStore } from 'react-redux';
import { getErrorMessage } from '../api/getErrorMessage';
import { useToast } from '../design-system/components/Toast';
import type { RootState } from '../store/createStore';

/** For a failed write that has no form to show its error in. */
export function useErrorToast(): (error: unknown) => void {
  const showToast = useToast();
  const store = useStore<RootState>();
  return useCallback(
    error => {
      // An expired token aborts every request, and the Welcome screen says why.
      if (store.getState().session.token) showToast(getErrorMessage(error), 'error');
    },
    [showToast, store],
  );
}
