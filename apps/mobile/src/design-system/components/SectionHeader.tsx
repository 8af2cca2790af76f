import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../tokens/layout';
import { LinkButton } from './LinkButton';
import { Row } from './Stack';
import { Text } from './Text';

interface SectionHeaderProps {
  title: string;
  action?: { label: string; onPress: () => void };
}

export function SectionHeader({ title, action }: SectionHeaderProps): ReactNode {
  return (
    <Row style={styles.header}>
      <Text variant="heading" role="heading" maxFontSizeMultiplier={1.7} style={styles.title}>
        {title}
      </Text>
      {action && (
        <LinkButton {...action} aria-label={`${action.label}: ${title}`} style={styles.action} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { marginTop: spacing.xs },
  title: { flex: 1 },
  action: { marginVertical: -10 },
});
