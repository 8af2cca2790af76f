import type { AdminPromo } from '@pasyal/core/contracts/admin/promos';
import { getLocalDate } from '@pasyal/core/rules/manilaTime';
import type { ReactElement } from 'react';
import { ValidityBadge } from '../components/ValidityBadge';
import { ColorInput } from '../forms/ColorInput';
import { FormSection } from '../forms/FormSection';
import { ImageInput } from '../forms/imageInputs';
import { MultilineInput, SelectInput, TextInput } from '../forms/inputs';
import { RecordPage } from '../forms/RecordPage';
import { ReferenceInput, ReferenceListInput } from '../forms/referenceInputs';
import { TermsSection } from '../forms/TermsSection';
import { EndDateInput, StartDateInput } from '../forms/timeInputs';
import { colors } from '../theme';
import { KIND_LABELS } from './promoLabels';

function PromoFields(): ReactElement {
  return (
    <>
      <FormSection title="Content">
        <TextInput source="title" label="Title" isWide />
        <MultilineInput source="body" label="Text" />
        <SelectInput
          source="kind"
          label="Type"
          options={KIND_LABELS}
          helperText="Banners and sales are announced ahead of their first day"
        />
        <ColorInput source="color" label="Background color" />
        <ImageInput source="imageUrl" label="Image (optional)" />
      </FormSection>
      <FormSection title="When and where">
        <StartDateInput source="startDate" label="First day" />
        <EndDateInput source="endDate" label="Last day" />
        <ReferenceInput
          source="mallId"
          resource="malls"
          label="Mall (optional)"
          placeholder="All malls"
        />
        <ReferenceListInput
          source="brandIds"
          resource="brands"
          label="Participating brands (optional)"
        />
      </FormSection>
      <TermsSection />
    </>
  );
}

export function PromoPage(): ReactElement {
  return (
    <RecordPage<AdminPromo>
      noun="promo"
      defaultValues={{
        kind: 'banner',
        color: colors.royalBlue,
        brandIds: [],
        startDate: getLocalDate(Date.now()),
      }}
      deleteText="It disappears from the app at once. This can’t be undone."
      renderFields={() => <PromoFields />}
      renderBadge={promo => <ValidityBadge status={promo.status} />}
    />
  );
}
