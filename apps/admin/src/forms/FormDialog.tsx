import {
  Button,
  Dialog,
  DialogActions,
  DialogContent,
  DialogTitle,
  Stack,
  Typography,
  type ButtonProps,
} from '@mui/material';
import { useState, type ReactElement, type ReactNode } from 'react';
import type { z } from 'zod';
import { FormError, SchemaForm, SubmitButton, type SchemaFormProps } from './SchemaForm';

interface Props<Schema extends z.ZodType> extends SchemaFormProps<Schema> {
  title: string;
  text?: ReactNode;
  submitLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

/**
 * A dialog that is open while it is mounted, and calls `onClose` once `onSubmit` has resolved. For
 * a confirmation without inputs, pass `emptySchema`.
 */
export function FormDialog<Schema extends z.ZodType>({
  title,
  text,
  submitLabel,
  cancelLabel = 'Cancel',
  isDestructive,
  onSubmit,
  onClose,
  children,
  ...formProps
}: Props<Schema> & { onClose: () => void }): ReactElement {
  const [isSubmitting, setIsSubmitting] = useState(false);

  async function submitValues(values: z.output<Schema>): Promise<void> {
    setIsSubmitting(true);
    try {
      await onSubmit(values);
      onClose();
    } finally {
      setIsSubmitting(false);
    }
  }

  // Closing would lose the typed text after a stray click, or the error of a pending submission.
  function handleClose(_event: unknown, reason: string): void {
    if (reason === 'escapeKeyDown' && !isSubmitting) onClose();
  }

  return (
    <Dialog open fullWidth maxWidth="xs" onClose={handleClose}>
      <SchemaForm {...formProps} onSubmit={submitValues}>
        <DialogTitle>{title}</DialogTitle>
        <DialogContent>
          <Stack spacing={2}>
            {text && <Typography color="textSecondary">{text}</Typography>}
            {children}
            <FormError />
          </Stack>
        </DialogContent>
        <DialogActions>
          <Button variant="outlined" disabled={isSubmitting} onClick={onClose}>
            {cancelLabel}
          </Button>
          <SubmitButton color={isDestructive ? 'error' : 'primary'}>{submitLabel}</SubmitButton>
        </DialogActions>
      </SchemaForm>
    </Dialog>
  );
}

/** A button that opens a FormDialog. */
export function FormDialogButton<Schema extends z.ZodType>({
  label,
  buttonProps,
  ...dialogProps
}: Props<Schema> & { label: string; buttonProps?: ButtonProps }): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        variant="outlined"
        color={dialogProps.isDestructive ? 'error' : 'primary'}
        onClick={() => setIsOpen(true)}
        {...buttonProps}
      >
        {label}
      </Button>
      {isOpen && <FormDialog {...dialogProps} onClose={() => setIsOpen(false)} />}
    </>
  );
}
