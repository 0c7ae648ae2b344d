import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { usePermissions } from '../../store/permissions/usePermissions';
import { useGoalActions } from '../../store/settings/useGoals';
import { SPACING, TILE_GAP, TILE_PADDING } from '../../theme/layout';
import { Button } from '../controls/Button';
import { SwitchRow } from '../controls/SwitchRow';
import { showToast } from '../feedback/toast';
import { WarningBanner } from '../feedback/WarningBanner';
import { Tile } from '../layout/Tile';
import { useSystemSettings } from '../system/useSystemSettings';
import { Sentence } from '../text/Sentence';
import { FloorField, StepperField } from './GoalFields';
import type { GoalsControl } from './useGoalsForm';

function EdgeLightTile({ control }: { control: GoalsControl }): ReactElement {
  const { t } = useTranslation(['goals', 'common']);
  const { granted } = usePermissions();
  const { requestPermission } = useSystemSettings();
  const { previewEdgeLight } = useGoalActions();
  const {
    field: { value: isOn, onChange },
  } = useController({ control, name: 'edgeLightOn' });
  return (
    <Tile isPadded={false} style={styles.edgeLight}>
      <SwitchRow
        title={t('edgeLightOn.title')}
        titleVariant="titleMedium"
        subtitle={t('edgeLightOn.description')}
        value={isOn}
        onChange={onChange}
      />
      <View style={styles.edgeLightDetails}>
        <StepperField control={control} name="edgeLightMin" />
        {isOn && !granted.overlay && (
          <WarningBanner
            message={t('overlayHint')}
            actionLabel={t('common:allow')}
            onAction={() => requestPermission('overlay')}
          />
        )}
        {isOn && granted.overlay && (
          <Button
            variant="tonal"
            icon="play-circle-outline"
            label={t('preview')}
            onPress={() =>
              void previewEdgeLight().catch(() => showToast(t('previewError'), 'error'))
            }
          />
        )}
      </View>
    </Tile>
  );
}

/** The fields that Goals and the last onboarding step share. */
export function GoalsForm({ control }: { control: GoalsControl }): ReactElement {
  const { t } = useTranslation('goals');
  return (
    <>
      <Sentence>{t('sentence')}</Sentence>
      <Tile>
        <FloorField control={control} />
      </Tile>
      <Tile style={styles.limits}>
        <StepperField control={control} name="managedMin" />
        <StepperField control={control} name="unlocks" />
      </Tile>
      <EdgeLightTile control={control} />
    </>
  );
}

const styles = StyleSheet.create({
  limits: { gap: SPACING.lg },
  edgeLight: { paddingTop: 6 },
  edgeLightDetails: { padding: TILE_PADDING, paddingTop: 6, gap: TILE_GAP },
});
