import { Stack } from '@mui/material';
import { getStoreReportFileName, reportEndpoints } from '@pasyal/core/contracts/admin/reports';
import type { RequestOf } from '@pasyal/core/contracts/endpoint';
import { Download } from 'lucide-react';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { downloadFile } from '../api/callEndpoint';
import { FormDialogButton } from '../forms/FormDialog';
import { ReferenceInput } from '../forms/referenceInputs';
import { EndDateInput, StartDateInput } from '../forms/timeInputs';

const { exportStoreReport } = reportEndpoints;

type ReportRequest = RequestOf<typeof exportStoreReport>;

function ReportFields(): ReactElement {
  const { mallId } = useWatch<ReportRequest>();
  return (
    <>
      <Stack direction={{ sm: 'row' }} spacing={2}>
        <StartDateInput source="startDate" label="From" />
        <EndDateInput source="endDate" label="To" />
      </Stack>
      <ReferenceInput source="mallId" resource="malls" label="Mall" placeholder="All malls" />
      <ReferenceInput
        source="storeId"
        resource="stores"
        filter={{ mallId }}
        label="Store"
        placeholder="All stores"
      />
    </>
  );
}

export function StoreReportButton({
  defaultValues,
}: {
  defaultValues: ReportRequest;
}): ReactElement {
  return (
    <FormDialogButton
      label="Export"
      buttonProps={{ variant: 'contained', startIcon: <Download /> }}
      title="Export store sales"
      text="One row per store with its sales, discounts, refunds and cash collected, for the orders placed on these dates."
      submitLabel="Download CSV"
      schema={exportStoreReport.request}
      defaultValues={defaultValues}
      onSubmit={request =>
        downloadFile(exportStoreReport, request, getStoreReportFileName(request))
      }
    >
      <ReportFields />
    </FormDialogButton>
  );
}
