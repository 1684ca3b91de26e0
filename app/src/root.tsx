import { useFonts } from 'expo-font';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactNode } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Providers } from '@/contexts/providers';
import type { Services } from '@/contexts/services';
import { FONT_FILES } from '@/font-files';

// The root layout hides it, once fonts, preferences and the sign-in have been read.
void preventAutoHideAsync();

const routes = require.context('./app');

/** Children are laid out below the screens, inside the same contexts. */
export function Root({ services, children }: { services: Services; children?: ReactNode }): ReactNode {
  const [fontsLoaded, fontError] = useFonts(FONT_FILES);
  if (!fontsLoaded && !fontError) return null;
  return (
    <SafeAreaProvider>
      <Providers services={services}>
        <ExpoRoot context={routes} />
        {children}
      </Providers>
    </SafeAreaProvider>
  );
}
