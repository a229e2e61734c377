import { QueryClientProvider } from '@tanstack/react-query';
import { ErrorBoundary } from 'react-error-boundary';
import { StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { queryClient } from './src/api/cache';
import { ConfirmHost, CrashScreen, ToastHost } from './src/components';
import Root from './src/navigation/Root';

export default function App() {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <StatusBar barStyle="light-content" />
        <QueryClientProvider client={queryClient}>
          <ErrorBoundary FallbackComponent={CrashScreen}>
            <Root />
          </ErrorBoundary>
        </QueryClientProvider>
        <ConfirmHost />
        <ToastHost />
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
