import type { ReactNode } from 'react';
import { getErrorMessage } from '../api/getErrorMessage';
import { Notice } from '../design-system/components/Notice';

/** Shows the `error` of a mutation beside the form that caused it, or nothing without one. */
export function ErrorNotice({ error }: { error: unknown }): ReactNode {
  return error ? <Notice tone="error" title={getErrorMessage(error)} /> : null;
}
