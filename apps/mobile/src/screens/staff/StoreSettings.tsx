import type { StaffStore } from '@pasyal/core/contracts/inventory';
import { formatOpeningHours } from '@pasyal/core/rules/storeHours';
import Clock from 'lucide-react-native/icons/clock';
import MapPin from 'lucide-react-native/icons/map-pin';
import Pause from 'lucide-react-native/icons/pause';
import type { ReactNode } from 'react';
import { useSetStorePausedMutation } from '../../api/inventory';
import { ErrorNotice } from '../../components/ErrorNotice';
import { ListRow } from '../../design-system/components/ListRow';
import { SwitchRow } from '../../design-system/components/SwitchRow';
import { useIsOffline } from '../../store/hooks';

/** The store's location and hours, and the switch that pauses it. */
export function StoreSettings({ store }: { store: StaffStore }): ReactNode {
  const isOffline = useIsOffline();
  const [setStorePaused, { error }] = useSetStorePausedMutation();
  return (
    <>
      <ListRow icon={MapPin} title={store.mallName} subtitle={store.location} />
      <ListRow
        icon={Clock}
        title={`Open ${formatOpeningHours(store)}`}
        subtitle="The mall office sets your hours"
      />
      {store.fullService && (
        <SwitchRow
          icon={Pause}
          title="Pause new orders"
          subtitle={isOffline ? 'Reconnect to change this' : 'Orders in your queue stay there'}
          isOn={store.paused}
          disabled={isOffline}
          onChange={paused => setStorePaused({ paused })}
        />
      )}
      <ErrorNotice error={error} />
    </>
  );
}
