import { DarkTheme, DefaultTheme, type ErrorBoundaryProps, SplashScreen, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { type ReactNode, useEffect } from 'react';
import { Platform } from 'react-native';

import { PressReporter } from '@/components/alerts/Arrivals';
import { Gate } from '@/components/shell/Gate';
import { BlankState } from '@/components/ui/BlankState';
import { ConfirmHost } from '@/components/ui/confirm';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { ToastHost } from '@/components/ui/ToastHost';
import { forgetSharedFiles } from '@/lib/device/files/share-file';
import { t } from '@/lib/domain/language';
import { runClock } from '@/lib/store/clock';
import { useTracker } from '@/lib/store/state';
import { resumeSession } from '@/lib/sync/signed-in';
import { SystemTheme, useAppFonts, useTheme } from '@/theme';

void SplashScreen.preventAutoHideAsync();
// Storage is read while React is still starting.
void resumeSession();

interface TroubleProps {
  title: string;
  message: string;
  /** The error's own words, for whoever is asked to help. */
  detail: string | null;
  onRetry(): void;
}

/** Stands in for the whole app when it cannot go on. */
function Trouble({ title, message, detail, onRetry }: TroubleProps): ReactNode {
  return (
    <Screen>
      <BlankState
        icon="error-outline"
        title={title}
        message={message}
        action={{ label: t('Retry'), onPress: onRetry, testID: 'retry' }}
      />
      <Text variant="caption" align="center" selectable>
        {detail}
      </Text>
    </Screen>
  );
}

function App(): ReactNode {
  const { scheme, colors } = useTheme();
  const phase = useTracker((state) => state.phase);
  const problem = useTracker((state) => (state.phase === 'unreadable' ? state.problem : null));
  const ready = useAppFonts() && phase !== 'starting';

  useEffect(() => runClock(), []);
  useEffect(() => {
    try {
      forgetSharedFiles();
    } catch {
      // A cache that cannot be tidied is no reason to keep the wearer out. The next start tries again.
    }
  }, []);
  useEffect(() => void setBackgroundColorAsync(colors.canvas), [colors]);
  useEffect(() => {
    if (ready) void SplashScreen.hideAsync();
  }, [ready]);

  // A navigator mounted before the sign-in is known would send a direct link to Welcome.
  if (!ready) return null;
  const base = scheme === 'dark' ? DarkTheme : DefaultTheme;
  return (
    <ThemeProvider value={{ ...base, colors: { ...base.colors, background: colors.canvas } }}>
      <StatusBar style="auto" />
      {phase === 'unreadable' ? (
        <Trouble
          title={t('Your data could not be opened')}
          message={t('Nothing has been changed or removed. If the device is short of storage, free some first.')}
          detail={problem}
          onRetry={resumeSession}
        />
      ) : (
        <Gate />
      )}
      <ToastHost />
      <ConfirmHost key={phase} />
      <PressReporter />
    </ThemeProvider>
  );
}

export default function RootLayout(): ReactNode {
  return (
    <SystemTheme>
      <App />
    </SystemTheme>
  );
}

export function ErrorBoundary({ error, retry }: ErrorBoundaryProps): ReactNode {
  return (
    <SystemTheme>
      <Trouble
        title={t('Something went wrong')}
        message={t('Everything that you saved is safe.')}
        detail={error.message}
        // A route that a browser failed to fetch stays failed until the page is loaded again.
        onRetry={Platform.OS === 'web' ? () => location.reload() : retry}
      />
    </SystemTheme>
  );
}
