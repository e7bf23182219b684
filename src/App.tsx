import type { PlatformServices } from '@/platform/services';

import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';

import { createQueryClient } from '@/hooks/queryClient';
import { RootNavigator } from '@/navigation/RootNavigator';

import { BannerHost, showErrorBanner } from '@/components/organisms';

import { RenderErrorBoundary } from '@/providers/RenderErrorBoundary';
import { ServicesGate } from '@/providers/ServicesGate';
import { SessionProvider } from '@/providers/SessionProvider';
import { SettingsGate } from '@/providers/SettingsGate';

export function App({ services }: { services: PlatformServices }) {
  const [queryClient] = useState(() => createQueryClient(showErrorBanner));
  useEffect(() => {
    services.files.deleteStaleFiles().catch(showErrorBanner);
  }, [services]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <QueryClientProvider client={queryClient}>
          <RenderErrorBoundary>
            <ServicesGate platform={services}>
              <SettingsGate>
                <SessionProvider>
                  <RootNavigator />
                </SessionProvider>
                <BannerHost />
              </SettingsGate>
            </ServicesGate>
          </RenderErrorBoundary>
        </QueryClientProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
