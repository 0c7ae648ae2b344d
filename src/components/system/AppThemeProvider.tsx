import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useMemo, type ReactElement, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { useServices } from '../../store/ServicesContext';
import { useLanguage, useSettings } from '../../store/settings/useSettings';
import { createAppTheme } from '../../theme/appTheme';
import { Glyph } from '../icons/Icon';

const PAPER_SETTINGS = { icon: Glyph };

/** Follows the theme and language settings, and colours the window and the system bars to match. */
export function AppThemeProvider({ children }: { children: ReactNode }): ReactElement {
  const { nativeTheme } = useServices();
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const preference = useSettings().theme;
  const language = useLanguage();
  const colorScheme = preference === 'system' ? systemScheme : preference;
  const theme = useMemo(() => createAppTheme(colorScheme, language), [colorScheme, language]);

  useEffect(() => nativeTheme.applyPreference(preference), [nativeTheme, preference]);
  useEffect(() => {
    void setBackgroundColorAsync(theme.colors.background);
  }, [theme]);

  return (
    <PaperProvider theme={theme} settings={PAPER_SETTINGS}>
      <StatusBar style={theme.dark ? 'light' : 'dark'} />
      {children}
    </PaperProvider>
  );
}
