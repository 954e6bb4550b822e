import '@expo/metro-runtime';
import '@/lib/no-eval';
import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { ServicesContext } from '@/hooks/use-practice';
import { syncInBackground } from '@/lib/notifications/background-task';
import type { Services } from '@/lib/services';
import { boot } from '@/lib/session/lifecycle';

export function startApp(services: Services) {
  const routes = require.context('../../app');
  void preventAutoHideAsync();
  syncInBackground(services);
  void boot(services);
  registerRootComponent(function Kreslo() {
    return (
      <ServicesContext value={services}>
        <ExpoRoot context={routes} />
      </ServicesContext>
    );
  });
}
