import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import LocateOff from 'lucide-react-native/icons/locate-off';
import type { ReactNode } from 'react';
import { Icon } from '../../design-system/components/Icon';
import { Notice } from '../../design-system/components/Notice';
import { Row } from '../../design-system/components/Stack';
import { Text } from '../../design-system/components/Text';
import type { LocationResult } from '../../services/Services';

interface LocationStatusProps {
  /** Undefined while the phone is still locating. */
  location: LocationResult | undefined;
  onOpenSettings: () => void;
}

/** Says how the malls are sorted. */
export function LocationStatus({ location, onOpenSettings }: LocationStatusProps): ReactNode {
  if (location === undefined || location.status === 'granted') {
    return (
      <Row>
        <Icon icon={LocateFixed} color="accent" size={16} />
        <Text variant="captionBold" color="accent">
          {location ? 'Nearest to you' : 'Finding the malls near you…'}
        </Text>
      </Row>
    );
  }
  const isDenied = location.status === 'denied';
  return (
    <Notice
      tone="info"
      icon={LocateOff}
      title={isDenied ? 'Location is off' : 'We couldn’t find your location'}
      message="Malls are listed from A to Z. Everything else still works."
      action={isDenied ? { label: 'Open Settings', onPress: onOpenSettings } : undefined}
    />
  );
}
