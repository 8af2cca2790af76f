import type { AdminVoucher } from '@pasyal/core/contracts/admin/vouchers';
import { formatPesos } from '@pasyal/core/rules/money';
import { formatCount } from '@pasyal/core/rules/text';
import { Ticket } from 'lucide-react';
import type { ReactElement } from 'react';
import { Amount } from '../components/Amount';
import { RecordName, Thumbnail } from '../components/RecordName';
import { ValidityBadge } from '../components/ValidityBadge';
import { formatLocalDate } from '../formatDates';
import { SearchFilter, SelectFilter } from '../lists/filters';
import { ListPage } from '../lists/ListPage';
import type { Column } from '../lists/RecordTable';

const COLUMNS: Column<AdminVoucher>[] = [
  {
    label: 'Code',
    sortField: 'code',
    render: voucher => (
      <RecordName name={voucher.code} detail={voucher.title} image={<Thumbnail Icon={Ticket} />} />
    ),
  },
  {
    label: 'Minimum spend',
    render: ({ minSpend }) => (minSpend > 0 ? formatPesos(minSpend) : 'None'),
  },
  { label: 'Per shopper', render: voucher => formatCount(voucher.perUserLimit, 'use') },
  {
    label: 'Valid until',
    sortField: 'validTo',
    render: voucher => formatLocalDate(voucher.validTo),
  },
  { label: 'Status', render: voucher => <ValidityBadge status={voucher.status} /> },
  {
    label: 'Discount',
    sortField: 'discountCentavos',
    align: 'right',
    render: voucher => <Amount centavos={voucher.discountCentavos} />,
  },
];

export function VoucherList(): ReactElement {
  return (
    <ListPage
      title="Vouchers"
      subtitle="Codes that take a fixed amount off an order"
      createLabel="New voucher"
      columns={COLUMNS}
      sort={{ field: 'validTo', order: 'DESC' }}
      filters={
        <>
          <SearchFilter label="Search by code or title" />
          <SelectFilter
            source="status"
            label="Status"
            emptyLabel="Any status"
            options={{ active: 'Active', expired: 'Expired' }}
          />
        </>
      }
      empty={{
        Icon: Ticket,
        title: 'No vouchers yet',
        text: 'Create a code to share in ads or at events. Shoppers enter it in their cart.',
      }}
    />
  );
}
