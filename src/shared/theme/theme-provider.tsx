import { DefaultTheme, ThemeProvider as NavigationThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { type PropsWithChildren, type ReactNode, useEffect, useMemo } from 'react';
import { Appearance, useColorScheme } from 'react-native';

import { COLORS, type ColorScheme } from './colors';
import { ColorSchemeContext } from './theme';

/** Applies one color scheme to the app, the navigators and the system's own controls. */
export function ThemeProvider({
  appearance,
  children,
}: PropsWithChildren<{ appearance: ColorScheme | 'system' }>): ReactNode {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = appearance === 'system' ? systemScheme : appearance;
  const isDark = colorScheme === 'dark';
  const { background } = COLORS[colorScheme];
  const navigationTheme = useMemo(
    () => ({ ...DefaultTheme, dark: isDark, colors: { ...DefaultTheme.colors, background } }),
    [isDark, background],
  );

  useEffect(() => {
    Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
  }, [appearance]);

  useEffect(() => {
    void setBackgroundColorAsync(background);
  }, [background]);

  return (
    <ColorSchemeContext value={colorScheme}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <NavigationThemeProvider value={navigationTheme}>{children}</NavigationThemeProvider>
    </ColorSchemeContext>
  );
}
