import type { AdminBrand } from '@pasyal/core/contracts/admin/brands';
import { formatCount } from '@pasyal/core/rules/text';
import type { ReactElement } from 'react';
import { RelatedRecords } from '../components/RelatedRecords';
import { ColorInput } from '../forms/ColorInput';
import { FormSection } from '../forms/FormSection';
import { ImageInput } from '../forms/imageInputs';
import { TextInput } from '../forms/inputs';
import { RecordPage } from '../forms/RecordPage';
import { colors } from '../theme';

function BrandFields(): ReactElement {
  return (
    <>
      <FormSection title="Details">
        <TextInput source="name" label="Name" />
        <TextInput
          source="tagline"
          label="Tagline (optional)"
          helperText="What it sells, such as “Milk tea”"
        />
      </FormSection>
      <FormSection
        title="Appearance"
        description="Used on the brand’s store pages, coupons and orders."
      >
        <ImageInput
          source="logoUrl"
          label="Logo (optional)"
          helperText="Square. Without one, the app shows initials"
        />
        <ImageInput
          source="coverUrl"
          label="Cover (optional)"
          helperText="Landscape, for the top of the store page"
        />
        <ColorInput source="color" label="Brand color" />
      </FormSection>
    </>
  );
}

export function BrandPage(): ReactElement {
  return (
    <RecordPage<AdminBrand>
      noun="brand"
      defaultValues={{ color: colors.royalBlue }}
      deleteText="The brand is also taken off any promo that lists it. Past orders are kept. This can’t be undone."
      renderFields={() => <BrandFields />}
      renderAside={brand => (
        <>
          <RelatedRecords
            title="Stores"
            description={`In ${formatCount(brand.storeCount, 'mall')}`}
            resource="stores"
            filter={{ brandId: brand.id }}
            createLabel="New store"
          />
          <RelatedRecords
            title="Coupons"
            description="This brand’s deals"
            resource="coupons"
            filter={{ brandId: brand.id }}
            createLabel="New coupon"
          />
        </>
      )}
    />
  );
}
