import type { ReactElement, ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GOAL_RANGES } from '../../domain/goals/goals';
import { SPACING } from '../../theme/layout';
import { ErrorLine } from '../feedback/ErrorLine';
import { AppText } from '../text/AppText';
import { Slider } from './Slider';
import { Stepper } from './Stepper';
import type { GoalsControl } from './useGoalsForm';

/** At a font scale of 1. A control that leaves the texts less space moves below them. */
const MIN_TEXTS_WIDTH = 120;

interface FieldRowProps {
  title: string;
  description: string;
  error?: string;
  children: ReactNode;
}

function FieldRow({ title, description, error, children }: FieldRowProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.row}>
      <View style={[styles.texts, { flexBasis: MIN_TEXTS_WIDTH * fontScale }]}>
        <AppText variant="titleMedium">{title}</AppText>
        {error ? (
          <ErrorLine>{error}</ErrorLine>
        ) : (
          <AppText variant="bodySmall" color="onSurfaceVariant">
            {description}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}

export function FloorField({ control }: { control: GoalsControl }): ReactElement {
  const { t } = useTranslation('goals');
  const {
    field: { value, onChange },
  } = useController({ control, name: 'floor' });
  return (
    <View>
      <FieldRow title={t('floor.title')} description={t('floor.description', { value })}>
        <AppText variant="numericLarge">{value}</AppText>
      </FieldRow>
      <Slider
        label={t('floor.title')}
        range={GOAL_RANGES.floor}
        value={value}
        onChange={onChange}
      />
    </View>
  );
}

interface StepperFieldProps {
  control: GoalsControl;
  name: 'managedMin' | 'unlocks' | 'edgeLightMin';
}

export function StepperField({ control, name }: StepperFieldProps): ReactElement {
  const { t } = useTranslation('goals');
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ control, name });
  const range = GOAL_RANGES[name];
  const title = t(`${name}.title`);
  const errorKey = error?.type === 'not_multiple_of' ? 'stepError' : 'rangeError';
  return (
    <FieldRow
      title={title}
      description={t(`${name}.description`, { value, count: value })}
      error={error && t(errorKey, range)}
    >
      <Stepper
        label={title}
        range={range}
        value={value}
        hasError={error !== undefined}
        onChange={onChange}
      />
    </FieldRow>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
  texts: { flexGrow: 1, flexShrink: 1 },
});
