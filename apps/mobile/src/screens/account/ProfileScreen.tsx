import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Download from 'lucide-react-native/icons/download';
import Heart from 'lucide-react-native/icons/heart';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import MapPin from 'lucide-react-native/icons/map-pin';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { api } from '../../api/api';
import { Header } from '../../components/Header';
import { LegalRows } from '../../components/LegalRows';
import { Screen } from '../../components/Screen';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { SignOutButton } from '../../components/SignOutButton';
import { ThemeSelector } from '../../components/ThemeSelector';
import { Button } from '../../design-system/components/Button';
import { Card } from '../../design-system/components/Card';
import { ListRow } from '../../design-system/components/ListRow';
import { SectionHeader } from '../../design-system/components/SectionHeader';
import { useAppDispatch } from '../../store/hooks';
import { IdentityCard } from './IdentityCard';
import { ProfileSummary } from './ProfileSummary';

export function ProfileScreen(): ReactNode {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();

  function refetchSummary(): Promise<unknown> {
    dispatch(api.util.invalidateTags(['Loyalty', 'Coupons', 'Events']));
    return Promise.all(dispatch(api.util.getRunningQueriesThunk()));
  }

  return (
    <Screen>
      <Header kind="root" title="Profile" />
      <ScreenScrollView onRefresh={refetchSummary}>
        <IdentityCard />
        <ProfileSummary />
        <Card>
          <ListRow
            icon={MapPin}
            title="Addresses"
            onPress={() => navigation.navigate('Addresses')}
          />
          <ListRow
            icon={Heart}
            title="Favorites"
            onPress={() => navigation.navigate('Favorites')}
          />

          <ListRow
            icon={CreditCard}
            title="Payment history"
            onPress={() => navigation.navigate('PaymentHistory')}
          />
          <ListRow
            icon={Bell}
            title="Notifications"
            onPress={() => navigation.navigate('Notifications')}
          />
        </Card>

        <SectionHeader title="Appearance" />
        <ThemeSelector />

        <SectionHeader title="Help and privacy" />
        <Card>
          <ListRow icon={LifeBuoy} title="Help" onPress={() => navigation.navigate('Help')} />
          <LegalRows />
          <ListRow
            icon={Download}
            title="Download my data"
            onPress={() => navigation.navigate('DataExport')}
          />
        </Card>

        <SignOutButton message="Your saved orders and pickup codes will be removed from this phone until you sign in again." />
        <Button
          variant="danger"
          icon={Trash}
          label="Delete account"
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </ScreenScrollView>
    </Screen>
  );
}
