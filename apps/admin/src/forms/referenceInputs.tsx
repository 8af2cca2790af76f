import { Chip, Stack } from '@mui/material';
import type { RecordId } from '@pasyal/core/contracts/admin/records';
import { X } from 'lucide-react';
import type { ReactElement, ReactNode } from 'react';
import { useGetMany, useGetRecordRepresentation } from 'react-admin';
import { useController } from 'react-hook-form';
import { RecordPicker } from '../components/RecordPicker';
import { ReadOnlyField, WIDE_STYLE, type InputProps } from './inputs';
import { tones } from '../theme';

interface Props extends Pick<InputProps, 'source' | 'label' | 'placeholder' | 'helperText'> {
  resource: string;
  filter?: object;
}

/** Holds one record's ID. `fixedName` replaces the picker where the choice can no longer change. */
export function ReferenceInput({
  source,
  fixedName,
  helperText,
  ...props
}: Props & { fixedName?: string }): ReactElement {
  const { field, fieldState } = useController({ name: source });
  if (fixedName !== undefined) return <ReadOnlyField label={props.label} value={fixedName} />;
  return (
    <RecordPicker
      placeholder="Search"
      {...props}
      inputRef={field.ref}
      value={(field.value as string | undefined) ?? null}
      onChange={field.onChange}
      error={fieldState.invalid}
      helperText={fieldState.error?.message ?? helperText}
    />
  );
}

/** Holds an array of record IDs. */
export function ReferenceListInput({ source, helperText, ...props }: Props): ReactElement {
  const { field, fieldState } = useController({ name: source });
  const ids = field.value as string[];
  const { data: records = [] } = useGetMany<RecordId>(props.resource, { ids });
  const getRepresentation = useGetRecordRepresentation(props.resource);

  function getName(id: string): ReactNode {
    const record = records.find(candidate => candidate.id === id);
    return record ? getRepresentation(record) : '…';
  }

  return (
    <Stack direction="row" spacing={1} sx={{ ...WIDE_STYLE, flexWrap: 'wrap' }}>
      <RecordPicker
        placeholder="Search to add"
        {...props}
        sx={{ width: '100%' }}
        inputRef={field.ref}
        value={null}
        onChange={id => id && field.onChange([...new Set([...ids, id])])}
        clearsOnSelect
        error={fieldState.invalid}
        helperText={fieldState.error?.message ?? helperText}
      />
      {ids.map(id => (
        <Chip
          key={id}
          label={getName(id)}
          deleteIcon={<X size={16} />}
          onDelete={() => field.onChange(ids.filter(otherId => otherId !== id))}
          sx={tones.info}
        />
      ))}
    </Stack>
  );
}
