import type { AdminInstallmentPlan } from '@pasyal/core/contracts/admin/installmentPlans';
import { calculateInstallment } from '@pasyal/core/rules/installments';
import { formatPrice } from '@pasyal/core/rules/money';
import { CalendarClock } from 'lucide-react';
import type { ReactElement } from 'react';
import { Amount } from '../components/Amount';
import { Badge } from '../components/Badge';
import { RecordName, Thumbnail } from '../components/RecordName';
import { SearchFilter } from '../lists/filters';
import { ListPage } from '../lists/ListPage';
import type { Column } from '../lists/RecordTable';

const EXAMPLE_TOTAL_CENTAVOS = 3_000_000;

function MonthlyExample({ plan }: { plan: AdminInstallmentPlan }): ReactElement {
  const totalCentavos = Math.max(EXAMPLE_TOTAL_CENTAVOS, plan.minAmountCentavos);
  const { monthlyCentavos } = calculateInstallment(totalCentavos, plan);
  return (
    <RecordName
      name={`${formatPrice(monthlyCentavos)} a month`}
      detail={`On a ${formatPrice(totalCentavos)} order`}
    />
  );
}

const COLUMNS: Column<AdminInstallmentPlan>[] = [
  {
    label: 'Term',
    sortField: 'months',
    render: plan => (
      <RecordName name={`${plan.months} months`} image={<Thumbnail Icon={CalendarClock} />} />
    ),
  },
  {
    label: 'Interest',
    sortField: 'interestPct',
    render: ({ interestPct }) => (
      <Badge label={`${interestPct}%`} tone={interestPct === 0 ? 'success' : 'info'} />
    ),
  },
  { label: 'Example', render: plan => <MonthlyExample plan={plan} /> },
  {
    label: 'Minimum order',
    sortField: 'minAmountCentavos',
    align: 'right',
    render: plan => <Amount centavos={plan.minAmountCentavos} />,
  },
];

export function InstallmentPlanList(): ReactElement {
  return (
    <ListPage
      title="Installment plans"
      subtitle="Monthly payment terms that Gadget Zone products can offer"
      createLabel="New plan"
      columns={COLUMNS}
      sort={{ field: 'months', order: 'ASC' }}
      filters={<SearchFilter label="Search by months or interest" />}
      empty={{
        Icon: CalendarClock,
        title: 'No installment plans yet',
        text: 'Add a plan of 3, 6 or 12 months, then choose it on each gadget that offers it.',
      }}
    />
  );
}
