import { DarkTheme, DefaultTheme, SplashScreen, Stack, ThemeProvider } from 'expo-router';
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { useServices } from '@/providers/services-context';
import { OverlayProvider } from '@/ui/overlay';
import { ScreenNoticeContext } from '@/ui/screen';
import { useTheme } from '@/ui/theme-context';
import { ToastProvider } from '@/ui/toast';
import { MoveScreenReaderFocusContext } from '@/ui/use-screen-reader-focus';

import { UnsavedPieceNotice } from './unsaved-piece-notice';
import { useSystemAppearance } from './use-system-appearance';

export function RootLayout(): ReactNode {
  const { systemUi } = useServices();
  useSystemAppearance();
  const { colors, colorScheme } = useTheme();
  const baseTheme = colorScheme === 'dark' ? DarkTheme : DefaultTheme;
  const navigationTheme = {
    ...baseTheme,
    colors: { ...baseTheme.colors, background: colors.background },
  };

  return (
    <GestureHandlerRootView onLayout={() => SplashScreen.hide()}>
      <KeyboardProvider>
        <ThemeProvider value={navigationTheme}>
          <ToastProvider>
            <MoveScreenReaderFocusContext value={systemUi.moveScreenReaderFocus}>
              <OverlayProvider>
                <ScreenNoticeContext value={<UnsavedPieceNotice />}>
                  <Stack screenOptions={{ headerShown: false }} />
                </ScreenNoticeContext>
              </OverlayProvider>
            </MoveScreenReaderFocusContext>
          </ToastProvider>
        </ThemeProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
