import { DarkTheme, DefaultTheme, ThemeProvider } from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { Platform } from 'react-native';
import { Overlays } from '@/components/shell/Overlays';
import { PlatformProviders } from '@/components/shell/PlatformProviders';
import { queryClient } from '@/services/offline/cache';
import { useSession } from '@/stores/session';
import { PaletteScope, usePalette, useScheme } from '@/theme';
import { fontFiles } from '@/theme/fonts';
import '@/theme/global.css';

export { CrashPage as ErrorBoundary } from '@/components/shell/CrashPage';

export default function MusterRoot() {
  const [fontsLoaded, fontError] = useFonts(fontFiles);
  const isDark = useScheme() === 'dark';
  const { page } = usePalette();
  if (useSession((state) => state.isResuming)) return null;
  // A browser draws with its own font until ours arrives.
  if (!fontsLoaded && !fontError && Platform.OS !== 'web') return null;

  const base = isDark ? DarkTheme : DefaultTheme;
  return (
    <QueryClientProvider client={queryClient}>
      <ThemeProvider value={{ ...base, colors: { ...base.colors, background: page } }}>
        <PaletteScope role="main">
          <PlatformProviders>
            <StatusBar style={isDark ? 'light' : 'dark'} />
            <Stack screenOptions={{ headerShown: false, animation: 'fade' }} />
            <Overlays />
          </PlatformProviders>
        </PaletteScope>
      </ThemeProvider>
    </QueryClientProvider>
  );
}
