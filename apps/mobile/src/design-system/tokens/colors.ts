/** Colors that are the same in both themes, for artwork and for content drawn over it. */
export const palette = {
  white: '#FFFFFF',
  ink: '#0F172A',
  royalBlue: '#1E3A8A',
  gold: '#F5C451',
  red: '#B91C1C',
  green: '#15803D',
  skyGlow: '#5B9BE6',
  whiteMuted: 'rgba(255, 255, 255, 0.86)',
  whiteOverlay: 'rgba(255, 255, 255, 0.16)',
  scrim: 'rgba(15, 23, 42, 0.68)',
  brandGradient: ['#1E3A8A', '#254AB0', '#172E6E'],
};

const lightColors = {
  background: '#F8FAFC',
  backgroundGradient: ['#E3EDFC', '#F8FAFC', '#F8FAFC', '#F9F1DD'],
  card: '#FFFFFF',
  muted: '#F1F5F9',
  track: '#E2E8F0',
  selected: '#EFF6FF',
  border: 'rgba(15, 23, 42, 0.09)',
  borderStrong: '#B6C2D2',
  accent: '#1E3A8A',
  accentGradient: palette.brandGradient,
  inverse: '#0F172A',
  text: {
    primary: '#0F172A',
    secondary: '#475569',
    tertiary: '#5D6C83',
    accent: '#1E3A8A',
    onAccent: '#FFFFFF',
    onInverse: '#F8FAFC',
    success: '#166534',
    warning: '#854D0E',
    error: '#991B1B',
    info: '#1E3A8A',
    neutral: '#334155',
    white: palette.white,
    whiteMuted: palette.whiteMuted,
    gold: palette.gold,
    ink: palette.ink,
  },
  /** The surface behind the text color of the same name. */
  tone: {
    success: '#DCFCE7',
    warning: '#FEF3C7',
    error: '#FEE2E2',
    info: '#DBEAFE',
    neutral: '#E2E8F0',
  },
  tint: {
    red: '#FEE9E4',
    green: '#E3F7E8',
    blue: '#DFF0FD',
    purple: '#F3E8FF',
    teal: '#DAF6F0',
    amber: '#FEF3D3',
  },
};

export type Colors = typeof lightColors;
export type TextColor = keyof Colors['text'];
export type Tone = keyof Colors['tone'];
export type Tint = keyof Colors['tint'];

const darkColors: Colors = {
  background: '#040814',
  backgroundGradient: ['#0B1733', '#040814', '#040814', '#1A1810'],
  card: '#0D1730',
  muted: '#132040',
  track: '#1B2A4E',
  selected: '#16264D',
  border: 'rgba(148, 163, 184, 0.16)',
  borderStrong: '#44557A',
  accent: '#F5C451',
  accentGradient: ['#FDE68A', '#F5C451', '#E9A23B'],
  inverse: '#E2E8F0',
  text: {
    ...lightColors.text,
    primary: '#F8FAFC',
    secondary: '#CBD5E1',
    tertiary: '#8B9BB4',
    accent: '#F5C451',
    onAccent: '#040814',
    onInverse: '#0F172A',
    success: '#86EFAC',
    warning: '#FCD34D',
    error: '#FCA5A5',
    info: '#BFDBFE',
    neutral: '#CBD5E1',
  },
  tone: {
    success: '#0E3323',
    warning: '#3A2C0C',
    error: '#42171D',
    info: '#172C5C',
    neutral: '#22304F',
  },
  tint: {
    red: '#3A2028',
    green: '#14322A',
    blue: '#132C4A',
    purple: '#2B2150',
    teal: '#103338',
    amber: '#372F1C',
  },
};

export const colorsByScheme = { light: lightColors, dark: darkColors };
export type ColorScheme = keyof typeof colorsByScheme;
