import { ErrorBoundary } from 'react-error-boundary';
import { CrashScreen } from '../components';

/** A screen that crashes offers a way back, and the rest of the app lives on. */
export const guarded = ({ navigation, children }) => (
  <ErrorBoundary
    FallbackComponent={CrashScreen}
    onReset={() => navigation.canGoBack() && navigation.goBack()}
  >
    {children}
  </ErrorBoundary>
);
