import type { AdminMall } from '@pasyal/core/contracts/admin/malls';
import { formatCount } from '@pasyal/core/rules/text';
import type { ReactElement } from 'react';
import { RelatedRecords } from '../components/RelatedRecords';
import { FormSection } from '../forms/FormSection';
import { ImageInput } from '../forms/imageInputs';
import { NumberInput, parseOptionalText, PesoInput, SwitchInput, TextInput } from '../forms/inputs';
import { RecordPage } from '../forms/RecordPage';
import { OpeningHoursInputs } from '../forms/timeInputs';
import { GateKeySection } from './GateKeySection';

const DEFAULT_VALUES: Partial<AdminMall> = {
  openTime: '10:00',
  closeTime: '22:00',
  fullService: true,
  roadDistanceFactor: 1.3,
  maxDeliveryKm: 30,
  parkingEnabled: false,
  parkingBaseFeeCentavos: 5_000,
  parkingBaseHours: 3,
  parkingHourlyFeeCentavos: 2_000,
};

function MallFields(): ReactElement {
  return (
    <>
      <FormSection title="Details">
        <TextInput source="name" label="Name" />
        <TextInput
          source="deskPhone"
          label="Customer desk phone (optional)"
          type="tel"
          parse={parseOptionalText}
        />
        <OpeningHoursInputs />
        <ImageInput source="imageUrl" label="Photo (optional)" />
      </FormSection>
      <FormSection
        title="Location"
        description="Distances and delivery fees are measured from these coordinates."
      >
        <TextInput source="city" label="City" />
        <TextInput source="region" label="Region" />
        <NumberInput source="lat" label="Latitude" helperText="For example, 14.5352" />
        <NumberInput source="lng" label="Longitude" helperText="For example, 120.9822" />
      </FormSection>
      <FormSection title="Delivery and pickup">
        <SwitchInput
          source="fullService"
          label="Full service"
          helperText="When off, shoppers get deals and mall services but can’t order"
        />
        <NumberInput
          source="maxDeliveryKm"
          label="Delivery range"
          unit="km"
          helperText="Farther addresses are offered pickup"
        />
        <NumberInput
          source="roadDistanceFactor"
          label="Road distance factor"
          helperText="Road distance ÷ straight line. About 1.3 in cities"
        />
      </FormSection>
      <FormSection title="Parking" columnCount={3}>
        <SwitchInput
          source="parkingEnabled"
          label="Parking payments"
          helperText="Shoppers pay their parking ticket in the app"
        />
        <PesoInput source="parkingBaseFeeCentavos" label="Base fee" />
        <NumberInput source="parkingBaseHours" label="Base fee covers" unit="hours" />
        <PesoInput source="parkingHourlyFeeCentavos" label="Each started hour after" />
      </FormSection>
    </>
  );
}

export function MallPage(): ReactElement {
  return (
    <RecordPage<AdminMall>
      noun="mall"
      defaultValues={DEFAULT_VALUES}
      deleteText="Shoppers will no longer see this mall. Past orders and parking receipts are kept. This can’t be undone."
      renderFields={() => <MallFields />}
      renderAside={mall => (
        <>
          <RelatedRecords
            title="Stores"
            description={`${formatCount(mall.storeCount, 'store')} at this mall`}
            resource="stores"
            filter={{ mallId: mall.id }}
            createLabel="New store"
          />
          <GateKeySection mall={mall} />
        </>
      )}
    />
  );
}
