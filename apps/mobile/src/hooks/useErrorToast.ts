import { useCallback } from 'react';
import { getErrorMessage } from '../api/getErrorMessage';
import { useToast } from '../design-system/components/Toast';

/** For a failed write that has no form to show its error in. */
export function useErrorToast(): (error: unknown) => void {
  const showToast = useToast();
  return useCallback(error => showToast(getErrorMessage(error), 'error'), [showToast]);
}
