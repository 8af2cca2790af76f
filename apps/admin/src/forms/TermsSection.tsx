import type { ReactElement } from 'react';
import { FormSection } from './FormSection';
import { MultilineInput, parseOptionalText, TextInput } from './inputs';

export function TermsSection(): ReactElement {
  return (
    <FormSection title="Terms and permit">
      <MultilineInput source="terms" label="Terms (optional)" />
      <TextInput
        source="permitNumber"
        label="Promo permit number (optional)"
        helperText="Shown to shoppers with the terms"
        parse={parseOptionalText}
        isWide
      />
    </FormSection>
  );
}
