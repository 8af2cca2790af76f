import { api } from '../api/api';
import { useToast } from '../design-system/components/Toast';
import { useServices } from '../services/Services';
import { useAppDispatch } from '../store/hooks';

/** The returned function opens a payment page, then asks the server for the result. */
export function usePaymentPage(): (redirectUrl: string) => Promise<void> {
  const { paymentBrowser } = useServices();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  return async redirectUrl => {
    await paymentBrowser
      .openPaymentPage(redirectUrl)
      .catch(() => showToast('We couldn’t open the payment page. Please try again.', 'error'));
    dispatch(api.util.invalidateTags(['Home', 'Orders', 'Parking']));
  };
}
