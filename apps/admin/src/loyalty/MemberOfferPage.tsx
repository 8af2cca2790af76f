import type { AdminMemberOffer } from '@pasyal/core/contracts/admin/loyalty';
import type { ReactElement } from 'react';
import { ValidityBadge } from '../components/ValidityBadge';
import { FormSection } from '../forms/FormSection';
import { MultilineInput, TextInput } from '../forms/inputs';
import { RecordPage } from '../forms/RecordPage';
import { ReferenceInput } from '../forms/referenceInputs';
import { EndDateInput } from '../forms/timeInputs';

export function MemberOfferPage(): ReactElement {
  return (
    <RecordPage<AdminMemberOffer>
      noun="offer"
      deleteText="Card holders will no longer see this offer. This can’t be undone."
      renderBadge={offer => <ValidityBadge status={offer.status} />}
      renderFields={offer => (
        <FormSection title="Offer" description="Only shoppers with a linked loyalty card see it.">
          <TextInput source="title" label="Title" isWide />
          <ReferenceInput
            source="brandId"
            resource="brands"
            label="Brand"
            fixedName={offer?.brand.name}
          />
          <EndDateInput source="validTo" label="Valid until" />
          <MultilineInput source="terms" label="Terms (optional)" />
        </FormSection>
      )}
    />
  );
}
