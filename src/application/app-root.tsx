import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { ExpoRoot } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { type ComponentProps, type PropsWithChildren, type ReactNode, useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { ThemeProvider } from '@/shared/theme/theme-provider';
import { FONT_ASSETS } from '@/shared/theme/typography';

import { ErrorBoundary } from './errors/error-boundary';
import { FailureScreen } from './errors/failure-screen';
import { useLockLifecycle } from './lock/use-lock-lifecycle';
import { type Runtime, RuntimeContext } from './runtime/runtime';
import type { Services } from './runtime/services';
import { useStartup } from './runtime/use-startup';

interface AppRootProps {
  services: Services;
  /** The modules of `app/`. */
  routeContext: ComponentProps<typeof ExpoRoot>['context'];
}

function RuntimeProviders({
  runtime,
  children,
}: PropsWithChildren<{ runtime: Runtime }>): ReactNode {
  const appearance = useStore(runtime.settingsStore, (state) => state.settings.appearance);
  useLockLifecycle(runtime);
  return (
    <ThemeProvider appearance={appearance}>
      <ErrorBoundary onRetry={runtime.restartApp}>
        <RuntimeContext value={runtime}>
          <QueryClientProvider client={runtime.queryClient}>{children}</QueryClientProvider>
        </RuntimeContext>
      </ErrorBoundary>
    </ThemeProvider>
  );
}

export function AppRoot({ services, routeContext }: AppRootProps): ReactNode {
  const { startupState, retryStartup } = useStartup(services);
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  // After a font error the journal still opens, in the system's font.
  const areFontsSettled = areFontsLoaded || fontError !== null;
  const isSettled = areFontsSettled && startupState.status !== 'pending';

  useEffect(() => {
    if (isSettled) hideSplashScreen();
  }, [isSettled]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          {areFontsSettled && startupState.status === 'ready' && (
            <RuntimeProviders runtime={startupState.runtime}>
              <ExpoRoot context={routeContext} />
            </RuntimeProviders>
          )}
          {areFontsSettled && startupState.status === 'failed' && (
            <ThemeProvider appearance="system">
              <FailureScreen error={startupState.error} onRetry={retryStartup} />
            </ThemeProvider>
          )}
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
