import type { ReactNode } from 'react';
import { createThemedStyles } from '../theme';
import { radius, shadows, spacing } from '../tokens/layout';
import { useBottomOffset } from '../useBottomOffset';
import { Column } from './Stack';

/** Holds a screen's main action below its scroll view, clear of the home indicator. */
export function BottomBar({ children }: { children: ReactNode }): ReactNode {
  const paddingBottom = useBottomOffset();
  return (
    <Column gap="sm" style={[useStyles().bar, { paddingBottom }]}>
      {children}
    </Column>
  );
}

const useStyles = createThemedStyles(colors => ({
  bar: {
    paddingTop: spacing.md,
    paddingHorizontal: spacing.gutter,
    borderTopLeftRadius: radius.banner,
    borderTopRightRadius: radius.banner,
    // The shadow is invisible in the dark theme, where the border separates the bar from a card.
    borderWidth: 1,
    borderColor: colors.border,
    margin: -1,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
  },
}));
