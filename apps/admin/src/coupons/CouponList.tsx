import { getCouponLabel, type AdminCoupon } from '@pasyal/core/contracts/admin/coupons';
import { formatPrice } from '@pasyal/core/rules/money';
import { TicketPercent } from 'lucide-react';
import type { ReactElement } from 'react';
import { BrandLogo, RecordName } from '../components/RecordName';
import { UsageBar } from '../components/UsageBar';
import { ValidityBadge } from '../components/ValidityBadge';
import { formatLocalDate } from '../formatDates';
import { MallFilter, RecordFilter, SearchFilter, SelectFilter } from '../lists/filters';
import { ListPage } from '../lists/ListPage';
import type { Column } from '../lists/RecordTable';

const STATUS_LABELS: Record<AdminCoupon['status'], string> = {
  active: 'Active',
  scheduled: 'Scheduled',
  fully_claimed: 'Fully claimed',
  expired: 'Expired',
};

const COLUMNS: Column<AdminCoupon>[] = [
  {
    label: 'Coupon',
    sortField: 'discountPct',
    render: coupon => (
      <RecordName
        name={getCouponLabel(coupon)}
        detail={`${coupon.brand.name} · up to ${formatPrice(coupon.maxDiscountCentavos)}`}
        image={<BrandLogo brand={coupon.brand} />}
      />
    ),
  },
  { label: 'Mall', render: coupon => coupon.mallName ?? 'All malls' },
  { label: 'Valid until', sortField: 'validTo', render: coupon => formatLocalDate(coupon.validTo) },
  { label: 'Status', render: coupon => <ValidityBadge status={coupon.status} /> },
  {
    label: 'Claimed',
    sortField: 'claimedQty',
    render: coupon => (
      <UsageBar label="Claimed" usedCount={coupon.claimedQty} totalCount={coupon.totalQty} />
    ),
  },
];

export function CouponList(): ReactElement {
  return (
    <ListPage
      title="Coupons"
      subtitle="Brand discounts that shoppers swipe to claim in Deals"
      createLabel="New coupon"
      columns={COLUMNS}
      sort={{ field: 'validTo', order: 'DESC' }}
      filters={
        <>
          <SearchFilter label="Search coupons" />
          <MallFilter />
          <RecordFilter source="brandId" resource="brands" label="Brand" emptyLabel="All brands" />
          <SelectFilter
            source="status"
            label="Status"
            emptyLabel="Any status"
            options={STATUS_LABELS}
          />
        </>
      }
      empty={{
        Icon: TicketPercent,
        title: 'No coupons yet',
        text: 'Offer up to 50% off at a brand, online or at its counter.',
      }}
    />
  );
}
