import { emptySchema } from '@pasyal/core/contracts/fields';
import { Trash2 } from 'lucide-react';
import type { ReactElement } from 'react';
import { useDataProvider, useResourceDefinition } from 'react-admin';
import { FormDialogButton } from './FormDialog';
import { useCloseForm } from './UnsavedChangesGuard';

export interface DeleteOptions {
  /** Says what is lost and what is kept. */
  deleteText: string;
  deleteVerb?: 'Delete' | 'Remove';
}

const PAST_TENSES = { Delete: 'Deleted', Remove: 'Removed' };

export function DeleteButton({
  id,
  recordName,
  deleteText,
  deleteVerb = 'Delete',
}: DeleteOptions & { id: string; recordName: string }): ReactElement {
  const { name: resource } = useResourceDefinition();
  const dataProvider = useDataProvider();
  const closeForm = useCloseForm();

  async function deleteRecord(): Promise<void> {
    await dataProvider.delete(resource, { id });
    closeForm(`${PAST_TENSES[deleteVerb]} ${recordName}`);
  }

  return (
    <FormDialogButton
      label={deleteVerb}
      buttonProps={{ startIcon: <Trash2 /> }}
      title={`${deleteVerb} ${recordName}?`}
      text={deleteText}
      submitLabel={deleteVerb}
      isDestructive
      schema={emptySchema}
      onSubmit={deleteRecord}
    />
  );
}
