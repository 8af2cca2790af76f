import type { KeyValueStorage, PaymentBrowser } from '../src/services/Services';

/** sessionStorage makes each browser tab a separate phone: one can be the shopper, another staff. */
export const browserStorage: KeyValueStorage = {
  getItem: key => Promise.resolve(sessionStorage.getItem(key)),
  setItem: (key, value) => Promise.resolve(sessionStorage.setItem(key, value)),
  removeItem: key => Promise.resolve(sessionStorage.removeItem(key)),
};

/** Shows the payment page over `phone` until the page posts its return URL. */
export function createFramePaymentBrowser(phone: HTMLElement): PaymentBrowser {
  return {
    openPaymentPage: url =>
      new Promise(resolve => {
        const frame = Object.assign(document.createElement('iframe'), {
          src: url,
          title: 'Payment page',
        });
        function handleMessage(event: MessageEvent): void {
          if (event.source !== frame.contentWindow) return;
          removeEventListener('message', handleMessage);
          frame.remove();
          resolve();
        }
        addEventListener('message', handleMessage);
        phone.append(frame);
      }),
  };
}
