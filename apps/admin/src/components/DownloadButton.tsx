import { Button, type ButtonProps } from '@mui/material';
import type { Endpoint, RequestOf } from '@pasyal/core/contracts/endpoint';
import { useMutation } from '@tanstack/react-query';
import { Download } from 'lucide-react';
import type { ReactElement } from 'react';
import { useLogoutIfAccessDenied, useNotify } from 'react-admin';
import { downloadFile } from '../api/callEndpoint';
import { getErrorMessage } from '../api/getErrorMessage';

interface Props<E extends Endpoint> extends Omit<ButtonProps, 'onClick'> {
  endpoint: E;
  request: RequestOf<E>;
  fileName: string;
}

/** Saves the response of `endpoint` as `fileName`. A link cannot, because it sends no token. */
export function DownloadButton<E extends Endpoint>({
  endpoint,
  request,
  fileName,
  ...buttonProps
}: Props<E>): ReactElement {
  const notify = useNotify();
  const logOutIfAccessDenied = useLogoutIfAccessDenied();
  const download = useMutation({
    mutationFn: () => downloadFile(endpoint, request, fileName),
    onError: async error => {
      if (!(await logOutIfAccessDenied(error))) notify(getErrorMessage(error), { type: 'error' });
    },
  });
  return (
    <Button
      variant="outlined"
      startIcon={<Download />}
      loading={download.isPending}
      loadingPosition="start"
      onClick={() => download.mutate()}
      {...buttonProps}
    />
  );
}
