import { useNavigation } from '@react-navigation/native';
import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { IconButton } from '../../design-system/components/IconButton';
import type { StackParams } from '../../navigation/params';

export function SearchButton({ storeId, category }: NonNullable<StackParams['Search']>): ReactNode {
  const navigation = useNavigation();
  return (
    <IconButton
      icon={Search}
      label={storeId ? 'Search this store' : 'Search'}
      onPress={() => navigation.navigate('Search', { storeId, category })}
    />
  );
}
