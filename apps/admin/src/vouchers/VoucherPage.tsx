import type { AdminVoucher } from '@pasyal/core/contracts/admin/vouchers';
import type { ReactElement } from 'react';
import { ValidityBadge } from '../components/ValidityBadge';
import { FormSection } from '../forms/FormSection';
import { NumberInput, PesoInput, TextInput } from '../forms/inputs';
import { RecordPage } from '../forms/RecordPage';
import { TermsSection } from '../forms/TermsSection';
import { EndDateInput } from '../forms/timeInputs';

function VoucherFields(): ReactElement {
  return (
    <>
      <FormSection title="Offer">
        <TextInput
          source="code"
          label="Code"
          helperText="Letters and digits. Shoppers can type it in any case"
        />
        <TextInput source="title" label="Title" />
        <PesoInput
          source="discountCentavos"
          label="Discount"
          helperText="Never reduces the delivery fee"
        />
        <PesoInput
          source="minSpend"
          label="Minimum spend"
          helperText="After any coupon. Use 0 for none"
        />
      </FormSection>
      <FormSection title="Availability">
        <EndDateInput source="validTo" label="Valid until" />
        <NumberInput source="perUserLimit" label="Uses per shopper" />
      </FormSection>
      <TermsSection />
    </>
  );
}

export function VoucherPage(): ReactElement {
  return (
    <RecordPage<AdminVoucher>
      noun="voucher"
      defaultValues={{ minSpend: 0, perUserLimit: 1 }}
      deleteText="The code stops working at once, also for shoppers who saved it. Past orders keep their discount. This can’t be undone."
      renderFields={() => <VoucherFields />}
      renderBadge={voucher => <ValidityBadge status={voucher.status} />}
    />
  );
}
