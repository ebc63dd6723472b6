import { Appearance, StyleSheet } from 'react-native';
import { create } from 'zustand';

import { useSettings } from '@/lib/settings';

import { colorsByScheme, type Colors, type ColorScheme } from './colors';

// Every text reads the scheme, so they share one listener instead of adding their own.
const useSystemAppearance = create(() => ({ colorScheme: Appearance.getColorScheme() }));
Appearance.addChangeListener(({ colorScheme }) => useSystemAppearance.setState({ colorScheme }));

/** Returns the scheme from the appearance setting, which follows the system by default. */
export function useScheme(): ColorScheme {
  const systemScheme = useSystemAppearance((state) => state.colorScheme);
  const appearance = useSettings((settings) => settings.appearance);
  if (appearance !== 'system') return appearance;
  return systemScheme === 'dark' ? 'dark' : 'light';
}

export function useColors(): Colors {
  return colorsByScheme[useScheme()];
}

/** Builds a style sheet once per scheme and returns the hook that selects the current one. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  defineStyles: (colors: Colors) => Styles,
): () => Styles {
  const stylesByScheme = {
    light: StyleSheet.create(defineStyles(colorsByScheme.light)),
    dark: StyleSheet.create(defineStyles(colorsByScheme.dark)),
  };
  return function useStyles() {
    return stylesByScheme[useScheme()];
  };
}
