import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ChoiceProps } from '../../components/controls/choice';
import { SegmentedControl } from '../../components/controls/SegmentedControl';
import { Icon } from '../../components/icons/Icon';
import { Tile } from '../../components/layout/Tile';
import { AppText } from '../../components/text/AppText';
import { LANGUAGES, THEME_PREFERENCES } from '../../domain/settings/settings';
import { useLanguage, useSettings } from '../../store/settings/useSettings';
import type { IconName } from '../../theme/icons';
import { SPACING } from '../../theme/layout';
import { useSaveSettings } from './useSaveSettings';

function LabeledChoice<Value extends string>({
  icon,
  ...choiceProps
}: ChoiceProps<Value> & { icon: IconName }): ReactElement {
  return (
    <View style={styles.choice}>
      <View style={styles.labelLine}>
        <Icon name={icon} />
        <AppText variant="bodyLarge">{choiceProps.label}</AppText>
      </View>
      <SegmentedControl {...choiceProps} isInTile />
    </View>
  );
}

export function AppearanceTile(): ReactElement {
  const { t } = useTranslation('settings');
  const { theme } = useSettings();
  const language = useLanguage();
  const saveSettings = useSaveSettings();
  return (
    <Tile style={styles.tile}>
      <LabeledChoice
        icon="theme-light-dark"
        label={t('appearance.theme')}
        options={THEME_PREFERENCES.map((value) => ({ value, label: t(`themes.${value}`) }))}
        value={theme}
        onChange={(value) => saveSettings({ theme: value })}
      />
      <LabeledChoice
        icon="web"
        label={t('appearance.language')}
        options={LANGUAGES.map((value) => ({ value, label: t(`languages.${value}`) }))}
        value={language}
        onChange={(value) => saveSettings({ language: value })}
      />
    </Tile>
  );
}

const styles = StyleSheet.create({
  tile: { gap: SPACING.lg },
  choice: { gap: SPACING.sm },
  labelLine: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
});
