import {
  Autocomplete,
  debounce,
  InputAdornment,
  TextField,
  type TextFieldProps,
} from '@mui/material';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useMemo, useState, type ReactElement } from 'react';
import { useDataProvider, useGetOne, useGetRecordRepresentation, type RaRecord } from 'react-admin';
import { getErrorMessage } from '../api/getErrorMessage';

const SEARCH_DELAY_MS = 250;

type Option = RaRecord<string>;

interface Props extends Pick<
  TextFieldProps,
  'label' | 'placeholder' | 'helperText' | 'error' | 'inputRef' | 'sx'
> {
  /** A resource with `list` and `get` endpoints and a `recordRepresentation`, such as `malls`. */
  resource: string;
  filter?: object;
  value: string | null;
  onChange: (id: string | null) => void;
  /** The accessible name of a picker without a visible `label`. */
  ariaLabel?: string;
  /** Shown before the text. */
  icon?: ReactElement;
  /** Empties the field after each choice, for a picker that adds to a list. */
  clearsOnSelect?: boolean;
}

/** Chooses one record. The options are searched on the server as the operator types. */
export function RecordPicker({
  resource,
  filter,
  value,
  onChange,
  ariaLabel,
  icon,
  clearsOnSelect,
  sx,
  ...fieldProps
}: Props): ReactElement {
  const dataProvider = useDataProvider();
  const getRepresentation = useGetRecordRepresentation(resource);
  const [isOpen, setIsOpen] = useState(false);
  const [q, setQ] = useState('');
  const [chosenOption, setChosenOption] = useState<Option | null>(null);
  const scheduleSearch = useMemo(() => debounce(setQ, SEARCH_DELAY_MS), []);

  const search = useQuery({
    queryKey: [resource, 'options', filter, q],
    queryFn: () => dataProvider.getList<Option>(resource, { filter: { ...filter, q } }),
    enabled: isOpen,
    placeholderData: keepPreviousData,
  });
  const { data: loadedOption } = useGetOne<Option>(
    resource,
    { id: value ?? '' },
    { enabled: value !== null && value !== chosenOption?.id },
  );

  return (
    <Autocomplete
      sx={sx}
      autoHighlight
      blurOnSelect={clearsOnSelect}
      open={isOpen}
      onOpen={() => setIsOpen(true)}
      onClose={() => setIsOpen(false)}
      options={search.data?.data ?? []}
      filterOptions={options => options}
      loading={search.isFetching}
      noOptionsText={search.error ? getErrorMessage(search.error) : 'No matches'}
      value={[chosenOption, loadedOption].find(option => option?.id === value) ?? null}
      getOptionKey={option => option.id}
      getOptionLabel={option => getRepresentation(option) as string}
      isOptionEqualToValue={(option, selected) => option.id === selected.id}
      onInputChange={(_event, text, reason) => scheduleSearch(reason === 'input' ? text : '')}
      onChange={(_event, option) => {
        setChosenOption(option);
        onChange(option?.id ?? null);
      }}
      renderInput={params => (
        <TextField
          {...params}
          {...fieldProps}
          slotProps={{
            ...params.slotProps,
            input: {
              ...params.slotProps.input,
              startAdornment: icon && (
                <InputAdornment position="start" sx={{ ml: 0.75, mr: 0 }}>
                  {icon}
                </InputAdornment>
              ),
            },
            htmlInput: { ...params.slotProps.htmlInput, 'aria-label': ariaLabel },
          }}
        />
      )}
    />
  );
}
