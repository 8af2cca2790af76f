import { Button, Stack, Typography } from '@mui/material';
import {
  importEndpoints,
  MAX_IMPORT_BYTES,
  MAX_IMPORT_ROW_COUNT,
  type ImportKind,
} from '@pasyal/core/contracts/admin/imports';
import { formatInteger } from '@pasyal/core/rules/text';
import { useMutation } from '@tanstack/react-query';
import { FileUp } from 'lucide-react';
import { useRef, useState, type DragEvent, type ReactElement } from 'react';
import { useLogoutIfAccessDenied } from 'react-admin';
import { useNavigate } from 'react-router-dom';
import { uploadFile } from '../api/callEndpoint';
import { ErrorNotice } from '../components/ErrorNotice';
import { formatMegabytes } from '../formatMegabytes';
import { colors } from '../theme';
import { ProgressBar } from './ProgressBar';

const LIMITS_TEXT = `CSV or Excel (.xlsx), up to ${formatInteger(MAX_IMPORT_ROW_COUNT)} rows and ${formatMegabytes(MAX_IMPORT_BYTES)}`;

/** Uploads a dropped or chosen file, and opens its import. */
export function UploadArea({ kind, title }: { kind: ImportKind; title: string }): ReactElement {
  const navigate = useNavigate();
  const logOutIfAccessDenied = useLogoutIfAccessDenied();
  const inputRef = useRef<HTMLInputElement>(null);
  const [isDragging, setIsDragging] = useState(false);
  const [progressPct, setProgressPct] = useState(0);
  const upload = useMutation({
    mutationFn: (file: File) =>
      uploadFile(importEndpoints.create, { kind, fileName: file.name }, file, {
        onUploadProgress: ({ progress = 0 }) => setProgressPct(Math.round(progress * 100)),
      }),
    onError: error => logOutIfAccessDenied(error),
  });

  function submitFile(file: File | undefined): void {
    if (!file || upload.isPending) return;
    setProgressPct(0);
    upload.mutate(file, { onSuccess: ({ id }) => void navigate(`/imports/${id}`) });
  }

  function handleDrag(event: DragEvent): void {
    event.preventDefault();
    setIsDragging(event.type === 'dragover');
    if (event.type === 'drop') submitFile(event.dataTransfer.files[0]);
  }

  return (
    <Stack spacing={1.5}>
      <Stack
        onDragOver={handleDrag}
        onDragLeave={handleDrag}
        onDrop={handleDrag}
        sx={{
          alignItems: 'center',
          justifyContent: 'center',
          minHeight: 212,
          p: 3,
          textAlign: 'center',
          overflowWrap: 'anywhere',
          border: `2px dashed ${isDragging ? colors.royalBlue : colors.borderStrong}`,
          borderRadius: '16px',
          bgcolor: isDragging ? colors.selected : colors.background,
        }}
      >
        <FileUp size={32} color={colors.royalBlue} />
        <Typography variant="h3" component="p" sx={{ mt: 1.25 }}>
          {upload.isPending ? upload.variables.name : title}
        </Typography>
        <Typography variant="body2" color="textSecondary" sx={{ mt: 0.25, mb: 2 }}>
          {upload.isPending ? 'Uploading' : LIMITS_TEXT}
        </Typography>
        {upload.isPending ? (
          <ProgressBar label="Uploading" valuePct={progressPct} />
        ) : (
          <Button variant="contained" onClick={() => inputRef.current?.click()}>
            Choose a file
          </Button>
        )}
        <input
          ref={inputRef}
          type="file"
          accept=".csv,.tsv,.txt,.xlsx"
          hidden
          onChange={({ target }) => {
            submitFile(target.files?.[0]);
            // Choosing the same file again, once it is corrected, must fire another event.
            target.value = '';
          }}
        />
      </Stack>
      <ErrorNotice error={upload.error} />
    </Stack>
  );
}
