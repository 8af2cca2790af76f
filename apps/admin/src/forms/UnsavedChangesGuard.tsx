import {
  Button,
  Dialog,
  DialogActions,
  DialogContent,
  DialogTitle,
  Typography,
} from '@mui/material';
import type { ReactElement } from 'react';
import { useNotify, useResourceDefinition } from 'react-admin';
import { useFormState } from 'react-hook-form';
import { NavigationType, useBeforeUnload, useBlocker, useNavigate } from 'react-router-dom';

interface NavigationState {
  isFormClosed?: boolean;
}

/** Returns a function that leaves a saved or deleted record's form for the list, without asking. */
export function useCloseForm(): (message: string) => void {
  const { name } = useResourceDefinition();
  const navigate = useNavigate();
  const notify = useNotify();
  return message => {
    notify(message);
    void navigate(`/${name}`, { state: { isFormClosed: true } satisfies NavigationState });
  };
}

/** Asks before the operator leaves a form with changes, by a link or by closing the tab. */
export function UnsavedChangesGuard(): ReactElement | null {
  const { dirtyFields } = useFormState();
  const hasChanges = Object.keys(dirtyFields).length > 0;
  const blocker = useBlocker(({ nextLocation, historyAction }) => {
    // Back can return to a history entry whose state an earlier form has set.
    const isClosing =
      historyAction === NavigationType.Push &&
      (nextLocation.state as NavigationState | null)?.isFormClosed;
    return hasChanges && !isClosing;
  });
  useBeforeUnload(event => {
    if (hasChanges) event.preventDefault();
  });

  if (blocker.state !== 'blocked') return null;
  return (
    <Dialog open fullWidth maxWidth="xs" onClose={() => blocker.reset()}>
      <DialogTitle>Discard your changes?</DialogTitle>
      <DialogContent>
        <Typography color="textSecondary">
          What you entered on this page hasn’t been saved.
        </Typography>
      </DialogContent>
      <DialogActions>
        <Button variant="outlined" onClick={() => blocker.reset()}>
          Keep editing
        </Button>
        <Button variant="contained" color="error" onClick={() => blocker.proceed()}>
          Discard changes
        </Button>
      </DialogActions>
    </Dialog>
  );
}
