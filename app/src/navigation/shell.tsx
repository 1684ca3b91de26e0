import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { hide } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { ToastProvider } from '@/components/toast';
import { useColors, usePreferences } from '@/contexts/preferences';
import { useLanguageSync } from '@/queries/language-sync';
import { applySystemAppearance } from './frame';
import { Stack } from './stack';
import { useDoubleClickGuard } from './use-double-click-guard';

export function Shell(): ReactNode {
  const preferences = usePreferences();
  const { background } = useColors();
  const base = preferences.scheme === 'dark' ? DarkTheme : DefaultTheme;
  useLanguageSync();
  useDoubleClickGuard();
  useEffect(() => applySystemAppearance(preferences), [preferences]);
  useEffect(() => void hide(), []);
  return (
    <GestureHandlerRootView>
      <ThemeProvider value={{ ...base, colors: { ...base.colors, background } }}>
        <StatusBar style={base.dark ? 'light' : 'dark'} />
        <ToastProvider>
          <Stack />
        </ToastProvider>
      </ThemeProvider>
    </GestureHandlerRootView>
  );
}
