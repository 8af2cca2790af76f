import { createTheme } from '@mui/material';
import { ChevronDown, CircleAlert, CircleCheck, Info, TriangleAlert, X } from 'lucide-react';

export const colors = {
  navy: '#14245A',
  royalBlue: '#1E3A8A',
  brightBlue: '#254AB0',
  gold: '#F5C451',
  white: '#FFFFFF',
  background: '#F8FAFC',
  muted: '#F1F5F9',
  selected: '#EFF6FF',
  border: '#E6EAF0',
  borderStrong: '#B6C2D2',
  text: '#0F172A',
  textSecondary: '#475569',
  textTertiary: '#5D6C83',
  textOnNavy: '#D5DDF0',
  headingOnNavy: '#9AABD6',
  overlayOnNavy: 'rgba(255, 255, 255, 0.1)',
};

export const tones = {
  success: { color: '#166534', backgroundColor: '#DCFCE7' },
  warning: { color: '#854D0E', backgroundColor: '#FEF3C7' },
  error: { color: '#991B1B', backgroundColor: '#FEE2E2' },
  info: { color: '#1E3A8A', backgroundColor: '#DBEAFE' },
  neutral: { color: '#334155', backgroundColor: '#E2E8F0' },
};
export type Tone = keyof typeof tones;

export const BRAND_GRADIENT = 'linear-gradient(135deg, #1E3A8A, #254AB0, #172E6E)';
export const AMOUNT_FONT = '"Plus Jakarta Sans Variable", sans-serif';
/** DM Sans has no ₱ glyph, so that character comes from AMOUNT_FONT. */
const TEXT_FONT = `"DM Sans Variable", ${AMOUNT_FONT}`;

const BORDER = `1px solid ${colors.border}`;
const popupStyle = {
  border: BORDER,
  borderRadius: 14,
  boxShadow: '0 12px 32px rgba(15, 23, 42, 0.14)',
};

/** Makes a select or a picker among a page's actions look like the buttons beside it. */
export const HEADER_FIELD_STYLE = {
  '& .MuiOutlinedInput-root': { borderRadius: '14px', fontSize: 14, fontWeight: 700 },
  '& fieldset': { borderColor: colors.border },
  '& input::placeholder': { color: colors.text },
};

export const theme = createTheme({
  palette: {
    primary: { main: colors.royalBlue },
    secondary: { main: colors.gold },
    success: { main: tones.success.color },
    warning: { main: tones.warning.color },
    error: { main: '#B91C1C' },
    info: { main: colors.royalBlue },
    background: { default: colors.background },
    text: { primary: colors.text, secondary: colors.textSecondary },
    divider: colors.border,
  },
  typography: {
    fontFamily: TEXT_FONT,
    h1: { fontSize: 26, fontWeight: 800, lineHeight: 1.25, letterSpacing: -0.4 },
    h2: { fontSize: 18, fontWeight: 800, lineHeight: 1.35, letterSpacing: -0.2 },
    h3: { fontSize: 15, fontWeight: 700, lineHeight: 1.4 },
    body1: { fontSize: 14.5 },
    body2: { fontSize: 13.5 },
    caption: { fontSize: 12.5 },
    button: { fontSize: 14, fontWeight: 700, textTransform: 'none' },
  },
  components: {
    MuiCssBaseline: {
      styleOverrides: {
        // Keeps a focused field clear of the form's save bar.
        html: { scrollPaddingBlock: 120 },
        '.lucide': { flexShrink: 0 },
      },
    },
    MuiStack: { defaultProps: { useFlexGap: true } },
    MuiButtonBase: {
      styleOverrides: {
        root: {
          '&.Mui-focusVisible': { outline: `2px solid ${colors.brightBlue}`, outlineOffset: 2 },
        },
      },
    },
    MuiButton: {
      defaultProps: { disableElevation: true, disableFocusRipple: true },
      styleOverrides: {
        root: {
          minHeight: 44,
          paddingInline: 16,
          borderRadius: 14,
          flexShrink: 0,
          whiteSpace: 'nowrap',
          '& .lucide': { width: 18, height: 18 },
          variants: [
            {
              props: { size: 'small' },
              style: { minHeight: 34, paddingInline: 12, borderRadius: 10 },
            },
            {
              props: { variant: 'contained', color: 'primary' },
              style: {
                '&:not(.Mui-disabled)': { backgroundImage: BRAND_GRADIENT },
                '&:hover': { filter: 'brightness(1.12)' },
              },
            },
            {
              props: { variant: 'outlined' },
              style: {
                backgroundColor: colors.white,
                borderColor: colors.border,
                '&:hover': { borderColor: colors.borderStrong },
              },
            },
          ],
        },
      },
    },
    MuiLink: {
      defaultProps: { underline: 'hover' },
      styleOverrides: { root: { fontWeight: 700 } },
    },
    MuiCard: {
      styleOverrides: {
        root: { border: BORDER, borderRadius: 20, boxShadow: '0 1px 3px rgba(15, 23, 42, 0.05)' },
      },
    },
    MuiTableCell: {
      styleOverrides: {
        root: {
          padding: '10px 12px',
          borderColor: colors.border,
          fontSize: 14,
          '&:first-of-type': { paddingLeft: 20 },
          '&:last-of-type': { paddingRight: 20 },
        },
        head: { color: colors.textTertiary, fontSize: 12.5, fontWeight: 500, whiteSpace: 'nowrap' },
      },
    },
    MuiTableRow: {
      styleOverrides: {
        root: { '&.MuiTableRow-hover:hover': { backgroundColor: colors.background } },
      },
    },
    MuiTextField: { defaultProps: { variant: 'outlined', size: 'small', fullWidth: true } },
    // A label stands above its field, not in a notch of the outline.
    MuiInputLabel: {
      defaultProps: { shrink: true },
      styleOverrides: {
        root: {
          position: 'static',
          transform: 'none',
          maxWidth: '100%',
          marginBottom: 6,
          color: colors.text,
          fontSize: 13.5,
          fontWeight: 700,
        },
      },
    },
    MuiOutlinedInput: {
      styleOverrides: {
        root: { minHeight: 44, borderRadius: 12, backgroundColor: colors.white },
        input: { '&::placeholder': { color: colors.textTertiary, opacity: 1 } },
        notchedOutline: {
          top: 0,
          borderColor: colors.borderStrong,
          '& legend': { display: 'none' },
        },
      },
    },
    MuiFormHelperText: { styleOverrides: { root: { marginInline: 0, lineHeight: 1.4 } } },
    MuiSelect: {
      defaultProps: { IconComponent: ChevronDown },
      styleOverrides: { icon: { width: 18, height: 18, top: 'calc(50% - 9px)', right: 11 } },
    },
    MuiAutocomplete: {
      defaultProps: { popupIcon: <ChevronDown size={18} />, clearIcon: <X size={16} /> },
      styleOverrides: { paper: { ...popupStyle, marginBlock: 4 } },
    },
    MuiMenu: { styleOverrides: { paper: popupStyle } },
    MuiChip: { styleOverrides: { root: { borderRadius: 10, fontWeight: 600 } } },
    MuiDialog: { styleOverrides: { paper: { borderRadius: 24 } } },
    MuiDialogTitle: {
      styleOverrides: {
        root: { padding: '24px 24px 8px', fontSize: 20, fontWeight: 800, lineHeight: 1.3 },
      },
    },
    MuiDialogActions: { styleOverrides: { root: { padding: '4px 24px 24px' } } },
    MuiAlert: {
      defaultProps: {
        iconMapping: {
          success: <CircleCheck size={20} />,
          info: <Info size={20} />,
          warning: <TriangleAlert size={20} />,
          error: <CircleAlert size={20} />,
        },
      },
      styleOverrides: {
        root: ({ ownerState }) => ({
          ...tones[ownerState.severity ?? 'success'],
          borderRadius: 14,
          fontWeight: 500,
        }),
      },
    },
    MuiSkeleton: {
      styleOverrides: { root: { backgroundColor: colors.border }, rounded: { borderRadius: 10 } },
    },
    MuiSnackbarContent: {
      styleOverrides: {
        root: { borderRadius: 14, backgroundColor: colors.text, fontSize: 14, fontWeight: 600 },
      },
    },
  },
});
