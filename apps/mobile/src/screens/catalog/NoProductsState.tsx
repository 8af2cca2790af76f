import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { EmptyState } from '../../design-system/components/EmptyState';
import { useMall } from '../../store/hooks';

export function NoProductsState(): ReactNode {
  const navigation = useNavigation();
  return (
    <EmptyState
      illustration="bags"
      title="Nothing here yet"
      message={`${useMall().name} hasn’t listed anything here so far.`}
      action={{ label: 'Try another mall', onPress: () => navigation.navigate('MallPicker') }}
    />
  );
}
