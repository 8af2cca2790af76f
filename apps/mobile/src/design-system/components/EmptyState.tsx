import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Tint } from '../tokens/colors';
import type { IllustrationName } from '../tokens/illustrations';
import { radius, spacing } from '../tokens/layout';
import { Button, type ButtonProps } from './Button';
import { IllustrationTile } from './Illustration';
import { Column } from './Stack';
import { Text } from './Text';

export interface EmptyStateProps {
  illustration: IllustrationName;
  tint?: Tint;
  title: string;
  message: string;
  action?: ButtonProps;
  children?: ReactNode;
}

/** Fills the free space of a scroll view with a centered illustration, a message and an action. */
export function EmptyState({
  illustration,
  tint = 'blue',
  title,
  message,
  action,
  children,
}: EmptyStateProps): ReactNode {
  return (
    <Column align="center" justify="center" gap="lg" style={styles.container}>
      <IllustrationTile name={illustration} tint={tint} size={156} borderRadius={radius.pill} />
      <Column gap="sm" style={styles.text}>
        <Text variant="heading" role="heading" align="center">
          {title}
        </Text>
        <Text color="secondary" align="center">
          {message}
        </Text>
      </Column>
      {action && <Button {...action} style={styles.action} />}
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xl,
    paddingBottom: spacing.xxxl,
  },
  text: { width: '100%', maxWidth: 300 },
  action: { minWidth: 180, paddingHorizontal: spacing.xl },
});
