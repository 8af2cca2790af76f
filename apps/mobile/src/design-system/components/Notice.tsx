import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useColors } from '../theme';
import type { Tone } from '../tokens/colors';
import { radius, spacing } from '../tokens/layout';
import { useAnnouncement } from '../useAnnouncement';
import { Icon } from './Icon';
import { LinkButton } from './LinkButton';
import { Column, Row } from './Stack';
import { Text } from './Text';

interface NoticeProps {
  tone: Tone;
  title: string;
  message?: string;
  icon?: LucideIcon;
  action?: { label: string; onPress: () => unknown };
  /** Further lines, below the message. */
  children?: ReactNode;
}

export function Notice({
  tone,
  title,
  message,
  icon = CircleAlert,
  action,
  children,
}: NoticeProps): ReactNode {
  const backgroundColor = useColors().tone[tone];
  const isError = tone === 'error';
  useAnnouncement(isError ? title : undefined);

  return (
    <Row
      gap="md"
      aria-live={isError ? 'off' : 'polite'}
      style={[styles.notice, { backgroundColor }]}
    >
      <Icon icon={icon} color={tone} />
      <Column fill align="flex-start">
        <Text variant="label" color={tone} role={isError ? 'alert' : undefined}>
          {title}
        </Text>
        {message !== undefined && (
          <Text variant="caption" color={tone}>
            {message}
          </Text>
        )}
        {children}
        {action && <LinkButton {...action} style={styles.action} />}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: 14, paddingVertical: spacing.md, borderRadius: radius.field },
  // The tap target is taller than its text.
  action: { marginTop: -spacing.xs, marginBottom: -spacing.md },
});
