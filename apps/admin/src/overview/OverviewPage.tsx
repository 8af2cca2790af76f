import { Box, MenuItem, Stack, TextField } from '@mui/material';
import { reportEndpoints } from '@pasyal/core/contracts/admin/reports';
import { addLocalDays, formatInManila, getLocalDate } from '@pasyal/core/rules/manilaTime';
import type { ReactElement } from 'react';
import { usePolledQuery } from '../api/endpointHooks';
import { CardSkeleton } from '../components/CardSkeleton';
import { MallPicker } from '../components/MallPicker';
import { Page } from '../components/Page';
import { QueryView } from '../components/QueryView';
import { StaleDataNotice } from '../components/StaleDataNotice';
import { HEADER_FIELD_STYLE } from '../theme';
import { useSearchParam } from '../useSearchParam';
import { AlertsSection } from './AlertsSection';
import { LatestOrdersSection } from './LatestOrdersSection';
import { SalesSection } from './SalesSection';
import { StoreReportButton } from './StoreReportButton';
import { TotalCards } from './TotalCards';

const POLL_INTERVAL_MS = 30_000;
const DAY_COUNTS = [1, 7, 14, 30];
const DEFAULT_DAY_COUNT = 14;

const CHART_ROW_STYLE = {
  display: 'grid',
  gap: 2,
  gridTemplateColumns: { xs: 'minmax(0, 1fr)', lg: 'minmax(0, 2fr) minmax(340px, 1fr)' },
};

function PeriodSelect(props: {
  dayCount: number;
  onChange: (value: string) => void;
}): ReactElement {
  return (
    <TextField
      select
      value={String(props.dayCount)}
      onChange={event => props.onChange(event.target.value)}
      sx={{ ...HEADER_FIELD_STYLE, width: 145 }}
      slotProps={{ htmlInput: { 'aria-label': 'Period' } }}
    >
      {DAY_COUNTS.map(dayCount => (
        <MenuItem key={dayCount} value={String(dayCount)}>
          {dayCount === 1 ? 'Today' : `Last ${dayCount} days`}
        </MenuItem>
      ))}
    </TextField>
  );
}

function OverviewSkeleton(): ReactElement {
  return (
    <Stack role="progressbar" aria-label="Loading" spacing={2}>
      <Stack direction="row" spacing={2}>
        {Array.from({ length: 4 }, (_, index) => (
          <CardSkeleton key={index} height={92} />
        ))}
      </Stack>
      <Box sx={CHART_ROW_STYLE}>
        <CardSkeleton height={342} />
        <CardSkeleton height={342} />
      </Box>
      <CardSkeleton height={344} />
    </Stack>
  );
}

export function OverviewPage(): ReactElement {
  const [mallId, setMallId] = useSearchParam('mallId');
  const [period, setPeriod] = useSearchParam('days');
  const dayCount = DAY_COUNTS.find(count => count === Number(period)) ?? DEFAULT_DAY_COUNT;
  const query = usePolledQuery(reportEndpoints.getOverview, { mallId, dayCount }, POLL_INTERVAL_MS);
  const now = query.data?.now ?? Date.now();
  const today = getLocalDate(now);

  return (
    <Page
      title="Overview"
      subtitle={formatInManila(now, 'EEEE, MMMM d')}
      actions={
        <>
          <MallPicker mallId={mallId} onChange={setMallId} />
          <PeriodSelect dayCount={dayCount} onChange={setPeriod} />
          <StoreReportButton
            defaultValues={{ mallId, startDate: addLocalDays(today, 1 - dayCount), endDate: today }}
          />
        </>
      }
    >
      <StaleDataNotice query={query} />
      <QueryView query={query} skeleton={<OverviewSkeleton />}>
        {overview => (
          <>
            <TotalCards overview={overview} />
            <Box sx={CHART_ROW_STYLE}>
              <SalesSection days={overview.days} />
              <AlertsSection overview={overview} mallId={mallId} />
            </Box>
            <LatestOrdersSection overview={overview} mallId={mallId} />
          </>
        )}
      </QueryView>
    </Page>
  );
}
