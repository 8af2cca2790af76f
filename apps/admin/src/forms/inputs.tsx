import {
  FormControlLabel,
  InputAdornment,
  MenuItem,
  Switch,
  TextField,
  Typography,
  type TextFieldProps,
} from '@mui/material';
import { formatPesos } from '@pasyal/core/rules/money';
import { parseCentavos, parseNumber } from '@pasyal/core/rules/typedNumbers';
import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { colors } from '../theme';

export interface InputProps extends Omit<TextFieldProps, 'variant'> {
  /** The field's path in the form's values. */
  source: string;
  label: string;
  /** Spans every column of a FormSection. */
  isWide?: boolean;
}

interface TextInputProps<Value> extends InputProps {
  /** Converts the typed text to the field's value. */
  parse?: (text: string) => Value | null;
  format?: (value: Value) => string;
}

export const WIDE_STYLE = { gridColumn: '1 / -1' };

/** A `parse` function for a nullable field. */
export function parseOptionalText(text: string): string | null {
  return text.trim() === '' ? null : text;
}

export function TextInput<Value = string>({
  source,
  isWide,
  parse,
  format = String,
  helperText,
  onBlur,
  ...props
}: TextInputProps<Value>): ReactElement {
  const { field, fieldState } = useController({ name: source });
  const value = field.value as Value | null | undefined;
  return (
    <TextField
      name={source}
      autoComplete="off"
      inputRef={field.ref}
      value={value === null || value === undefined ? '' : format(value)}
      onChange={({ target }) => field.onChange(parse ? parse(target.value) : target.value)}
      onBlur={event => {
        field.onBlur();
        onBlur?.(event);
      }}
      error={fieldState.invalid}
      helperText={fieldState.error?.message ?? helperText}
      style={isWide ? WIDE_STYLE : undefined}
      {...props}
    />
  );
}

export function MultilineInput(props: InputProps): ReactElement {
  return <TextInput multiline minRows={3} isWide {...props} />;
}

interface NumberInputProps extends TextInputProps<number> {
  prefix?: string;
  unit?: string;
}

export function NumberInput({
  parse = parseNumber,
  prefix,
  unit,
  ...props
}: NumberInputProps): ReactElement {
  // Formatting the value while it is typed would remove a trailing "." or "0".
  const [typedText, setTypedText] = useState<string | null>(null);
  return (
    <TextInput
      {...props}
      {...(typedText !== null && { value: typedText })}
      parse={text => {
        setTypedText(text);
        return parse(text);
      }}
      onBlur={({ target }) => {
        if (!Number.isNaN(parse(target.value))) setTypedText(null);
      }}
      slotProps={{
        input: {
          startAdornment: prefix && <InputAdornment position="start">{prefix}</InputAdornment>,
          endAdornment: unit && <InputAdornment position="end">{unit}</InputAdornment>,
        },
      }}
    />
  );
}

/** Takes pesos, and holds centavos. */
export function PesoInput(props: InputProps): ReactElement {
  return (
    <NumberInput
      {...props}
      prefix="₱"
      parse={parseCentavos}
      format={centavos => formatPesos(centavos).replace('₱', '')}
    />
  );
}

/** `options` maps each value to its label. */
export function SelectInput<Value = string>({
  options,
  ...props
}: TextInputProps<Value> & { options: Record<string, string> }): ReactElement {
  return (
    <TextInput select {...props}>
      {Object.entries(options).map(([value, label]) => (
        <MenuItem key={value} value={value}>
          {label}
        </MenuItem>
      ))}
    </TextInput>
  );
}

export function SwitchInput({
  source,
  label,
  helperText,
}: Pick<InputProps, 'source' | 'label' | 'helperText'>): ReactElement {
  const { field } = useController({ name: source });
  return (
    <FormControlLabel
      sx={{ ...WIDE_STYLE, gap: 0.5, mr: 0 }}
      control={
        <Switch
          checked={field.value === true}
          onChange={(_event, isChecked) => field.onChange(isChecked)}
        />
      }
      label={
        <>
          <Typography component="span" variant="body2" sx={{ display: 'block', fontWeight: 700 }}>
            {label}
          </Typography>
          {helperText && (
            <Typography variant="caption" color="textSecondary">
              {helperText}
            </Typography>
          )}
        </>
      }
    />
  );
}

/** Shows a value that the form cannot change. */
export function ReadOnlyField(
  props: Pick<TextFieldProps, 'label' | 'value' | 'helperText'>,
): ReactElement {
  return (
    <TextField
      {...props}
      slotProps={{
        input: {
          readOnly: true,
          sx: {
            bgcolor: colors.muted,
            '&:not(.Mui-focused) .MuiOutlinedInput-notchedOutline': { borderColor: colors.border },
          },
        },
      }}
    />
  );
}
