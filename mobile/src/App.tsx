import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { ErrorBoundary } from './components/ErrorBoundary';
import { ToastHost } from './components/ToastHost';
import { launch, type Launched } from './launch';
import { Navigation } from './navigation/Navigation';
import { afterFirstScreen } from './platform/startup';
import { persistOptions, queryClient } from './services/queryClient';
import { SchemeProvider } from './theme';

export function App() {
  const [launched, setLaunched] = useState<Launched>();
  useEffect(() => {
    void launch().then(setLaunched);
  }, []);
  useEffect(() => launched && afterFirstScreen(), [launched]);

  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
        <SchemeProvider>
          <ErrorBoundary onReset={() => setLaunched({})}>
            {launched && <Navigation initialState={launched.resumed} />}
          </ErrorBoundary>
          <ToastHost />
        </SchemeProvider>
        <StatusBar style="auto" />
      </PersistQueryClientProvider>
    </SafeAreaProvider>
  );
}
