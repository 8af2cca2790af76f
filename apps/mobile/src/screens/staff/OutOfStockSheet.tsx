import { formatPesos } from '@pasyal/core/rules/money';
import { formatOrderNumber } from '@pasyal/core/rules/orderLabels';
import { formatCount } from '@pasyal/core/rules/text';
import { useState, type ReactNode } from 'react';
import { useMarkOutOfStockMutation } from '../../api/staffOrders';
import { ErrorNotice } from '../../components/ErrorNotice';
import { formatLineName } from '../../components/formatLineName';
import { LineImage } from '../../components/LineImage';
import { SubmitButton } from '../../components/SubmitButton';
import { Divider } from '../../design-system/components/Divider';
import { ChoiceRow } from '../../design-system/components/ListRow';
import { Notice } from '../../design-system/components/Notice';
import { Sheet } from '../../design-system/components/Sheet';
import { Text } from '../../design-system/components/Text';
import { useToast } from '../../design-system/components/Toast';
import type { OrderSheetProps } from './OrderSheetProps';

export function OutOfStockSheet({ order, isOpen, onClose }: OrderSheetProps): ReactNode {
  const showToast = useToast();
  const [markOutOfStock, { error }] = useMarkOutOfStockMutation();
  const [lineIds, setLineIds] = useState<string[]>([]);
  const orderNumber = formatOrderNumber(order.orderNumber);
  const lines = order.lines.filter(line => !line.outOfStock);
  const isEveryLine = lineIds.length === lines.length;

  function toggleLine(lineId: string): void {
    setLineIds(ids => (ids.includes(lineId) ? ids.filter(id => id !== lineId) : [...ids, lineId]));
  }

  function closeSheet(): void {
    setLineIds([]);
    onClose();
  }

  async function submitLines(): Promise<void> {
    const { data } = await markOutOfStock({ subOrderId: order.id, lineIds });
    if (!data) return;
    showToast(
      data.status === 'rejected'
        ? `Order ${orderNumber} rejected`
        : `${formatCount(lineIds.length, 'item')} removed from ${orderNumber}`,
    );
    closeSheet();
  }

  return (
    <Sheet isOpen={isOpen} title="What’s out of stock?" onClose={closeSheet}>
      <Text color="secondary">
        {`These items come off order ${orderNumber}, and the shopper doesn’t pay for them. They stay sold out until you turn them back on in Inventory.`}
      </Text>
      {lines.length > 1 && (
        <>
          <ChoiceRow
            role="checkbox"
            title="Everything in this order"
            isSelected={isEveryLine}
            onPress={() => setLineIds(isEveryLine ? [] : lines.map(line => line.id))}
          />
          <Divider />
        </>
      )}
      {lines.map(line => (
        <ChoiceRow
          key={line.id}
          role="checkbox"
          leading={<LineImage url={line.imageUrl} size={48} />}
          title={formatLineName(line)}
          subtitle={`${line.qty} × ${formatPesos(line.unitPriceCentavos)}`}
          isSelected={lineIds.includes(line.id)}
          onPress={() => toggleLine(line.id)}
        />
      ))}
      {isEveryLine && <Notice tone="warning" title="With nothing left, the order is rejected" />}
      <ErrorNotice error={error} />
      <SubmitButton
        label="Mark out of stock"
        disabledReason={lineIds.length === 0 ? 'Choose at least one item' : undefined}
        onPress={submitLines}
      />
    </Sheet>
  );
}
