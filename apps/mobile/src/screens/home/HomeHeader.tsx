import { formatInteger } from '@pasyal/core/rules/text';
import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import Search from 'lucide-react-native/icons/search';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { CartButton } from '../../components/CartButton';
import { HeaderFrame } from '../../components/Header';
import { MallSwitcher } from '../../components/MallSwitcher';
import { Gradient } from '../../design-system/components/Gradient';
import { Icon } from '../../design-system/components/Icon';
import { IconButton } from '../../design-system/components/IconButton';
import { Logo } from '../../design-system/components/Logo';
import { Column, Row } from '../../design-system/components/Stack';
import { Text } from '../../design-system/components/Text';
import { Touchable } from '../../design-system/components/Touchable';
import { createThemedStyles, useColors } from '../../design-system/theme';
import { radius, shadows, sizes, spacing } from '../../design-system/tokens/layout';
import { useNow } from '../../hooks/useNow';
import { useUser } from '../../store/hooks';
import { getGreeting } from './getGreeting';

/** In a narrower row, the logo would truncate the mall's name. */
const MIN_WIDTH_WITH_LOGO = 320;

interface HomeHeaderProps {
  storeCount?: number;
  unreadCount?: number;
}

function SearchEntry({ storeCount }: { storeCount: number }): ReactNode {
  const navigation = useNavigation();
  const colors = useColors();
  const styles = useStyles();
  return (
    <View style={styles.searchBox}>
      <Touchable onPress={() => navigation.navigate('Search')} style={styles.searchButton}>
        <Icon icon={Search} color="tertiary" />
        <Text
          color="tertiary"
          numberOfLines={1}
          maxFontSizeMultiplier={1.5}
          style={styles.searchText}
        >
          {storeCount > 1
            ? `Search ${formatInteger(storeCount)} stores in this mall`
            : 'Search this mall'}
        </Text>
      </Touchable>
      <Touchable
        aria-label="Filters"
        onPress={() => navigation.navigate('Search', { opensFilters: true })}
        style={styles.filterButton}
      >
        <View style={styles.filterCircle}>
          <Gradient colors={colors.accentGradient} borderRadius={radius.pill} />
          <Icon icon={SlidersHorizontal} color="onAccent" size={18} />
        </View>
      </Touchable>
    </View>
  );
}

export function HomeHeader({ storeCount = 0, unreadCount = 0 }: HomeHeaderProps): ReactNode {
  const navigation = useNavigation();
  const greeting = getGreeting(useUser().name, useNow());
  const [hasLogo, setHasLogo] = useState(true);
  return (
    <HeaderFrame>
      <Row
        onLayout={({ nativeEvent }) => setHasLogo(nativeEvent.layout.width >= MIN_WIDTH_WITH_LOGO)}
      >
        {hasLogo && <Logo size={sizes.tapTarget} />}
        <Column fill>
          <Text variant="footnote" color="tertiary" numberOfLines={1} maxFontSizeMultiplier={1.5}>
            {greeting}
          </Text>
          <MallSwitcher variant="heading" />
        </Column>
        <IconButton
          icon={Bell}
          label={unreadCount > 0 ? `Notifications, ${unreadCount} unread` : 'Notifications'}
          badgeCount={unreadCount}
          onPress={() => navigation.navigate('Notifications')}
        />
        <CartButton />
      </Row>
      <SearchEntry storeCount={storeCount} />
    </HeaderFrame>
  );
}

const useStyles = createThemedStyles(colors => ({
  searchBox: {
    flexDirection: 'row',
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
  searchButton: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: 14,
  },
  searchText: { flex: 1 },
  filterButton: { padding: 5 },
  filterCircle: { padding: 10 },
}));
