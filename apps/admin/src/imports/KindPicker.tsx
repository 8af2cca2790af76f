import { ButtonBase, Stack } from '@mui/material';
import {
  IMPORT_KIND_LABELS,
  importKindSchema,
  type ImportKind,
} from '@pasyal/core/contracts/admin/imports';
import { CircleCheck } from 'lucide-react';
import type { ReactElement } from 'react';
import { RecordName, Thumbnail } from '../components/RecordName';
import { colors } from '../theme';
import { IMPORT_KINDS } from './importKinds';

interface Props {
  value: ImportKind;
  onChange: (kind: ImportKind) => void;
}

export function KindPicker({ value, onChange }: Props): ReactElement {
  return (
    <Stack
      role="group"
      aria-label="Kind of records"
      direction="row"
      spacing={2}
      sx={{ flexWrap: 'wrap' }}
    >
      {importKindSchema.options.map(kind => (
        <ButtonBase
          key={kind}
          aria-label={IMPORT_KIND_LABELS[kind]}
          aria-pressed={kind === value}
          onClick={() => onChange(kind)}
          sx={{
            flex: '1 1 220px',
            justifyContent: 'space-between',
            p: 2,
            typography: 'body1',
            textAlign: 'left',
            border: `1px solid ${colors.border}`,
            borderRadius: '20px',
            bgcolor: colors.white,
            '&:hover': { borderColor: colors.borderStrong },
            '&[aria-pressed="true"]': {
              borderColor: colors.royalBlue,
              boxShadow: `0 0 0 1px ${colors.royalBlue}`,
            },
          }}
        >
          <RecordName
            image={<Thumbnail Icon={IMPORT_KINDS[kind].Icon} />}
            name={<strong>{IMPORT_KIND_LABELS[kind]}</strong>}
            detail={IMPORT_KINDS[kind].summary}
          />
          {kind === value && <CircleCheck size={22} color={colors.white} fill={colors.royalBlue} />}
        </ButtonBase>
      ))}
    </Stack>
  );
}
