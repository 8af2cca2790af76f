import Heart from 'lucide-react-native/icons/heart';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { favoritesApi } from '../api/favorites';
import { Icon } from '../design-system/components/Icon';
import { IconButton } from '../design-system/components/IconButton';
import { Touchable } from '../design-system/components/Touchable';
import { createThemedStyles } from '../design-system/theme';
import { radius, shadows, sizes } from '../design-system/tokens/layout';
import { useErrorToast } from '../hooks/useErrorToast';
import { favoriteChanged } from '../store/favoritesSlice';
import { useAppDispatch, useAppSelector } from '../store/hooks';

const { listFavoriteIds, addFavorite, removeFavorite } = favoritesApi.endpoints;
const selectFavoriteIds = listFavoriteIds.select({});

interface FavoriteButtonProps {
  product: { id: string; name: string };
  /** `small` is for the corner of a product image. */
  size: 'small' | 'large';
}

/** Changes at once, and reverts if the request fails. The screen calls `useLoadFavoriteIds`. */
export function FavoriteButton({ product, size }: FavoriteButtonProps): ReactNode {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const showError = useErrorToast();
  const isFavorite = useAppSelector(
    state =>
      state.favorites[product.id] ?? selectFavoriteIds(state).data?.includes(product.id) ?? false,
  );
  const label = `${isFavorite ? 'Unfavorite' : 'Favorite'} ${product.name}`;
  const color = isFavorite ? 'error' : 'primary';

  function updateCachedIds(isIncluded: boolean): void {
    dispatch(
      favoritesApi.util.updateQueryData('listFavoriteIds', {}, ids => {
        const otherIds = ids.filter(id => id !== product.id);
        return isIncluded ? [...otherIds, product.id] : otherIds;
      }),
    );
  }

  async function toggleFavorite(): Promise<void> {
    dispatch(favoriteChanged({ productId: product.id, isFavorite: !isFavorite }));
    const endpoint = isFavorite ? removeFavorite : addFavorite;
    const { error } = await dispatch(
      endpoint.initiate({ productId: product.id }, { track: false }),
    );
    if (!error) return updateCachedIds(!isFavorite);
    dispatch(favoriteChanged({ productId: product.id, isFavorite }));
    showError(error);
  }

  if (size === 'large') {
    return (
      <IconButton
        icon={Heart}
        label={label}
        color={color}
        isFilled={isFavorite}
        onPress={toggleFavorite}
      />
    );
  }
  return (
    <Touchable aria-label={label} onPress={toggleFavorite} style={styles.target}>
      <View style={styles.circle}>
        <Icon icon={Heart} color={color} isFilled={isFavorite} size={16} />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  target: {
    width: sizes.tapTarget,
    height: sizes.tapTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  circle: {
    padding: 7,
    borderRadius: radius.pill,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
}));
