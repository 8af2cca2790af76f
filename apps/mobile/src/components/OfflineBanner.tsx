import { formatInManila, formatTime, getLocalDate } from '@pasyal/core/rules/manilaTime';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { Icon } from '../design-system/components/Icon';
import { Row } from '../design-system/components/Stack';
import { Text } from '../design-system/components/Text';
import { createThemedStyles } from '../design-system/theme';
import { radius, spacing } from '../design-system/tokens/layout';
import { useNow } from '../hooks/useNow';
import { useAppSelector } from '../store/hooks';

function describeCache(savedTime: number | null, now: Date): string {
  if (savedTime === null) return 'Check your connection';
  const isToday = getLocalDate(savedTime) === getLocalDate(now);
  return `Showing what we saved ${isToday ? `at ${formatTime(savedTime)}` : `on ${formatInManila(savedTime, 'MMM d')}`}`;
}

export function OfflineBanner(): ReactNode {
  const styles = useStyles();
  const now = useNow();
  const savedTime = useAppSelector(
    state => state.session.user && state.connection.lastResponseTime,
  );
  return (
    <Row accessible role="alert" style={styles.banner}>
      <Icon icon={WifiOff} color="onInverse" size={18} />
      <Text variant="captionBold" color="onInverse" maxFontSizeMultiplier={1.4}>
        Offline
      </Text>
      <Text variant="caption" color="onInverse" maxFontSizeMultiplier={1.4} style={styles.message}>
        {describeCache(savedTime, now)}
      </Text>
    </Row>
  );
}

const useStyles = createThemedStyles(colors => ({
  banner: {
    marginHorizontal: spacing.gutter,
    marginVertical: spacing.xs,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: radius.field,
    backgroundColor: colors.inverse,
  },
  message: { flex: 1 },
}));
