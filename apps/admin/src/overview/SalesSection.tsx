import { BarChart } from '@mui/x-charts/BarChart';
import type { AxisValueFormatterContext } from '@mui/x-charts/models';
import type { DailySales } from '@pasyal/core/contracts/admin/reports';
import { formatInManila, getInstant } from '@pasyal/core/rules/manilaTime';
import { formatPesos } from '@pasyal/core/rules/money';
import { formatCount } from '@pasyal/core/rules/text';
import { ChartColumn } from 'lucide-react';
import type { ReactElement } from 'react';
import { EmptyState } from '../components/EmptyState';
import { Section } from '../components/Section';
import { colors } from '../theme';

const COMPACT_FORMAT = new Intl.NumberFormat('en', {
  notation: 'compact',
  maximumFractionDigits: 2,
});

const AXIS_STYLE = {
  disableLine: true,
  disableTicks: true,
  tickLabelStyle: { fill: colors.textTertiary, fontSize: 12.5 },
};

function SalesChart({ days }: { days: DailySales[] }): ReactElement {
  const todayIndex = days.length - 1;
  return (
    <BarChart
      height={262}
      margin={{ top: 8, right: 0, bottom: 0, left: 0 }}
      borderRadius={8}
      hideLegend
      skipAnimation
      series={[
        {
          label: 'Net sales',
          data: days.map(day => day.netSalesCentavos),
          colorGetter: ({ dataIndex }) =>
            dataIndex === todayIndex ? colors.gold : colors.brightBlue,
          valueFormatter: (centavos, { dataIndex }) =>
            `${formatPesos(centavos ?? 0)} from ${formatCount(days[dataIndex]?.orderCount ?? 0, 'order')}`,
        },
      ]}
      xAxis={[
        {
          ...AXIS_STYLE,
          data: days.map(day => day.date),
          categoryGapRatio: days.length === 1 ? 0.85 : 0.28,
          valueFormatter: (date: string, { location }: AxisValueFormatterContext) =>
            formatInManila(getInstant(date), location === 'tick' ? 'd' : 'EEEE, MMMM d'),
        },
      ]}
      yAxis={[
        {
          ...AXIS_STYLE,
          width: 56,
          tickNumber: 4,
          valueFormatter: (centavos: number) => `₱${COMPACT_FORMAT.format(centavos / 100)}`,
        },
      ]}
    />
  );
}

export function SalesSection({ days }: { days: DailySales[] }): ReactElement {
  return (
    <Section title="Net sales by day">
      {days.some(day => day.netSalesCentavos > 0) ? (
        <SalesChart days={days} />
      ) : (
        <EmptyState
          Icon={ChartColumn}
          title="No sales in this period"
          text="Try a longer period or another mall."
        />
      )}
    </Section>
  );
}
