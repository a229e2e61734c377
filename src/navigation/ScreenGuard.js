import { ErrorBoundary } from 'react-error-boundary';
import { CrashScreen } from '../components';
import {
  ScreenClosing,
  useClosingSignal,
} from '../screens/shared/saving/closing';
import { SightProvider } from '../store/inSight';

/** A screen that crashes offers a way back, and the rest of the app lives on. */
function ScreenGuard({ navigation, children }) {
  return (
    <ErrorBoundary
      FallbackComponent={CrashScreen}
      onReset={() => navigation.canGoBack() && navigation.goBack()}
    >
      <ScreenClosing value={useClosingSignal()}>
        <SightProvider>{children}</SightProvider>
      </ScreenClosing>
    </ErrorBoundary>
  );
}

export const guarded = props => <ScreenGuard {...props} />;
