import { Checkbox, FormControl, FormControlLabel, FormGroup, FormHelperText } from '@mui/material';
import type { ListedAdminStore } from '@pasyal/core/contracts/admin/stores';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

/** A checkbox for the mall of each of `stores`. The form's `targetStoreIds` holds the chosen ones. */
export function TargetStoresInput({ stores }: { stores: ListedAdminStore[] }): ReactElement {
  const { field, fieldState } = useController({ name: 'targetStoreIds' });
  const chosenIds = field.value as string[];
  const hasAll = chosenIds.length === stores.length;
  return (
    <FormControl component="fieldset" aria-label="Malls" error={fieldState.invalid}>
      <FormControlLabel
        label={<strong>All malls</strong>}
        sx={{ px: '13px' }}
        control={
          <Checkbox
            checked={hasAll}
            onChange={() => field.onChange(hasAll ? [] : stores.map(store => store.id))}
          />
        }
      />
      <FormGroup
        sx={{
          flexWrap: 'nowrap',
          maxHeight: 232,
          px: 1.5,
          overflowY: 'auto',
          border: 1,
          borderColor: 'divider',
          borderRadius: '12px',
        }}
      >
        {stores.map(({ id, mallName }) => (
          <FormControlLabel
            key={id}
            label={mallName}
            control={
              <Checkbox
                checked={chosenIds.includes(id)}
                onChange={(_event, isChecked) =>
                  field.onChange(
                    isChecked ? [...chosenIds, id] : chosenIds.filter(chosenId => chosenId !== id),
                  )
                }
              />
            }
          />
        ))}
      </FormGroup>
      {fieldState.error && <FormHelperText role="alert">{fieldState.error.message}</FormHelperText>}
    </FormControl>
  );
}
