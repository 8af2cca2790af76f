import { zodResolver } from '@hookform/resolvers/zod';
import {
  addressFieldsSchema,
  type Address,
  type AddressFields,
} from '@pasyal/core/contracts/addresses';
import type { Coordinates } from '@pasyal/core/rules/distance';
import { useState, type ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { DiscardChangesGuard } from '../../components/DiscardChangesGuard';
import { ErrorNotice } from '../../components/ErrorNotice';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { SubmitButton } from '../../components/SubmitButton';
import { BottomBar } from '../../design-system/components/BottomBar';
import { Card } from '../../design-system/components/Card';
import { FormTextField } from '../../design-system/components/FormTextField';
import { ChoiceRow } from '../../design-system/components/ListRow';
import { Notice } from '../../design-system/components/Notice';
import { useServices } from '../../services/Services';
import { LabelField } from './LabelField';
import { PinControls } from './PinControls';
import { PinMap } from './PinMap';

const formSchema = addressFieldsSchema.omit({ lat: true, lng: true });

// On Android, React Native maps `address-line1` to the province and `address-line2` to the city.
const TEXT_FIELDS = [
  {
    name: 'line',
    label: 'House number and street',
    autoComplete: 'street-address',
    textContentType: 'streetAddressLine1',
    autoCapitalize: 'words',
  },
  {
    name: 'unit',
    label: 'Unit, floor or building (optional)',
    autoComplete: 'postal-address-extended',
    textContentType: 'streetAddressLine2',
    autoCapitalize: 'words',
  },
  { name: 'barangay', label: 'Barangay', textContentType: 'sublocality', autoCapitalize: 'words' },
  {
    name: 'city',
    label: 'City',
    autoComplete: 'postal-address-locality',
    textContentType: 'addressCity',
    autoCapitalize: 'words',
  },
  { name: 'landmark', label: 'Landmark (optional)', hint: 'Helps your rider find you.' },
] as const;

interface AddressFormProps {
  /** The address to edit, or the label of a new one. */
  initialValues: Address | Pick<Address, 'label' | 'isDefault'>;
  error: unknown;
  onSubmit: (fields: AddressFields) => Promise<void>;
}

export function AddressForm({ initialValues, error, onSubmit }: AddressFormProps): ReactNode {
  const hasMap = useServices().MapView !== undefined;
  const [initialPin] = useState(
    'id' in initialValues ? { lat: initialValues.lat, lng: initialValues.lng } : null,
  );
  const [pin, setPin] = useState<Coordinates | null>(initialPin);
  const { control, formState, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { unit: '', line: '', barangay: '', city: '', landmark: '', ...initialValues },
  });
  const submitForm = handleSubmit(async fields => {
    if (pin) await onSubmit({ ...fields, ...pin });
  });

  return (
    <>
      <PinMap pin={pin} onChange={setPin} />
      <ScreenScrollView>
        <PinControls pin={pin} onChange={setPin} />
        <Controller
          control={control}
          name="label"
          render={({ field, fieldState }) => (
            <LabelField
              ref={field.ref}
              value={field.value}
              error={fieldState.error?.message}
              onChange={field.onChange}
            />
          )}
        />
        {TEXT_FIELDS.map((field, index) => {
          const nextField = TEXT_FIELDS[index + 1];
          return (
            <FormTextField
              key={field.name}
              {...field}
              control={control}
              returnKeyType={nextField ? 'next' : 'done'}
              submitBehavior={nextField ? 'submit' : 'blurAndSubmit'}
              onSubmitEditing={nextField && (() => setFocus(nextField.name))}
            />
          );
        })}
        {!initialValues.isDefault && (
          <Card>
            <Controller
              control={control}
              name="isDefault"
              render={({ field }) => (
                <ChoiceRow
                  role="checkbox"
                  title="Make this my default address"
                  isSelected={field.value === true}
                  onPress={() => field.onChange(!field.value)}
                />
              )}
            />
          </Card>
        )}
      </ScreenScrollView>
      <BottomBar>
        {formState.isSubmitted && !pin && (
          <Notice
            tone="error"
            title="Set your pin first"
            message={`${hasMap ? 'Move the map to your door' : 'Paste your coordinates'}, or use your location.`}
          />
        )}
        <ErrorNotice error={error} />
        <SubmitButton label="Save address" onPress={submitForm} />
      </BottomBar>
      <DiscardChangesGuard
        hasChanges={formState.isDirty || pin !== initialPin}
        isSaving={formState.isSubmitting}
      />
    </>
  );
}
