import './i18n';

import { useEffect, useState } from 'react';
import { StatusBar, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { monitorConnectivity } from './api/connectivity';
import { transport } from './api/transport';
import { OverlayHost, PageBackground } from './components';
import type { AppConfig } from './config/app-config';
import { SessionRouter } from './navigation/SessionRouter';
import { PlatformServicesContext, type PlatformServices } from './services/platform-services';
import { openLink } from './stores/link-store';
import { dismissOverlaysOnScopeChange } from './stores/overlay-scope';
import { persistStores, restoreStores } from './stores/store-persistence';

interface AppProps {
  services: PlatformServices;
  config: AppConfig;
}

export function App({ services, config }: AppProps) {
  const [isRestored, setIsRestored] = useState(false);

  useEffect(() => {
    transport.defaults.baseURL = config.apiUrl;
    // Unreadable storage starts the app signed out.
    restoreStores(services)
      .catch(console.error)
      .finally(() => setIsRestored(true));
  }, [services, config]);
  useEffect(() => (isRestored ? persistStores(services) : undefined), [isRestored, services]);
  useEffect(dismissOverlaysOnScopeChange, []);
  useEffect(() => monitorConnectivity(services.network), [services]);
  useEffect(() => {
    void services.links.getInitialUrl().then((url) => url && openLink(url));
    return services.links.subscribe(openLink);
  }, [services]);

  return (
    <PlatformServicesContext value={services}>
      <GestureHandlerRootView style={styles.root}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <StatusBar barStyle="dark-content" />
          {isRestored ? <SessionRouter /> : <PageBackground />}
          <OverlayHost />
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </PlatformServicesContext>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
