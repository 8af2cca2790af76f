import { useNavigation } from '@react-navigation/native';
import FileText from 'lucide-react-native/icons/file-text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { ListRow } from '../design-system/components/ListRow';

export function LegalRows(): ReactNode {
  const navigation = useNavigation();
  return (
    <>
      <ListRow
        icon={FileText}
        title="Terms"
        onPress={() => navigation.navigate('Legal', { document: 'terms' })}
      />
      <ListRow
        icon={ShieldCheck}
        title="Privacy Notice"
        onPress={() => navigation.navigate('Legal', { document: 'privacy' })}
      />
    </>
  );
}
