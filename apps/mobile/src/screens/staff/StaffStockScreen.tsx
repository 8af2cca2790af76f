import { zodResolver } from '@hookform/resolvers/zod';
import { stockSchema, type InventoryItem } from '@pasyal/core/contracts/inventory';
import { formatPrice } from '@pasyal/core/rules/money';
import { useNavigation } from '@react-navigation/native';
import Package from 'lucide-react-native/icons/package';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { useGetInventoryItemQuery, useUpdateInventoryItemMutation } from '../../api/inventory';
import { getRequestError } from '../../api/RequestError';
import { DiscardChangesGuard } from '../../components/DiscardChangesGuard';
import { ErrorNotice } from '../../components/ErrorNotice';
import { formatLineName } from '../../components/formatLineName';
import { Header } from '../../components/Header';
import { LineImage } from '../../components/LineImage';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { SubmitButton } from '../../components/SubmitButton';
import { BottomBar } from '../../design-system/components/BottomBar';
import { Card } from '../../design-system/components/Card';
import { Chip } from '../../design-system/components/Chip';
import { Divider } from '../../design-system/components/Divider';
import { FormTextField } from '../../design-system/components/FormTextField';
import { ListRow } from '../../design-system/components/ListRow';
import { SkeletonBlock } from '../../design-system/components/Skeleton';
import { Row } from '../../design-system/components/Stack';
import { SwitchRow } from '../../design-system/components/SwitchRow';
import { useToast } from '../../design-system/components/Toast';
import type { ScreenProps } from '../../navigation/params';

const STOCK_INCREMENTS = [1, 10, 50, 100];

const stockFormSchema = z.object({
  stock: z
    .string()
    .trim()
    .regex(/^\d+$/, 'Enter a whole number')
    .transform(Number)
    .pipe(stockSchema),
  soldOut: z.boolean(),
});

function StockForm({ item }: { item: InventoryItem }): ReactNode {
  const navigation = useNavigation();
  const showToast = useToast();
  const [updateItem, { error }] = useUpdateInventoryItemMutation();
  const form = useForm({
    resolver: zodResolver(stockFormSchema),
    values: { stock: String(item.stock), soldOut: item.soldOut },
    resetOptions: { keepDirtyValues: true },
  });
  const { dirtyFields, isDirty, isSubmitting } = form.formState;
  const isSoldOut = form.watch('soldOut');
  const [expectedStock, setExpectedStock] = useState(item.stock);

  const saveItem = form.handleSubmit(async ({ stock, soldOut }) => {
    if (!isDirty) return navigation.goBack();
    // Sending an unedited field would undo what an order or a colleague has changed meanwhile.
    const result = await updateItem({
      variantId: item.id,
      ...(dirtyFields.stock && { stock, expectedStock }),
      ...(dirtyFields.soldOut && { soldOut }),
    });
    const currentStock = getRequestError(result.error)?.details?.stock;
    if (typeof currentStock === 'number') setExpectedStock(currentStock);
    if (result.error) return;
    showToast('Stock saved');
    navigation.goBack();
  });

  function increaseStock(increment: number): void {
    const stock = (Number(form.getValues('stock')) || 0) + increment;
    form.setValue('stock', String(stock), { shouldDirty: true, shouldValidate: true });
  }

  return (
    <>
      <ScreenScrollView>
        <Card>
          <ListRow
            leading={<LineImage url={item.imageUrl} size={48} />}
            title={formatLineName(item)}
            subtitle={`${formatPrice(item.priceCentavos)} · ${item.sku}`}
          />
          <Divider />
          <FormTextField
            control={form.control}
            name="stock"
            label="Units left to sell"
            hint="Don’t count units that are already in an order."
            icon={Package}
            keyboardType="number-pad"
            returnKeyType="done"
            maxLength={7}
            selectTextOnFocus
          />
          <Row wrap>
            {STOCK_INCREMENTS.map(increment => (
              <Chip
                key={increment}
                label={`+${increment}`}
                onPress={() => increaseStock(increment)}
              />
            ))}
          </Row>
        </Card>
        <Card>
          <SwitchRow
            icon={ShoppingBag}
            title="Available"
            subtitle={
              isSoldOut
                ? 'Shoppers see “Sold out”, whatever the stock'
                : 'Shoppers can order it while stock lasts'
            }
            isOn={!isSoldOut}
            onChange={isAvailable => form.setValue('soldOut', !isAvailable, { shouldDirty: true })}
          />
        </Card>
      </ScreenScrollView>
      <BottomBar>
        <ErrorNotice error={error} />
        <SubmitButton label="Save" onPress={saveItem} />
      </BottomBar>
      <DiscardChangesGuard hasChanges={isDirty} isSaving={isSubmitting} />
    </>
  );
}

export function StaffStockScreen({ route }: ScreenProps<'StaffStock'>): ReactNode {
  const query = useGetInventoryItemQuery(route.params);
  const skeleton = (
    <>
      <SkeletonBlock height={256} />
      <SkeletonBlock height={74} />
    </>
  );
  return (
    <Screen>
      <Header kind="modal" title="Set stock" />
      <QueryView query={query} skeleton={skeleton}>
        {item => <StockForm item={item} />}
      </QueryView>
    </Screen>
  );
}
