import type { StoreSummary } from '@pasyal/core/contracts/catalog';
import { formatLocalTime } from '@pasyal/core/rules/manilaTime';
import { getStoreBlocker } from '@pasyal/core/rules/purchaseBlocker';
import Clock from 'lucide-react-native/icons/clock';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { Notice } from '../design-system/components/Notice';
import { useMall } from '../store/hooks';
import { ChooseMallButton } from './ChooseMallButton';

interface StoreBlockerNoticeProps {
  store: StoreSummary & { mallName: string; fullService: boolean };
}

/** Explains why the shopper cannot order from `store`. It renders nothing if they can. */
export function StoreBlockerNotice({ store }: StoreBlockerNoticeProps): ReactNode {
  const { mallId, mallName, fullService } = store;
  const chosenMall = useMall();

  switch (getStoreBlocker({ mallId, fullService, storeState: store.state }, chosenMall.id)) {
    case undefined:
      return null;
    case 'closed':
      return (
        <Notice
          tone="neutral"
          icon={Clock}
          title={`Closed until ${formatLocalTime(store.openTime)}`}
          message="Look around now, and order when the store opens."
        />
      );
    case 'paused':
      return (
        <Notice
          tone="warning"
          icon={Clock}
          title="Not taking orders right now"
          message="The store has paused new orders. Check back soon."
        />
      );
    case 'dealsOnly':
      return (
        <Notice
          tone="info"
          icon={MapPin}
          title="Visit the store to buy"
          message={`${mallName} doesn’t offer delivery or pickup. Coupons still work at the counter.`}
        />
      );
    case 'otherMall':
      return (
        <>
          <Notice
            tone="info"
            icon={MapPin}
            title={`This is at ${mallName}`}
            message={`You’re shopping at ${chosenMall.name}.`}
          />
          <ChooseMallButton mall={{ id: mallId, name: mallName, fullService }} />
        </>
      );
  }
}
