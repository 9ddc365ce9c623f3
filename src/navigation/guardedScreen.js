import { ErrorBoundary } from 'react-error-boundary';
import { CrashScreen } from '../screens';

/** A navigator's `screenLayout`: an error in one screen stays in that screen. */
export function guardedScreen({ children, navigation }) {
  const goBack = navigation.canGoBack() ? () => navigation.goBack() : undefined;
  return (
    <ErrorBoundary fallbackRender={(fault) => <CrashScreen {...fault} onBack={goBack} />}>
      {children}
    </ErrorBoundary>
  );
}
