import Download from 'lucide-react-native/icons/download';
import type { ReactNode } from 'react';
import { Linking } from 'react-native';
import { useCreateDataExportLinkMutation } from '../../api/account';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { SubmitButton } from '../../components/SubmitButton';
import { BottomBar } from '../../design-system/components/BottomBar';
import { EmptyState } from '../../design-system/components/EmptyState';
import { useErrorToast } from '../../hooks/useErrorToast';
import { useServices } from '../../services/Services';

export function DataExportScreen(): ReactNode {
  const { apiUrl } = useServices();
  const showError = useErrorToast();
  const [createLink] = useCreateDataExportLinkMutation();

  async function downloadData(): Promise<void> {
    const { url } = await createLink({}).unwrap();
    await Linking.openURL(apiUrl + url);
  }

  return (
    <Screen>
      <Header title="Download my data" />
      <ScreenScrollView>
        <EmptyState
          illustration="parcel"
          tint="amber"
          title="Everything we keep about you"
          message="One JSON file with your profile, addresses, orders, payments, coupons, points, parking, events and communities. Your browser will save it to this phone."
        />
      </ScreenScrollView>
      <BottomBar>
        <SubmitButton
          icon={Download}
          label="Download"
          onPress={() => downloadData().catch(showError)}
        />
      </BottomBar>
    </Screen>
  );
}
