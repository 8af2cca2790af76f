import { Button, type ButtonProps } from '@mui/material';
import type { Delivery } from '@pasyal/core/contracts/admin/dispatch';
import { adminFulfillmentEndpoints } from '@pasyal/core/contracts/admin/fulfillment';
import type { OrderStatus } from '@pasyal/core/contracts/enums';
import { formatOrderNumber } from '@pasyal/core/rules/orderLabels';
import { normalizeCode } from '@pasyal/core/rules/text';
import { Bike, Check } from 'lucide-react';
import { useState, type ReactElement } from 'react';
import { z } from 'zod';
import { useEndpointMutation } from '../api/endpointHooks';
import { FormDialog } from '../forms/FormDialog';
import { MultilineInput, TextInput } from '../forms/inputs';
import { CashNotice } from './CashNotice';

// A delivery has two handovers: from the mall to a rider, and from the rider to the shopper.

const { dispatchOrder, completeDelivery } = adminFulfillmentEndpoints;
const { deliveryCode, note } = completeDelivery.request.shape;
const codeFormSchema = z.object({ deliveryCode: deliveryCode.unwrap() });
const noteFormSchema = z.object({ note: note.unwrap().min(1) });

interface Props {
  delivery: Pick<Delivery, 'id' | 'number' | 'status' | 'paymentMethod' | 'netTotal'>;
  onClose: () => void;
}

function DispatchDialog({ delivery, onClose }: Props): ReactElement {
  const orderNumber = formatOrderNumber(delivery.number);
  const dispatch = useEndpointMutation(dispatchOrder, `Order ${orderNumber} is on the way`);
  return (
    <FormDialog
      title={`Hand ${orderNumber} to a rider`}
      text="The shopper sees the rider’s name and number."
      submitLabel="Hand to rider"
      schema={dispatchOrder.request}
      defaultValues={{ orderId: delivery.id }}
      onSubmit={dispatch.mutateAsync}
      onClose={onClose}
    >
      <CashNotice delivery={delivery} />
      <TextInput source="riderName" label="Rider’s name" autoFocus />
      <TextInput source="riderPhone" label="Rider’s mobile number" type="tel" />
    </FormDialog>
  );
}

function CompletionDialog({ delivery, onClose }: Props): ReactElement {
  const orderNumber = formatOrderNumber(delivery.number);
  const completion = useEndpointMutation(completeDelivery, `Order ${orderNumber} is delivered`);
  const [hasCode, setHasCode] = useState(true);
  return (
    <FormDialog
      title={`Complete delivery ${orderNumber}`}
      submitLabel="Complete delivery"
      schema={hasCode ? codeFormSchema : noteFormSchema}
      onSubmit={proof => completion.mutateAsync({ ...proof, orderId: delivery.id })}
      onClose={onClose}
    >
      <CashNotice delivery={delivery} />
      {hasCode ? (
        <TextInput
          source="deliveryCode"
          label="Delivery code"
          helperText="The 4 digits that the shopper gives the rider"
          parse={normalizeCode}
          slotProps={{ htmlInput: { inputMode: 'numeric' } }}
          autoFocus
        />
      ) : (
        <MultilineInput
          source="note"
          label="Why is there no code?"
          helperText="Saved on the order’s timeline with your name"
          autoFocus
        />
      )}
      <Button
        size="small"
        onClick={() => setHasCode(!hasCode)}
        sx={{ alignSelf: 'start', mt: -1, ml: -1.5 }}
      >
        {hasCode ? 'Complete without the code' : 'Enter the code instead'}
      </Button>
    </FormDialog>
  );
}

/** Records the next handover of `delivery`, which is ready or out for delivery. */
export function HandoverDialog(props: Props): ReactElement {
  return props.delivery.status === 'ready' ? (
    <DispatchDialog {...props} />
  ) : (
    <CompletionDialog {...props} />
  );
}

/** Renders nothing unless a handover follows `status`. */
export function HandoverButton({
  status,
  ...buttonProps
}: ButtonProps & { status: OrderStatus }): ReactElement | null {
  if (status !== 'ready' && status !== 'out_for_delivery') return null;
  const isReady = status === 'ready';
  return (
    <Button variant="contained" startIcon={isReady ? <Bike /> : <Check />} {...buttonProps}>
      {isReady ? 'Hand to rider' : 'Complete delivery'}
    </Button>
  );
}
