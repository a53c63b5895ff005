import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import CrashScreen from './src/components/ui/CrashScreen';
import AppNavigator from './src/navigation/AppNavigator';
import { reportCrash } from './src/services/crashReports';
import { persistOptions, queryClient } from './src/services/queryCache';
import ThemeProvider from './src/theme/ThemeProvider';
import './src/theme/global.css';

export default function App() {
  const [hasCrashed, setCrashed] = useState(false);
  return (
    <SafeAreaProvider>
      <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
        <ThemeProvider>
          <ErrorBoundary
            FallbackComponent={CrashScreen}
            onError={reportCrash}
            onReset={() => setCrashed(true)}
          >
            <AppNavigator followsLinks={!hasCrashed} />
          </ErrorBoundary>
        </ThemeProvider>
      </PersistQueryClientProvider>
    </SafeAreaProvider>
  );
}
