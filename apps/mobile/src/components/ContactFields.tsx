import type { ReactNode } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { FormTextField } from '../design-system/components/FormTextField';

/** The fields of a form that validates with `contactSchema`. */
export function ContactFields({
  form,
}: {
  form: UseFormReturn<{ name: string; phone: string }>;
}): ReactNode {
  return (
    <>
      <FormTextField
        control={form.control}
        name="name"
        label="Full name"
        autoComplete="name"
        autoCapitalize="words"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('phone')}
      />
      <FormTextField
        control={form.control}
        name="phone"
        label="Mobile number"
        hint="The mall and your rider call this number about your orders."
        placeholder="0917 123 4567"
        keyboardType="phone-pad"
        autoComplete="tel"
        returnKeyType="done"
      />
    </>
  );
}
