import { DefaultTheme, ThemeProvider } from '@react-navigation/native';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { Stack } from 'expo-router';
import { hide as hideSplash } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Platform, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { colors } from '@/constants/theme';
import { useAutoLock } from '@/hooks/use-auto-lock';
import { useTickingClock } from '@/hooks/use-now';
import { hideFromAppSwitcher } from '@/lib/session/app-switcher';
import { useSession } from '@/lib/session/state';
import { QuestionHost } from '../common/question-host';
import { Spinner } from '../common/spinner';
import { ToastHost } from '../common/toast-host';
import { covered, stackProps } from './covered-screens';
import { LockScreen } from './lock-screen';
import { ObstacleScreen } from './obstacle-screen';

const theme = {
  ...DefaultTheme,
  colors: {
    ...DefaultTheme.colors,
    background: colors.page,
    card: colors.page,
    primary: colors.navy,
  },
};

// Nothing is cached, so one account's answers can never show in another's session.
const serverData = new QueryClient({
  defaultOptions: {
    queries: { gcTime: 0, retry: false, networkMode: 'always', refetchOnWindowFocus: false },
  },
});

function Routes() {
  const signedIn = useSession(({ practice }) => practice !== null && !practice.signedOut);
  return (
    <Stack {...stackProps}>
      <Stack.Protected guard={signedIn}>
        <Stack.Screen name="(practice)" />
      </Stack.Protected>
      <Stack.Protected guard={!signedIn}>
        <Stack.Screen name="auth/sign-in" />
      </Stack.Protected>
      <Stack.Screen name="legal/privacy" />
    </Stack>
  );
}

function Gate() {
  const { starting, obstacle, locked, practice } = useSession();
  useEffect(() => {
    if (!starting) hideSplash();
  }, [starting]);

  if (starting) return <Spinner />;
  if (obstacle) return <ObstacleScreen obstacle={obstacle} />;
  return (
    <>
      {/* Screens stay mounted behind the lock, so a half-filled form is still there after it. */}
      <View collapsable={false} aria-hidden={locked} style={locked ? styles.hidden : styles.fill}>
        {(practice || !locked) && <Routes />}
      </View>
      {locked ? <LockScreen /> : <ToastHost />}
    </>
  );
}

export function AppRoot() {
  const { t, i18n } = useTranslation();
  useTickingClock();
  useAutoLock();
  useEffect(() => void hideFromAppSwitcher(), []);
  useEffect(() => {
    if (Platform.OS !== 'web') return;
    document.title = t('common.appName');
    document.documentElement.lang = i18n.language;
  }, [t, i18n.language]);

  return (
    <ThemeProvider value={theme}>
      <QueryClientProvider client={serverData}>
        <StatusBar style="dark" />
        <KeyboardAvoidingView behavior="padding" style={styles.page}>
          <SafeAreaView edges={['top', 'left', 'right']} style={styles.centered}>
            <Gate />
          </SafeAreaView>
        </KeyboardAvoidingView>
        <QuestionHost />
      </QueryClientProvider>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  centered: { flex: 1, justifyContent: 'center' },
  fill: { flex: 1 },
  // On iOS, `display: 'none'` would destroy the native screens.
  hidden: { ...StyleSheet.absoluteFillObject, ...covered, opacity: 0, pointerEvents: 'none' },
});
