import {
  DefaultTheme,
  type Theme as NavigationTheme,
} from '@react-navigation/native';
import type {Theme} from '../styles';

export function createNavigationTheme({
  scheme,
  colors,
}: Theme): NavigationTheme {
  return {
    dark: scheme === 'dark',
    fonts: DefaultTheme.fonts,
    colors: {
      primary: colors.accent,
      background: colors.background,
      card: colors.barBackground,
      text: colors.text,
      border: colors.border,
      notification: colors.attention,
    },
  };
}
