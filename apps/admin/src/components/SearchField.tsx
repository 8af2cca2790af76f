import { InputAdornment, TextField } from '@mui/material';
import { Search } from 'lucide-react';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';

const SEARCH_DELAY_MS = 250;
const MAX_SEARCH_LENGTH = 100;

interface Props {
  label: string;
  value: string;
  /** Called once the operator pauses typing. */
  onChange: (value: string) => void;
}

export function SearchField({ label, value, onChange }: Props): ReactElement {
  // Null once `value` has caught up, so that "Clear filters" and Back also change the field.
  const [pendingText, setPendingText] = useState<string | null>(null);
  if (pendingText === value) setPendingText(null);

  const applySearch = useEffectEvent(onChange);
  useEffect(() => {
    if (pendingText === null) return;
    const timer = setTimeout(() => applySearch(pendingText), SEARCH_DELAY_MS);
    return () => clearTimeout(timer);
  }, [pendingText]);

  return (
    <TextField
      type="search"
      placeholder={label}
      value={pendingText ?? value}
      onChange={event => setPendingText(event.target.value)}
      sx={{ flex: '1 1 auto', width: 270 }}
      slotProps={{
        htmlInput: { 'aria-label': label, maxLength: MAX_SEARCH_LENGTH },
        input: {
          startAdornment: (
            <InputAdornment position="start">
              <Search size={18} />
            </InputAdornment>
          ),
        },
      }}
    />
  );
}
