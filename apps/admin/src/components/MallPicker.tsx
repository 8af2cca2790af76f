import { Building2 } from 'lucide-react';
import type { ReactElement } from 'react';
import { HEADER_FIELD_STYLE } from '../theme';
import { RecordPicker } from './RecordPicker';

interface Props {
  mallId: string | undefined;
  onChange: (mallId: string | null) => void;
}

/** Limits a whole page to one mall. Put it among the page's actions. */
export function MallPicker({ mallId, onChange }: Props): ReactElement {
  return (
    <RecordPicker
      resource="malls"
      ariaLabel="Mall"
      placeholder="All malls"
      icon={<Building2 size={18} />}
      value={mallId ?? null}
      onChange={onChange}
      sx={{ ...HEADER_FIELD_STYLE, width: 240 }}
    />
  );
}
