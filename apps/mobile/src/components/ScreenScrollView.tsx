import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, type ScrollViewProps } from 'react-native';
import { spacing } from '../design-system/tokens/layout';
import { useScrollProps, type ScrollOptions } from '../hooks/useScrollProps';

/** The scrolling body of a screen: gutters, a gap between children, and room for floating bars. */
export function ScreenScrollView({
  onRefresh,
  hasFloatingBar,
  ...props
}: ScrollOptions & ScrollViewProps): ReactNode {
  const { contentContainerStyle, ...scrollProps } = useScrollProps({ onRefresh, hasFloatingBar });
  return (
    <ScrollView
      {...scrollProps}
      {...props}
      contentContainerStyle={[styles.content, contentContainerStyle, props.contentContainerStyle]}
    />
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, gap: spacing.md } });
