import { Alert } from '@mui/material';
import type { ReactElement } from 'react';
import { getErrorMessage } from '../api/getErrorMessage';

/** Shows the error of a write, if there is one. */
export function ErrorNotice({ error }: { error: unknown }): ReactElement | null {
  return error ? <Alert severity="error">{getErrorMessage(error)}</Alert> : null;
}
