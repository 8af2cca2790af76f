import { Alert, Box, Button, Stack, Typography } from '@mui/material';
import type { AdminOrder, AdminSubOrder } from '@pasyal/core/contracts/admin/orders';
import type { OrderLine } from '@pasyal/core/contracts/orders';
import { formatPesos } from '@pasyal/core/rules/money';
import { isAwaitingPayment } from '@pasyal/core/rules/orderDeadlines';
import { STATUS_REASON_LABELS } from '@pasyal/core/rules/orderLabels';
import {
  getRemainingSubOrders,
  isActiveStatus,
  isVoidedStatus,
} from '@pasyal/core/rules/orderStatus';
import { Package } from 'lucide-react';
import type { ReactElement } from 'react';
import { Amount } from '../components/Amount';
import { Badge } from '../components/Badge';
import { BrandLogo, Thumbnail } from '../components/RecordName';
import { Section } from '../components/Section';
import { getOrderBadge } from './orderText';

function LineRow({ line, isVoided }: { line: OrderLine; isVoided: boolean }): ReactElement {
  const detail = [line.variantName, line.note && `“${line.note}”`].filter(Boolean).join(' · ');
  return (
    <Stack
      component="li"
      direction="row"
      spacing={1.5}
      sx={{
        alignItems: 'center',
        flexWrap: 'wrap',
        px: 2.5,
        py: 1.25,
        borderTop: 1,
        borderColor: 'divider',
      }}
    >
      <Thumbnail imageUrl={line.imageUrl} Icon={Package} />
      <Box sx={{ flex: '1 1 220px', overflowWrap: 'anywhere' }}>
        <Typography>{line.productName}</Typography>
        <Typography variant="caption" component="p" color="textSecondary">
          {detail}
        </Typography>
      </Box>
      {line.outOfStock && <Badge label="Out of stock" tone="error" />}
      <Typography variant="body2" color="textSecondary" sx={{ ml: 'auto' }}>
        {line.qty} × {formatPesos(line.unitPriceCentavos)}
      </Typography>
      <Typography
        component={isVoided ? 's' : 'span'}
        color={isVoided ? 'textSecondary' : 'textPrimary'}
        sx={{ minWidth: 96, textAlign: 'right' }}
      >
        <Amount centavos={line.unitPriceCentavos * line.qty} />
      </Typography>
    </Stack>
  );
}

interface Props {
  order: AdminOrder;
  subOrder: AdminSubOrder;
  onCancel: () => void;
}

export function SubOrderSection({ order, subOrder, onCancel }: Props): ReactElement {
  const { store, status, reason, lines } = subOrder;
  const canCancelAlone =
    isActiveStatus(status) &&
    !isAwaitingPayment(order) &&
    getRemainingSubOrders(order.subOrders).length > 1;

  return (
    <Section
      title={store.brand.name}
      description={store.location}
      image={<BrandLogo brand={store.brand} />}
      action={
        <>
          <Badge {...getOrderBadge({ ...order, status })} />
          {canCancelAlone && (
            <Button size="small" variant="outlined" color="error" onClick={onCancel}>
              Cancel items
            </Button>
          )}
        </>
      }
      disablePadding
    >
      {reason && (
        <Alert role="note" severity="error" sx={{ mx: 2.5, mb: 2 }}>
          {STATUS_REASON_LABELS[reason]}
        </Alert>
      )}
      <Box component="ul" sx={{ m: 0, p: 0 }}>
        {lines.map(line => (
          <LineRow key={line.id} line={line} isVoided={line.outOfStock || isVoidedStatus(status)} />
        ))}
      </Box>
    </Section>
  );
}
