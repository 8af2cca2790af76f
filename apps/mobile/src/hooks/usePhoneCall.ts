import { formatMobileNumber } from '@pasyal/core/rules/mobileNumber';
import { Linking } from 'react-native';
import { useToast } from '../design-system/components/Toast';

/** The returned function opens the dialer, or shows the number on a device without one. */
export function usePhoneCall(): (phoneNumber: string) => void {
  const showToast = useToast();
  return phoneNumber => {
    Linking.openURL(`tel:${phoneNumber.replace(/[^\d+]/g, '')}`).catch(() =>
      showToast(`Call ${formatMobileNumber(phoneNumber)} from a phone`, 'error'),
    );
  };
}
