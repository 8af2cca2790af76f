import { getInstant, getLocalDate, getLocalTime } from '@pasyal/core/rules/manilaTime';
import type { ReactElement } from 'react';
import { TextInput, type InputProps } from './inputs';

// Without a maximum, browsers accept a year of six digits.
export const DATE_LIMITS = { htmlInput: { max: '2999-12-31' } };
const DATE_TIME_LIMITS = { htmlInput: { max: '2999-12-31T23:59' } };

export function StartDateInput(props: InputProps): ReactElement {
  return (
    <TextInput
      type="date"
      slotProps={DATE_LIMITS}
      helperText="From 12:00 AM, Manila time"
      {...props}
    />
  );
}

export function EndDateInput(props: InputProps): ReactElement {
  return (
    <TextInput
      type="date"
      slotProps={DATE_LIMITS}
      helperText="Through 11:59 PM, Manila time"
      {...props}
    />
  );
}

function parseManilaDateTime(text: string): string | null {
  const [localDate = '', localTime] = text.split('T');
  const instant = getInstant(localDate, localTime);
  return Number.isNaN(instant.getTime()) ? null : instant.toISOString();
}

/** Takes Manila time in any time zone of the browser, and holds an ISO 8601 timestamp. */
export function DateTimeInput(props: InputProps): ReactElement {
  return (
    <TextInput
      type="datetime-local"
      slotProps={DATE_TIME_LIMITS}
      helperText="Manila time"
      parse={parseManilaDateTime}
      format={instant => `${getLocalDate(instant)}T${getLocalTime(instant)}`}
      {...props}
    />
  );
}

export function OpeningHoursInputs(): ReactElement {
  return (
    <>
      <TextInput type="time" source="openTime" label="Opens" helperText="Manila time" />
      <TextInput
        type="time"
        source="closeTime"
        label="Closes"
        helperText="For 24 hours, repeat the opening time"
      />
    </>
  );
}
