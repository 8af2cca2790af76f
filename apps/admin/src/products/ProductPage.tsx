import { Button } from '@mui/material';
import { MAX_PRODUCT_IMAGE_COUNT, type AdminProduct } from '@pasyal/core/contracts/admin/products';
import { Store } from 'lucide-react';
import type { ReactElement } from 'react';
import { Link as RouterLink } from 'react-router-dom';
import { FormSection } from '../forms/FormSection';
import { ImageListInput } from '../forms/imageInputs';
import { MultilineInput, parseOptionalText, SwitchInput, TextInput } from '../forms/inputs';
import { RecordPage } from '../forms/RecordPage';
import { ReferenceInput, ReferenceListInput } from '../forms/referenceInputs';
import { NEW_VARIANT, VariantsSection } from './VariantsSection';

const DEFAULT_VALUES = {
  imageUrls: [],
  installmentPlanIds: [],
  sameDayEligible: true,
  variants: [NEW_VARIANT],
};

function ProductFields({ product }: { product?: AdminProduct }): ReactElement {
  return (
    <>
      <FormSection title="Details">
        <TextInput source="name" label="Name" isWide />
        <ReferenceInput
          source="storeId"
          resource="stores"
          label="Store"
          fixedName={product && `${product.brandName}, ${product.mallName}`}
        />
        <TextInput source="section" label="Menu section or aisle (optional)" />
        <MultilineInput source="description" label="Description (optional)" />
        <ImageListInput
          source="imageUrls"
          label="Photos (optional)"
          maxCount={MAX_PRODUCT_IMAGE_COUNT}
          helperText={`Up to ${MAX_PRODUCT_IMAGE_COUNT}, as JPEG, PNG or WebP. Lists show the first`}
        />
        <SwitchInput
          source="sameDayEligible"
          label="Same-day eligible"
          helperText="For orders placed before 7 PM, within 10 km of the mall"
        />
      </FormSection>
      <VariantsSection />
      <FormSection title="Gadget Zone" description="For the products of a Gadgets store.">
        <TextInput
          source="perk"
          label="Perk (optional)"
          helperText="For example, Free screen protector"
          parse={parseOptionalText}
          isWide
        />
        <ReferenceListInput
          source="installmentPlanIds"
          resource="installment-plans"
          label="Installment plans (optional)"
        />
      </FormSection>
    </>
  );
}

export function ProductPage(): ReactElement {
  return (
    <RecordPage<AdminProduct>
      noun="product"
      defaultValues={DEFAULT_VALUES}
      deleteText="Shoppers can no longer find or order it, even if it’s in their cart. Past orders are kept. This can’t be undone."
      renderFields={product => <ProductFields product={product} />}
      renderActions={product => (
        <Button
          variant="outlined"
          startIcon={<Store />}
          component={RouterLink}
          to={`/stores/${product.storeId}`}
        >
          View store
        </Button>
      )}
    />
  );
}
