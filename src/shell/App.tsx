import { useState, type ReactNode } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { preferences } from '../platform/preferences';
import { SettingsContext, SettingsStore } from '../state/settings';
import { Toaster } from '../ui/Toaster';
import { Startup } from './Startup';
import { Themed } from './Themed';

export function App(): ReactNode {
  const [settings] = useState(() => new SettingsStore(preferences));
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <SettingsContext value={settings}>
        <Themed>
          <Startup />
          <Toaster />
        </Themed>
      </SettingsContext>
    </SafeAreaProvider>
  );
}
