import { hideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type PropsWithChildren, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { useServices } from '@/hooks/use-services';
import type { Settings } from '@/models/settings/settings';
import { PlatformControlsProvider } from '@/ui/platform-controls';
import { ThemeProvider, useTheme } from '@/ui/theme';
import { WindowSizeProvider } from '@/ui/window-size';

import { DialogProvider } from './dialog-provider';
import { ToastProvider } from './toast-provider';

function RootView({ children }: PropsWithChildren): ReactElement {
  const { colors, colorScheme } = useTheme();
  useEffect(() => void hideAsync(), []);
  useEffect(() => void setBackgroundColorAsync(colors.background), [colors.background]);
  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: colors.background }}>
      <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
      {children}
    </GestureHandlerRootView>
  );
}

/** Provides the theme, controls, dialogs and toasts. It needs no database, so recovery can use it. */
export function AppearanceProvider({
  theme,
  children,
}: PropsWithChildren<Pick<Settings, 'theme'>>): ReactElement {
  const { controls } = useServices();
  return (
    <ThemeProvider preference={theme}>
      <WindowSizeProvider>
        <PlatformControlsProvider value={controls}>
          <RootView>
            <DialogProvider>
              <ToastProvider>{children}</ToastProvider>
            </DialogProvider>
          </RootView>
        </PlatformControlsProvider>
      </WindowSizeProvider>
    </ThemeProvider>
  );
}
