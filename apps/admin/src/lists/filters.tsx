import { InputAdornment, MenuItem, TextField } from '@mui/material';
import { localDateSchema } from '@pasyal/core/contracts/fields';
import { useState, type ReactElement } from 'react';
import { useListContext } from 'react-admin';
import { RecordPicker } from '../components/RecordPicker';
import { SearchField } from '../components/SearchField';
import { DATE_LIMITS } from '../forms/timeInputs';
import { colors } from '../theme';

/** Returns the surrounding list's filter named `source`. An empty string means no filter. */
function useFilter(source: string): [string, (value: string) => void] {
  const list = useListContext();
  const values = list.filterValues as Record<string, string | undefined>;
  return [values[source] ?? '', value => list.setFilters({ ...values, [source]: value })];
}

/** Sets the list's `q`. */
export function SearchFilter({ label }: { label: string }): ReactElement {
  const [q, setQ] = useFilter('q');
  return <SearchField label={label} value={q} onChange={setQ} />;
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
      sx={{ flex: '1 1 150px', maxWidth: { sm: 190 } }}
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
      sx={{ flex: '2 1 150px', maxWidth: { sm: 230 } }}
    />
  );
}

export function MallFilter(): ReactElement {
  return <RecordFilter source="mallId" resource="malls" label="Mall" emptyLabel="All malls" />;
}

/** Offers the stores of the mall that a MallFilter beside it has chosen. */
export function StoreFilter(): ReactElement {
  const [mallId] = useFilter('mallId');
  return (
    <RecordFilter
      source="storeId"
      resource="stores"
      filter={mallId ? { mallId } : undefined}
      label="Store"
      emptyLabel="All stores"
    />
  );
}

export function DateFilter({ source, label }: Omit<FilterProps, 'emptyLabel'>): ReactElement {
  const [value, setValue] = useFilter(source);
  // While the year is typed, the browser reports dates such as 0002-01-08.
  const [typedText, setTypedText] = useState<string | null>(null);

  function changeDate(text: string): void {
    setTypedText(text);
    if (text === '' || localDateSchema.safeParse(text).success) setValue(text);
  }

  return (
    <TextField
      type="date"
      value={typedText ?? value}
      onChange={event => changeDate(event.target.value)}
      onBlur={() => setTypedText(null)}
      sx={{ flex: '0 1 210px' }}
      slotProps={{
        htmlInput: { ...DATE_LIMITS.htmlInput, 'aria-label': label },
        input: {
          startAdornment: <InputAdornment position="start">{label}</InputAdornment>,
          sx: { color: value ? colors.text : colors.textTertiary },
        },
      }}
    />
  );
}
