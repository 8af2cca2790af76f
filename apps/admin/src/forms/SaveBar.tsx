import { Button, Card, Stack, Typography } from '@mui/material';
import { useIsMutating } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useResourceDefinition } from 'react-admin';
import { useFormState } from 'react-hook-form';
import { Link as RouterLink } from 'react-router-dom';
import { SubmitButton } from './SchemaForm';
import { IMAGE_UPLOAD_KEY } from './imageInputs';

/** Stays in view at the bottom of a record's form, with the form's status and its buttons. */
export function SaveBar({ submitLabel }: { submitLabel: string }): ReactElement {
  const { name } = useResourceDefinition();
  const { errors, dirtyFields } = useFormState();
  const isUploading = useIsMutating({ mutationKey: IMAGE_UPLOAD_KEY }) > 0;
  const hasErrors = Object.keys(errors).length > 0;

  function getStatus(): string {
    if (hasErrors) return `Not saved. ${errors.root?.message ?? 'Check the highlighted fields.'}`;
    if (isUploading) return 'Waiting for the upload to finish';
    return Object.keys(dirtyFields).length > 0 ? 'Unsaved changes' : '';
  }

  return (
    <Card
      sx={{
        position: 'sticky',
        bottom: 16,
        zIndex: 2,
        boxShadow: '0 6px 24px rgba(15, 23, 42, 0.12)',
      }}
    >
      <Stack direction="row" spacing={1.25} sx={{ alignItems: 'center', p: 1.5, pl: 2.5 }}>
        <Typography
          role="status"
          variant="body2"
          color={hasErrors ? 'error' : 'textSecondary'}
          sx={{ flex: 1, fontWeight: 600 }}
        >
          {getStatus()}
        </Typography>
        <Button
          variant="outlined"
          component={RouterLink}
          to={`/${name}`}
          sx={{ display: { xs: 'none', sm: 'inline-flex' } }}
        >
          Cancel
        </Button>
        <SubmitButton disabled={isUploading}>{submitLabel}</SubmitButton>
      </Stack>
    </Card>
  );
}
