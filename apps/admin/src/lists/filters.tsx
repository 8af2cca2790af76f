import { InputAdornment, MenuItem, TextField } from '@mui/material';
import { Search } from 'lucide-react';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useListContext } from 'react-admin';
import { RecordPicker } from '../components/RecordPicker';
import { colors } from '../theme';

const SEARCH_DELAY_MS = 250;
const MAX_SEARCH_LENGTH = 100;

/** Returns the surrounding list's filter named `source`. An empty string means no filter. */
function useFilter(source: string): [string, (value: string) => void] {
  const list = useListContext();
  const values = list.filterValues as Record<string, string | undefined>;
  return [values[source] ?? '', value => list.setFilters({ ...values, [source]: value })];
}

/** Sets the list's `q`. */
export function SearchFilter({ label }: { label: string }): ReactElement {
  const [q, setQ] = useFilter('q');
  // Null once the list has caught up, so that "Clear filters" and Back also change the field.
  const [pendingText, setPendingText] = useState<string | null>(null);
  if (pendingText === q) setPendingText(null);

  const applySearch = useEffectEvent(setQ);
  useEffect(() => {
    if (pendingText === null) return;
    const timer = setTimeout(() => applySearch(pendingText), SEARCH_DELAY_MS);
    return () => clearTimeout(timer);
  }, [pendingText]);

  return (
    <TextField
      type="search"
      placeholder={label}
      value={pendingText ?? q}
      onChange={event => setPendingText(event.target.value)}
      sx={{ flex: '1 1 240px' }}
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

interface FilterProps {
  source: string;
  label: string;
  /** Shown while the filter is not set: "All malls". */
  emptyLabel: string;
}

/** `options` maps each value to its label. */
export function SelectFilter({
  source,
  label,
  emptyLabel,
  options,
}: FilterProps & { options: Record<string, string> }): ReactElement {
  const [value, setValue] = useFilter(source);
  return (
    <TextField
      select
      value={value}
      onChange={event => setValue(event.target.value)}
      sx={{ flex: '0 1 180px' }}
      slotProps={{
        select: { displayEmpty: true, sx: { color: value ? colors.text : colors.textTertiary } },
        htmlInput: { 'aria-label': label },
      }}
    >
      {Object.entries({ '': emptyLabel, ...options }).map(([optionValue, optionLabel]) => (
        <MenuItem key={optionValue} value={optionValue}>
          {optionLabel}
        </MenuItem>
      ))}
    </TextField>
  );
}

export function RecordFilter({
  source,
  label,
  emptyLabel,
  resource,
  filter,
}: FilterProps & { resource: string; filter?: object }): ReactElement {
  const [value, setValue] = useFilter(source);
  return (
    <RecordPicker
      resource={resource}
      filter={filter}
      ariaLabel={label}
      placeholder={emptyLabel}
      value={value || null}
      onChange={id => setValue(id ?? '')}
      sx={{ flex: '0 1 230px' }}
    />
  );
}

export function MallFilter(): ReactElement {
  return <RecordFilter source="mallId" resource="malls" label="Mall" emptyLabel="All malls" />;
}
