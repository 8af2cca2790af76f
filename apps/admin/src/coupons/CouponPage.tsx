import { getCouponLabel, type AdminCoupon } from '@pasyal/core/contracts/admin/coupons';
import { getLocalDate } from '@pasyal/core/rules/manilaTime';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { Section } from '../components/Section';
import { UsageBar } from '../components/UsageBar';
import { ValidityBadge } from '../components/ValidityBadge';
import { FormSection } from '../forms/FormSection';
import { ImageInput } from '../forms/imageInputs';
import { NumberInput, PesoInput, SelectInput, TextInput } from '../forms/inputs';
import { RecordPage } from '../forms/RecordPage';
import { ReferenceInput } from '../forms/referenceInputs';
import { TermsSection } from '../forms/TermsSection';
import { EndDateInput, StartDateInput } from '../forms/timeInputs';

const CATEGORY_LABELS: Record<AdminCoupon['category'], string> = {
  shopping: 'Shopping',
  dining: 'Dining',
  entertainment: 'Entertainment',
  wellness: 'Wellness',
};

function CouponFields({ coupon }: { coupon?: AdminCoupon }): ReactElement {
  const [discountPct, subject] = useWatch<AdminCoupon, ['discountPct', 'subject']>({
    name: ['discountPct', 'subject'],
  });
  const headline = getCouponLabel({
    discountPct: discountPct || 30,
    subject: subject || 'your meal',
  });
  return (
    <>
      <FormSection title="Offer">
        <ReferenceInput
          source="brandId"
          resource="brands"
          label="Brand"
          fixedName={coupon?.brand.name}
        />
        <SelectInput source="category" label="Category" options={CATEGORY_LABELS} />
        <NumberInput source="discountPct" label="Discount" unit="%" helperText="From 1 to 50" />
        <PesoInput
          source="maxDiscountCentavos"
          label="Maximum discount"
          helperText="The most that one shopper saves"
        />
        <TextInput
          source="subject"
          label="Discount on"
          helperText={`Completes the headline, as in “${headline}”`}
          isWide
        />
        <ImageInput source="imageUrl" label="Image (optional)" />
      </FormSection>
      <FormSection title="Availability">
        <StartDateInput source="validFrom" label="Valid from" />
        <EndDateInput source="validTo" label="Valid until" />
        <ReferenceInput
          source="mallId"
          resource="malls"
          label="Mall (optional)"
          placeholder="All malls"
        />
        <NumberInput source="totalQty" label="Quantity" helperText="Each shopper can claim one" />
      </FormSection>
      <TermsSection />
    </>
  );
}

export function CouponPage(): ReactElement {
  return (
    <RecordPage<AdminCoupon>
      noun="coupon"
      defaultValues={{ validFrom: getLocalDate(Date.now()) }}
      deleteText="Shoppers who claimed it can no longer use it. Past orders keep their discount. To only stop new claims, lower the quantity instead."
      renderFields={coupon => <CouponFields coupon={coupon} />}
      renderBadge={coupon => <ValidityBadge status={coupon.status} />}
      renderAside={coupon => (
        <Section title="Claimed">
          <UsageBar label="Claimed" usedCount={coupon.claimedQty} totalCount={coupon.totalQty} />
        </Section>
      )}
    />
  );
}
