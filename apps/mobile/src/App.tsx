import { useEffect, useState, type ReactNode } from 'react';
import { StatusBar, StyleSheet, useColorScheme, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Provider } from 'react-redux';
import { Logo } from './design-system/components/Logo';
import { ToastProvider } from './design-system/components/Toast';
import { ColorSchemeContext } from './design-system/theme';
import { colorsByScheme, palette } from './design-system/tokens/colors';
import { RootNavigator } from './navigation/RootNavigator';
import { ServicesContext, type Services } from './services/Services';
import { createStore } from './store/createStore';
import { useAppSelector } from './store/hooks';
import { monitorConnection } from './store/monitorConnection';
import { restoreState } from './store/restoreState';

/** Continues the native launch screen while the stored state loads. */
function LaunchScreen(): ReactNode {
  return (
    <View style={styles.launchScreen}>
      <StatusBar barStyle="light-content" />
      <Logo size={112} />
    </View>
  );
}

function ThemedApp(): ReactNode {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const preference = useAppSelector(state => state.settings.theme);
  const scheme = preference === 'system' ? systemScheme : preference;

  return (
    <ColorSchemeContext value={scheme}>
      <GestureHandlerRootView
        style={[styles.root, { backgroundColor: colorsByScheme[scheme].background }]}
      >
        <ToastProvider>
          <RootNavigator />
        </ToastProvider>
      </GestureHandlerRootView>
    </ColorSchemeContext>
  );
}

export function App({ services }: { services: Services }): ReactNode {
  const [store] = useState(() => createStore(services));
  const [isRestored, setIsRestored] = useState(false);

  useEffect(() => monitorConnection(store, services.network), [services, store]);
  useEffect(() => {
    void restoreState(store, services.tokenStorage).finally(() => setIsRestored(true));
  }, [services, store]);

  return (
    <ServicesContext value={services}>
      <Provider store={store}>
        <services.SafeAreaProvider>
          {isRestored ? <ThemedApp /> : <LaunchScreen />}
        </services.SafeAreaProvider>
      </Provider>
    </ServicesContext>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
  launchScreen: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: palette.royalBlue,
  },
});
