import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from '../design-system/components/IconButton';
import { Column, Row } from '../design-system/components/Stack';
import { Text } from '../design-system/components/Text';
import { sizes, spacing } from '../design-system/tokens/layout';

interface HeaderProps {
  title: string;
  subtitle?: string;
  /** `root` has a large title and no back button; `modal` has a close button. */
  kind?: 'stack' | 'modal' | 'root';
  actions?: ReactNode;
  /** Controls that stay below the title while the content scrolls, such as filters. */
  children?: ReactNode;
}

export function BackButton({ isModal = false }: { isModal?: boolean }): ReactNode {
  const navigation = useNavigation();
  return (
    <IconButton
      icon={isModal ? X : ChevronLeft}
      label={isModal ? 'Close' : 'Back'}
      onPress={() => navigation.goBack()}
    />
  );
}

/** The padding of a header, for screens that lay out their own. */
export function HeaderFrame({ children }: { children: ReactNode }): ReactNode {
  return (
    <Column gap="md" style={styles.frame}>
      {children}
    </Column>
  );
}

export function Header({
  title,
  subtitle,
  kind = 'stack',
  actions,
  children,
}: HeaderProps): ReactNode {
  const isRoot = kind === 'root';
  return (
    <HeaderFrame>
      <Row gap="md" style={styles.titleRow}>
        {!isRoot && <BackButton isModal={kind === 'modal'} />}
        <Column fill>
          <Text
            variant={isRoot ? 'title' : 'heading'}
            role="heading"
            numberOfLines={2}
            maxFontSizeMultiplier={1.5}
          >
            {title}
          </Text>
          {subtitle ? (
            <Text
              variant="caption"
              color={isRoot ? 'secondary' : 'tertiary'}
              numberOfLines={2}
              maxFontSizeMultiplier={1.5}
            >
              {subtitle}
            </Text>
          ) : null}
        </Column>
        {actions && <Row>{actions}</Row>}
      </Row>
      {children}
    </HeaderFrame>
  );
}

const styles = StyleSheet.create({
  frame: { paddingHorizontal: spacing.gutter, paddingTop: spacing.sm, paddingBottom: spacing.md },
  titleRow: { minHeight: sizes.tapTarget },
});
