import type { ReactElement } from 'react';
import type { WidgetRepresentation } from 'react-native-android-widget';
import type { ThemePreference } from '../domain/settings/settings';
import type { WidgetSize } from '../services/WidgetHost';
import { PALETTES, type ColorScheme } from '../theme/colors';
import { BalanceWidget } from './BalanceWidget';
import type { WidgetContent } from './widgetContent';
import { resolveSize } from './widgetLayout';

/** The system theme gets both drawings, so that the launcher switches them without a run. */
export function renderWidget(
  content: WidgetContent,
  size: WidgetSize,
  theme: ThemePreference,
): WidgetRepresentation {
  const renderScheme = (scheme: ColorScheme): ReactElement => (
    <BalanceWidget content={content} size={resolveSize(size)} palette={PALETTES[scheme]} />
  );
  return theme === 'system'
    ? { light: renderScheme('light'), dark: renderScheme('dark') }
    : renderScheme(theme);
}
