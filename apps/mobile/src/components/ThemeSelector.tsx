import Moon from 'lucide-react-native/icons/moon';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sun from 'lucide-react-native/icons/sun';
import type { ReactNode } from 'react';
import { SegmentedControl } from '../design-system/components/SegmentedControl';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { themeChanged } from '../store/settingsSlice';

const THEME_OPTIONS = [
  { value: 'system', label: 'Auto', icon: Smartphone },
  { value: 'light', label: 'Light', icon: Sun },
  { value: 'dark', label: 'Dark', icon: Moon },
] as const;

export function ThemeSelector(): ReactNode {
  const dispatch = useAppDispatch();
  const theme = useAppSelector(state => state.settings.theme);
  return (
    <SegmentedControl
      options={THEME_OPTIONS}
      value={theme}
      onChange={value => dispatch(themeChanged(value))}
    />
  );
}
