import { AppState, Linking, Platform, type NativeEventSubscription } from 'react-native';

/** Calls `onReturn` when the shopper is back in the app, with or without the return link. */
function subscribeToReturn(onReturn: () => void): NativeEventSubscription[] {
  const subscriptions = [
    Linking.addEventListener('url', onReturn),
    AppState.addEventListener('change', state => {
      if (state === 'active') onReturn();
    }),
  ];
  // In Android's split screen the app stays active beside the browser, and only loses the focus.
  if (Platform.OS === 'android') subscriptions.push(AppState.addEventListener('focus', onReturn));
  return subscriptions;
}

/** Uses the default browser, from which a payment page can open a wallet or banking app. */
export async function openPaymentPage(url: string): Promise<void> {
  let subscriptions: NativeEventSubscription[] = [];
  try {
    await new Promise<void>((resolve, reject) => {
      subscriptions = subscribeToReturn(() => resolve());
      Linking.openURL(url).catch(reject);
    });
  } finally {
    subscriptions.forEach(subscription => subscription.remove());
  }
}
