import { Box, InputAdornment } from '@mui/material';
import { HEX_COLOR_PATTERN } from '@pasyal/core/contracts/admin/records';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { TextInput, type InputProps } from './inputs';
import { colors } from '../theme';

/** Takes a hex color, typed or chosen in the browser's color picker. */
export function ColorInput(props: InputProps): ReactElement {
  const { field } = useController({ name: props.source });
  const text = field.value as string;
  const picker = (
    <InputAdornment position="start">
      <Box
        component="input"
        type="color"
        aria-label="Pick a color"
        value={HEX_COLOR_PATTERN.test(text) ? text : colors.white}
        onChange={event => field.onChange(event.target.value.toUpperCase())}
        sx={{
          width: 30,
          height: 34,
          p: 0,
          border: 0,
          background: 'none',
          cursor: 'pointer',
          '&::-webkit-color-swatch': { border: 0, borderRadius: '8px' },
        }}
      />
    </InputAdornment>
  );
  return (
    <TextInput
      helperText="White text is shown on this color"
      slotProps={{ input: { startAdornment: picker } }}
      {...props}
    />
  );
}
