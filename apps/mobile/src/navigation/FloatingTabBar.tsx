import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import Building from 'lucide-react-native/icons/building-complex';
import House from 'lucide-react-native/icons/house';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import TicketPercent from 'lucide-react-native/icons/ticket-percent';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState, type ReactNode } from 'react';
import { Platform, View } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue, withSpring } from 'react-native-reanimated';
import { BottomFade } from '../components/BottomFade';
import { Gradient } from '../design-system/components/Gradient';
import { Icon } from '../design-system/components/Icon';
import { Text } from '../design-system/components/Text';
import { Touchable } from '../design-system/components/Touchable';
import { createThemedStyles, useColors } from '../design-system/theme';
import { radius, shadows, sizes, spacing } from '../design-system/tokens/layout';
import { motion } from '../design-system/tokens/motion';
import { useBottomOffset } from '../design-system/useBottomOffset';
import type { TabParams } from './params';

const TAB_ICONS: Record<keyof TabParams, LucideIcon> = {
  Home: House,
  Deals: TicketPercent,
  Mall: Building,
  Orders: ReceiptText,
  Profile: UserRound,
};

/** React Native maps the tab role to no iOS trait, so VoiceOver gets it as the tab's value. */
function describeTabPosition(index: number, tabCount: number): string | undefined {
  return Platform.OS === 'ios' ? `tab, ${index + 1} of ${tabCount}` : undefined;
}

export function FloatingTabBar({ state, navigation }: BottomTabBarProps): ReactNode {
  const colors = useColors();
  const styles = useStyles();
  const bottomOffset = useBottomOffset();
  const { index: activeIndex, routes } = state;
  const [tabWidth, setTabWidth] = useState(0);
  const position = useDerivedValue(() => withSpring(activeIndex, motion.spring));
  const capsuleStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: position.get() * tabWidth }],
  }));

  function selectTab(route: (typeof routes)[number]): void {
    const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (!event.defaultPrevented) navigation.navigate(route.name);
  }

  return (
    <>
      <BottomFade />
      <View style={[styles.bar, { bottom: bottomOffset }]}>
        <View
          role="tablist"
          style={styles.tabs}
          onLayout={({ nativeEvent }) => setTabWidth(nativeEvent.layout.width / routes.length)}
        >
          <Animated.View style={[styles.capsule, { width: tabWidth }, capsuleStyle]}>
            <Gradient colors={colors.accentGradient} borderRadius={radius.card} />
          </Animated.View>
          {routes.map((route, index) => {
            const color = index === activeIndex ? 'onAccent' : 'secondary';
            return (
              <Touchable
                key={route.key}
                role="tab"
                aria-selected={index === activeIndex}
                aria-valuetext={describeTabPosition(index, routes.length)}
                onPress={() => selectTab(route)}
                style={styles.tab}
              >
                <Icon icon={TAB_ICONS[route.name as keyof TabParams]} color={color} />
                <Text variant="badge" color={color} maxFontSizeMultiplier={1.3}>
                  {route.name}
                </Text>
              </Touchable>
            );
          })}
        </View>
      </View>
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  bar: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    height: sizes.tabBar,
    padding: 5,
    borderRadius: radius.tabBar,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
  },
  tabs: { flex: 1, flexDirection: 'row' },
  capsule: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    borderRadius: radius.card,
    backgroundColor: colors.accent,
  },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2 },
}));
