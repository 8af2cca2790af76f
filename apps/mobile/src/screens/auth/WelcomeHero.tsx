import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useCoverInset } from '../../components/Screen';
import { Gradient } from '../../design-system/components/Gradient';
import { Illustration } from '../../design-system/components/Illustration';
import { Logo } from '../../design-system/components/Logo';
import { Row } from '../../design-system/components/Stack';
import { Text } from '../../design-system/components/Text';
import { palette } from '../../design-system/tokens/colors';
import { radius, spacing } from '../../design-system/tokens/layout';

/** The window height, divided by the font scale, below which the artwork would hide Send code. */
const MIN_ARTWORK_WINDOW_HEIGHT = 740;

/** `isCompact` keeps only the name, so that the form and its button fit above the keyboard. */
export function WelcomeHero({ isCompact }: { isCompact: boolean }): ReactNode {
  const paddingTop = useCoverInset() + spacing.md;
  const { height, fontScale } = useWindowDimensions();
  const hasArtwork = height / fontScale >= MIN_ARTWORK_WINDOW_HEIGHT;
  return (
    <View style={[styles.hero, { paddingTop }, !isCompact && styles.expanded]}>
      <Gradient colors={palette.brandGradient} glow={{ color: palette.skyGlow, x: 0.5, y: 0.45 }} />
      <Row gap="md">
        <View style={styles.logo}>
          <Logo size={40} />
        </View>
        <Text variant="title" color="white">
          Pasyal
        </Text>
      </Row>
      {!isCompact && (
        <>
          {hasArtwork && (
            <View style={styles.artwork}>
              <Illustration name="noodles" size={68} style={styles.noodles} />
              <Illustration name="milkTea" size={62} style={styles.milkTea} />
              <Illustration name="bags" size={144} />
              <Illustration name="ticket" size={60} style={styles.ticket} />
              <Illustration name="headphones" size={60} style={styles.headphones} />
            </View>
          )}
          <View accessible role="heading">
            <Text variant="display" color="white">
              The whole mall,
            </Text>
            <Text variant="display" color="gold">
              in one cart.
            </Text>
          </View>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  hero: {
    gap: spacing.md,
    padding: spacing.xl,
    marginHorizontal: -spacing.gutter,
    borderBottomLeftRadius: radius.sheet,
    borderBottomRightRadius: radius.sheet,
    backgroundColor: palette.royalBlue,
    overflow: 'hidden',
  },
  logo: { borderRadius: 13, borderWidth: 1, borderColor: palette.whiteOverlay },
  expanded: { flexGrow: 1, justifyContent: 'space-between', paddingBottom: spacing.xxl },
  artwork: { flexGrow: 1, minHeight: 150, alignItems: 'center', justifyContent: 'center' },
  noodles: { position: 'absolute', top: '12%', left: '3%', transform: [{ rotate: '-10deg' }] },
  milkTea: { position: 'absolute', top: '2%', right: '4%', transform: [{ rotate: '10deg' }] },
  ticket: { position: 'absolute', bottom: '8%', left: '6%', transform: [{ rotate: '-16deg' }] },
  headphones: { position: 'absolute', bottom: '14%', right: '3%', transform: [{ rotate: '8deg' }] },
});
