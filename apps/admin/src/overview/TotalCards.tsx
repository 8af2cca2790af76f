import { Stack, Tooltip } from '@mui/material';
import type { Overview } from '@pasyal/core/contracts/admin/reports';
import { formatPrice } from '@pasyal/core/rules/money';
import { formatInteger } from '@pasyal/core/rules/text';
import type { ReactElement } from 'react';
import { Badge, type BadgeProps } from '../components/Badge';
import { StatCard } from '../components/StatCard';

const NO_VALUE = '–';
const UNCHANGED_BADGE: BadgeProps = { label: 'No change', tone: 'neutral' };

function formatDuration(seconds: number): string {
  if (seconds < 60) return `${Math.floor(seconds)} sec`;
  const minutes = Math.round(seconds / 60);
  return minutes < 60 ? `${minutes} min` : `${(minutes / 60).toFixed(1)} h`;
}

function getGrowthBadge(value: number, previousValue: number): BadgeProps | null {
  if (previousValue === 0) return null;
  const growthPct = Math.round((value / previousValue - 1) * 100);
  if (growthPct === 0) return UNCHANGED_BADGE;
  return growthPct > 0
    ? { label: `+${formatInteger(growthPct)}%`, tone: 'success' }
    : { label: `−${-growthPct}%`, tone: 'error' };
}

function getRejectionBadge(pct: number | null, previousPct: number | null): BadgeProps | null {
  if (pct === null || previousPct === null) return null;
  const points = Math.abs(pct - previousPct).toFixed(1);
  if (Number(points) === 0) return UNCHANGED_BADGE;
  return pct > previousPct
    ? { label: `+${points} pts`, tone: 'error' }
    : { label: `−${points} pts`, tone: 'success' };
}

export function TotalCards({ overview }: { overview: Overview }): ReactElement {
  const { totals, previousTotals, medianAcceptSeconds, days } = overview;
  const previousPeriod = days.length === 1 ? 'yesterday' : `the previous ${days.length} days`;

  function renderChange(badge: BadgeProps | null): ReactElement | null {
    return (
      badge && (
        <Tooltip describeChild title={`Compared with ${previousPeriod}, up to this time of day`}>
          <span>
            <Badge {...badge} />
          </span>
        </Tooltip>
      )
    );
  }

  return (
    <Stack direction="row" spacing={2} sx={{ flexWrap: 'wrap' }}>
      <StatCard
        label="Net sales"
        value={formatPrice(totals.netSalesCentavos)}
        badge={renderChange(
          getGrowthBadge(totals.netSalesCentavos, previousTotals.netSalesCentavos),
        )}
      />
      <StatCard
        label="Orders"
        value={formatInteger(totals.orderCount)}
        badge={renderChange(getGrowthBadge(totals.orderCount, previousTotals.orderCount))}
      />
      <StatCard
        label="Median time to accept"
        value={medianAcceptSeconds === null ? NO_VALUE : formatDuration(medianAcceptSeconds)}
      />
      <StatCard
        label="Rejected by stores"
        value={totals.rejectedPct === null ? NO_VALUE : `${totals.rejectedPct.toFixed(1)}%`}
        badge={renderChange(getRejectionBadge(totals.rejectedPct, previousTotals.rejectedPct))}
      />
    </Stack>
  );
}
