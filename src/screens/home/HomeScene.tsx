import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, Text, View } from 'react-native';
import { Icon } from '../../components/icons/Icon';
import { AnimatedIndex } from '../../components/ring/AnimatedIndex';
import { IndexScene } from '../../components/ring/IndexScene';
import { AppText, type AppTextProps } from '../../components/text/AppText';
import { getBand, MAX_BALANCE_INDEX } from '../../domain/balance/balanceIndex';
import type { Reading } from '../../domain/status';
import type { Stage } from '../../domain/streak/stage';
import { formatChange, formatRecentTime } from '../../i18n/formatters';
import { splitEmphasis, stripEmphasis } from '../../i18n/markup';
import { formatBand } from '../../i18n/statusText';
import { useServices } from '../../store/ServicesContext';
import { useLanguage } from '../../store/settings/useSettings';
import { useAppTheme } from '../../theme/appTheme';
import { BAND_TOKENS } from '../../theme/colors';
import { SPACING } from '../../theme/layout';
import { FullyRestedHalo } from './FullyRestedHalo';
import { useSceneScale } from './useSceneScale';

/** Below this scene scale, the text inside the ring is a size smaller. */
const MIN_FULL_TEXT_SCALE = 0.9;

/** The ring does not grow with the font scale, so the text inside it barely can. */
function RingText(textProps: AppTextProps): ReactElement {
  const isSceneSmall = useSceneScale() < MIN_FULL_TEXT_SCALE;
  return (
    <AppText
      variant={isSceneSmall ? 'labelMedium' : 'bodySmall'}
      color="onSurfaceVariant"
      isCentered
      maxFontSizeMultiplier={isSceneSmall ? 1 : 1.15}
      {...textProps}
    />
  );
}

export function ReadingScene({ stage, reading }: { stage: Stage; reading: Reading }): ReactElement {
  const { t } = useTranslation('home');
  const { colors } = useAppTheme();
  const navigation = useNavigation();
  const language = useLanguage();
  const scale = useSceneScale();
  const { balanceIndex, hourChange } = reading;
  const band = getBand(balanceIndex);
  const isFullyRested = balanceIndex === MAX_BALANCE_INDEX;
  const bandLabel = isFullyRested ? t('ring.best') : formatBand(band, language);
  const noChangeLabel = t(isFullyRested ? 'ring.holdingBest' : 'ring.noChange');
  const changeMarkup =
    hourChange === 0 ? noChangeLabel : t('ring.hourChange', { change: formatChange(hourChange) });

  return (
    <Pressable
      role="button"
      aria-label={t('ring.label', {
        balanceIndex,
        band: bandLabel,
        change: stripEmphasis(changeMarkup),
      })}
      accessibilityHint={t('ring.hint')}
      onPress={() => navigation.navigate('IndexDetail')}
      style={({ pressed }) => [styles.ring, pressed && styles.pressed]}
    >
      {isFullyRested && <FullyRestedHalo scale={scale} />}
      <IndexScene balanceIndex={balanceIndex} stage={stage} scale={scale} hasTicks={!isFullyRested}>
        <RingText
          variant="titleMedium"
          color={BAND_TOKENS[band]}
          style={{ marginBottom: SPACING.sm * scale }}
        >
          {bandLabel}
        </RingText>
        <AnimatedIndex balanceIndex={balanceIndex} scale={scale} />
        <View style={[styles.change, { marginTop: -SPACING.lg * scale }]}>
          {hourChange !== 0 && (
            <Icon
              name={hourChange > 0 ? 'arrow-top-right' : 'arrow-bottom-right'}
              size={16}
              color="onSurface"
            />
          )}
          <RingText>
            {splitEmphasis(changeMarkup).map(({ text, isEmphasized }) => (
              <Text key={text} style={isEmphasized && [styles.figure, { color: colors.onSurface }]}>
                {text}
              </Text>
            ))}
          </RingText>
        </View>
      </IndexScene>
    </Pressable>
  );
}

export function PausedScene({
  stage,
  pausedSinceMs,
}: {
  stage: Stage;
  pausedSinceMs: number | null;
}): ReactElement {
  const { t } = useTranslation(['home', 'status']);
  const { clock } = useServices();
  const language = useLanguage();
  const scale = useSceneScale();
  return (
    <IndexScene balanceIndex={null} stage={stage} scale={scale}>
      <RingText variant="titleMedium">{t('status:paused')}</RingText>
      <Icon name="pause" size={92 * scale} color="outline" />
      {pausedSinceMs !== null && (
        <RingText style={{ maxWidth: 230 * scale }}>
          {t('ring.noDataSince', {
            time: formatRecentTime(pausedSinceMs, clock.getNowMs(), clock, language),
          })}
        </RingText>
      )}
    </IndexScene>
  );
}

/** The ring before the first run has ended. */
export function PendingScene({ stage }: { stage: Stage }): ReactElement {
  const scale = useSceneScale();
  return (
    <IndexScene balanceIndex={null} stage={stage} scale={scale}>
      <Icon name="progress-clock" size={72 * scale} color="outline" />
    </IndexScene>
  );
}

const styles = StyleSheet.create({
  ring: { alignSelf: 'center' },
  pressed: { transform: [{ scale: 0.98 }] },
  change: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  figure: { fontWeight: '500' },
});
