import type { cartEndpoints, CouponOption, VoucherOption } from '@pasyal/core/contracts/carts';
import type { RequestOf } from '@pasyal/core/contracts/endpoint';
import { formatPesos } from '@pasyal/core/rules/money';
import type { ReactNode } from 'react';
import {
  useGetCartQuery,
  useListDiscountOptionsQuery,
  useUpdateCartMutation,
} from '../../api/carts';
import { CardSkeleton } from '../../components/CardSkeleton';
import { Header } from '../../components/Header';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { VoucherCodeForm } from '../../components/VoucherCodeForm';
import { AmountRow } from '../../design-system/components/AmountRow';
import { BottomBar } from '../../design-system/components/BottomBar';
import { Button } from '../../design-system/components/Button';
import { EmptyState } from '../../design-system/components/EmptyState';
import { SectionHeader } from '../../design-system/components/SectionHeader';
import { useErrorToast } from '../../hooks/useErrorToast';
import type { ScreenProps } from '../../navigation/params';
import { useIsOffline } from '../../store/hooks';
import { DiscountOptionCard } from './DiscountOptionCard';

export function CartDiscountsScreen({ navigation }: ScreenProps<'CartDiscounts'>): ReactNode {
  const showError = useErrorToast();
  const isOffline = useIsOffline();
  const { data: cart } = useGetCartQuery({});
  const query = useListDiscountOptionsQuery({});
  const [updateCart, { isLoading: isSaving }] = useUpdateCartMutation();
  const savingsCentavos = cart ? cart.couponDiscount + cart.voucherDiscount : 0;

  async function saveSelection(
    selection: RequestOf<typeof cartEndpoints.updateCart>,
  ): Promise<void> {
    await updateCart(selection).unwrap().catch(showError);
  }

  function renderSection(title: string, options: (CouponOption | VoucherOption)[]): ReactNode {
    if (options.length === 0) return null;
    return (
      <>
        <SectionHeader title={title} />
        {options.map((option, index) => {
          const id = 'userCouponId' in option ? option.userCouponId : option.voucherId;
          const isSelected = id === cart?.coupon?.userCouponId || id === cart?.voucher?.voucherId;
          const nextId = isSelected ? null : id;
          return (
            <DiscountOptionCard
              key={id}
              option={option}
              isSelected={isSelected}
              isBest={index === 0 && options.length > 1}
              disabled={isOffline || isSaving}
              onPress={() =>
                saveSelection(
                  'userCouponId' in option ? { userCouponId: nextId } : { voucherId: nextId },
                )
              }
            />
          );
        })}
      </>
    );
  }

  return (
    <Screen>
      <Header kind="modal" title="Coupons & vouchers" subtitle="Use one of each per order">
        <VoucherCodeForm onAdded={voucher => saveSelection({ voucherId: voucher.id })} />
      </Header>
      <QueryView query={query} skeleton={<CardSkeleton height={108} imageSize={72} count={4} />}>
        {({ coupons, vouchers }) => (
          <ScreenScrollView onRefresh={query.refetch}>
            {renderSection(
              'Coupons',
              coupons.filter(option => option.issue === null),
            )}
            {renderSection(
              'Vouchers',
              vouchers.filter(option => option.issue === null),
            )}
            {renderSection(
              'Not for this cart yet',
              [...vouchers, ...coupons].filter(option => option.issue !== null),
            )}
            {coupons.length + vouchers.length === 0 && (
              <EmptyState
                illustration="ticket"
                tint="red"
                title="Nothing to apply yet"
                message="Enter a voucher code above, or claim a coupon in Deals."
                action={{
                  variant: 'secondary',
                  label: 'Browse deals',
                  onPress: () => navigation.popTo('Main', { screen: 'Deals' }),
                }}
              />
            )}
          </ScreenScrollView>
        )}
      </QueryView>
      <BottomBar>
        {savingsCentavos > 0 && (
          <AmountRow kind="total" label="You save" value={formatPesos(savingsCentavos)} />
        )}
        <Button label="Done" isLoading={isSaving} onPress={() => navigation.goBack()} />
      </BottomBar>
    </Screen>
  );
}
