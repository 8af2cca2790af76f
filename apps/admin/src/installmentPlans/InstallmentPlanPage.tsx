import type { ReactElement } from 'react';
import { FormSection } from '../forms/FormSection';
import { NumberInput, PesoInput, SelectInput } from '../forms/inputs';
import { RecordPage } from '../forms/RecordPage';

const TERM_LABELS = { 3: '3 months', 6: '6 months', 12: '12 months' };

export function InstallmentPlanPage(): ReactElement {
  return (
    <RecordPage
      noun="plan"
      defaultValues={{ months: 12, interestPct: 0 }}
      deleteText="No product will offer this plan any more. Orders already placed keep their terms. This can’t be undone."
      renderFields={() => (
        <FormSection title="Terms" description="Changes apply to new orders only." columnCount={3}>
          <SelectInput source="months" label="Term" options={TERM_LABELS} parse={Number} />
          <NumberInput
            source="interestPct"
            label="Interest"
            unit="%"
            helperText="Flat, for the whole term"
          />
          <PesoInput source="minAmountCentavos" label="Minimum order" />
        </FormSection>
      )}
    />
  );
}
