import { Stack, Typography } from '@mui/material';
import {
  adminLoyaltyCardEndpoints,
  type AdminLoyaltyCard,
} from '@pasyal/core/contracts/admin/loyalty';
import { emptySchema } from '@pasyal/core/contracts/fields';
import { formatMobileNumber } from '@pasyal/core/rules/mobileNumber';
import { formatCode } from '@pasyal/core/rules/text';
import type { ReactElement } from 'react';
import { useEndpointMutation } from '../api/endpointHooks';
import { Section } from '../components/Section';
import { FormDialogButton } from '../forms/FormDialog';
import { FormSection } from '../forms/FormSection';
import { parseOptionalText, ReadOnlyField, TextInput } from '../forms/inputs';
import { RecordPage } from '../forms/RecordPage';
import { LedgerSection } from './LedgerSection';

function CardFields({ card }: { card?: AdminLoyaltyCard }): ReactElement {
  return (
    <FormSection
      title="Card and holder"
      description="With a mobile number or email here, only someone who receives a code there can link the card."
    >
      {card ? (
        <ReadOnlyField label="Card number" value={formatCode(card.cardNumber, 4)} />
      ) : (
        <TextInput
          source="cardNumber"
          label="Card number"
          placeholder="The 16 digits on the card"
        />
      )}
      <TextInput source="holderName" label="Name (optional)" parse={parseOptionalText} />
      <TextInput
        source="holderPhone"
        label="Mobile number (optional)"
        type="tel"
        parse={parseOptionalText}
        format={formatMobileNumber}
      />
      <TextInput
        source="holderEmail"
        label="Email (optional)"
        type="email"
        parse={parseOptionalText}
      />
    </FormSection>
  );
}

function LinkSection({ card }: { card: AdminLoyaltyCard }): ReactElement {
  const unlink = useEndpointMutation(adminLoyaltyCardEndpoints.unlink);
  return (
    <Section title="App account">
      <Stack spacing={2}>
        <Typography variant="body2" color="textSecondary">
          {card.linked ? 'A shopper has linked this card.' : 'No shopper has linked this card.'}
        </Typography>
        {card.linked && (
          <FormDialogButton
            label="Unlink card"
            title="Unlink this card?"
            text="The card keeps its points, and its holder can link it to another account."
            submitLabel="Unlink card"
            isDestructive
            schema={emptySchema}
            onSubmit={() => unlink.mutateAsync({ id: card.id })}
          />
        )}
      </Stack>
    </Section>
  );
}

export function LoyaltyCardPage(): ReactElement {
  return (
    <RecordPage<AdminLoyaltyCard>
      noun="card"
      deleteText="Nobody will be able to link this card. This can’t be undone."
      renderFields={card => <CardFields card={card} />}
      renderSummary={card => <LedgerSection card={card} />}
      renderAside={card => <LinkSection card={card} />}
    />
  );
}
