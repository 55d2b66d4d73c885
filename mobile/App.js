import { QueryClientProvider } from '@tanstack/react-query';
import { AppLock } from './src/features/lock/AppLock.js';
import { useThemePreference } from './src/features/settings/hooks.js';
import { RootNavigator } from './src/navigation/RootNavigator.js';
import { SessionProvider } from './src/shared/auth/SessionProvider.js';
import { queryClient } from './src/shared/config/queryClient.js';
import { ThemeProvider } from './src/shared/theme/index.js';
import { ErrorBoundary, UiProvider } from './src/shared/ui/index.js';

function ChosenTheme({ children }) {
  const [preference] = useThemePreference();
  return <ThemeProvider preference={preference}>{children}</ThemeProvider>;
}

export default function App() {
  return (
    <QueryClientProvider client={queryClient}>
      <ChosenTheme>
        <UiProvider>
          <SessionProvider>
            <AppLock>
              <ErrorBoundary>
                <RootNavigator />
              </ErrorBoundary>
            </AppLock>
          </SessionProvider>
        </UiProvider>
      </ChosenTheme>
    </QueryClientProvider>
  );
}
