import Copy from 'lucide-react-native/icons/copy';
import type { ReactNode } from 'react';
import { Icon } from '../design-system/components/Icon';
import { Row } from '../design-system/components/Stack';
import { Text } from '../design-system/components/Text';
import { useToast } from '../design-system/components/Toast';
import { Touchable } from '../design-system/components/Touchable';
import { createThemedStyles } from '../design-system/theme';
import { radius, sizes, spacing } from '../design-system/tokens/layout';
import { useServices } from '../services/Services';

/** Copies `code`. Put it in a Row: a Column stretches it to the full width. */
export function CopyCodeButton({ code, label }: { code: string; label: string }): ReactNode {
  const styles = useStyles();
  const { clipboard } = useServices();
  const showToast = useToast();

  function copyCode(): void {
    clipboard.copyText(code);
    showToast('Code copied');
  }

  return (
    <Touchable aria-label={`Copy code ${code}`} onPress={copyCode} style={styles.target}>
      <Row style={styles.pill}>
        <Text variant="captionBold" style={styles.label}>
          {label}
        </Text>
        <Icon icon={Copy} size={14} />
      </Row>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  target: { flexShrink: 1, minHeight: sizes.tapTarget, justifyContent: 'center' },
  pill: {
    paddingHorizontal: spacing.sm,
    paddingVertical: 5,
    borderRadius: radius.badge,
    backgroundColor: colors.muted,
  },
  label: { flexShrink: 1, letterSpacing: 0.4 },
}));
