import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { Fragment, useEffect, type ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { OfflineSupport } from '@/features/offline';
import { useLocale } from '@/platform/i18n';
import { persistOptions, queryClient } from '@/platform/query-client';
import { Column } from '@/ui/layout';
import { ForcedScheme, useScheme } from '@/ui/theme';
import { ToastHost } from '@/ui/toast-host';
import { SideRail } from './side-rail';

/** In a browser the router's own provider never measures, and gives zero insets. */
const Insets = Platform.OS === 'web' ? SafeAreaProvider : Fragment;

export function RootLayout(): ReactNode {
  const locale = useLocale();
  // react-native-web's hook misses a change if its parent renders first, so the scheme is read once, here at the top.
  const scheme = useScheme();
  useEffect(() => {
    // Browsers choose Japanese glyph shapes, and screen readers their voice, by this.
    if (Platform.OS === 'web') document.documentElement.lang = locale;
  }, [locale]);
  return (
    <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
      <ForcedScheme value={scheme}>
        <StatusBar style="auto" />
        <Insets>
          <View style={{ flex: 1, flexDirection: 'row' }}>
            <SideRail />
            <Column grow>
              <Stack screenOptions={{ headerShown: false }} />
            </Column>
          </View>
          <ToastHost />
        </Insets>
        <OfflineSupport />
      </ForcedScheme>
    </PersistQueryClientProvider>
  );
}
