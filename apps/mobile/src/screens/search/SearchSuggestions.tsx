import { STORE_CATEGORIES, type StoreCategory } from '@pasyal/core/contracts/enums';
import { useNavigation } from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { CATEGORIES } from '../../components/categories';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { Card } from '../../design-system/components/Card';
import { Chip } from '../../design-system/components/Chip';
import { Divider } from '../../design-system/components/Divider';
import { Illustration, IllustrationTile } from '../../design-system/components/Illustration';
import { ListRow } from '../../design-system/components/ListRow';
import { SectionHeader } from '../../design-system/components/SectionHeader';
import { Row } from '../../design-system/components/Stack';
import { Text } from '../../design-system/components/Text';
import { Touchable } from '../../design-system/components/Touchable';
import { useColors } from '../../design-system/theme';
import { radius, spacing } from '../../design-system/tokens/layout';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { recentQueriesCleared } from '../../store/searchSlice';

function CategoryTile({ category }: { category: StoreCategory }): ReactNode {
  const navigation = useNavigation();
  const { label, illustration, tint } = CATEGORIES[category];
  const backgroundColor = useColors().tint[tint];
  return (
    <Touchable
      onPress={() => navigation.navigate('Category', { category })}
      style={[styles.tile, { backgroundColor }]}
    >
      <Text variant="bodyBold" maxFontSizeMultiplier={1.5}>
        {label}
      </Text>
      <Illustration name={illustration} size={52} style={styles.artwork} />
    </Touchable>
  );
}

/** What Search shows before the shopper types or filters. */
export function SearchSuggestions({
  onSelectQuery,
}: {
  onSelectQuery: (query: string) => void;
}): ReactNode {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const recentQueries = useAppSelector(state => state.search.recentQueries);

  return (
    <ScreenScrollView hasFloatingBar keyboardDismissMode="on-drag">
      {recentQueries.length > 0 && (
        <>
          <SectionHeader
            title="Recent searches"
            action={{ label: 'Clear', onPress: () => dispatch(recentQueriesCleared()) }}
          />
          <Row wrap style={styles.chips}>
            {recentQueries.map(query => (
              <Chip key={query} icon={Clock} label={query} onPress={() => onSelectQuery(query)} />
            ))}
          </Row>
        </>
      )}
      <SectionHeader title="Browse by category" />
      <Row wrap gap="md" align="stretch">
        {STORE_CATEGORIES.map(category => (
          <CategoryTile key={category} category={category} />
        ))}
      </Row>
      <Card>
        <ListRow
          title="All stores and services"
          leading={<IllustrationTile name="mall" tint="blue" size={44} />}
          onPress={() => navigation.navigate('StoreList')}
        />
        <Divider />
        <ListRow
          title="Your favorites"
          leading={<IllustrationTile name="heart" tint="red" size={44} />}
          onPress={() => navigation.navigate('Favorites')}
        />
      </Card>
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  chips: { gap: 0, columnGap: spacing.sm, marginVertical: -spacing.xs },
  tile: {
    flexGrow: 1,
    flexBasis: '40%',
    padding: spacing.md,
    paddingLeft: 14,
    borderRadius: radius.card,
  },
  artwork: { alignSelf: 'flex-end', marginTop: -spacing.sm },
});
