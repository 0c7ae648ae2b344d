import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SwitchIndicator } from '../../components/controls/SwitchIndicator';
import { Icon } from '../../components/icons/Icon';
import { useIsShortScreen } from '../../components/layout/useIsShortScreen';
import { Mascot } from '../../components/mascot/Mascot';
import { AppText } from '../../components/text/AppText';
import { formatBand, formatReason } from '../../i18n/statusText';
import { useLanguage } from '../../store/settings/useSettings';
import { useAppTheme } from '../../theme/appTheme';
import { EDGE_LIGHT_COLOR } from '../../theme/colors';
import { RADII, SPACING } from '../../theme/layout';

const MIN_PHONE_WIDTH = 76;

export const EXAMPLE_INDEX = 72;
const EXAMPLE_REASON = { kind: 'rest', minutes: 45, isContinuous: true, change: 11 } as const;

function IllustrationFrame({
  children,
}: {
  children: (mascotSize: number) => ReactNode;
}): ReactElement {
  const { colors } = useAppTheme();
  const isShortScreen = useIsShortScreen();
  return (
    <View
      aria-hidden
      style={[
        styles.frame,
        {
          height: isShortScreen ? 128 : 228,
          marginBottom: isShortScreen ? 0 : SPACING.sm,
          backgroundColor: colors.primaryContainer,
        },
      ]}
    >
      {children(isShortScreen ? 64 : 136)}
    </View>
  );
}

interface SystemCardProps {
  badge: ReactNode;
  title: string;
  text: string;
  trailing: ReactNode;
}

/** The mascot standing on a mock-up of a row in Android's own interface. */
function SystemCard({ badge, title, text, trailing }: SystemCardProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <IllustrationFrame>
      {(mascotSize) => (
        <View style={styles.cardScene}>
          <View style={[styles.cardMascot, { marginBottom: -0.16 * mascotSize }]}>
            <Mascot stage="juvenile" band="high" size={mascotSize} isAnimated />
          </View>
          <View style={[styles.card, { backgroundColor: colors.surface }]}>
            <View style={[styles.badge, { backgroundColor: colors.primary }]}>{badge}</View>
            <View style={styles.cardTexts}>
              <AppText variant="titleMedium" allowFontScaling={false}>
                {title}
              </AppText>
              <AppText variant="labelMedium" color="onSurfaceVariant" allowFontScaling={false}>
                {text}
              </AppText>
            </View>
            {trailing}
          </View>
        </View>
      )}
    </IllustrationFrame>
  );
}

export function UsageAccessIllustration(): ReactElement {
  const { t } = useTranslation(['onboarding', 'common']);
  return (
    <SystemCard
      badge={<Mascot stage="hatchling" band="high" size={36} />}
      title={t('common:appName')}
      text={t('usageAccess.switchLabel')}
      trailing={<SwitchIndicator isOn />}
    />
  );
}

export function NotificationIllustration(): ReactElement {
  const language = useLanguage();
  return (
    <SystemCard
      badge={
        <AppText variant="titleMedium" color="onPrimary" allowFontScaling={false}>
          {EXAMPLE_INDEX}
        </AppText>
      }
      title={formatBand('high', language)}
      text={formatReason(EXAMPLE_REASON, language)}
      trailing={<Icon name="bell-off-outline" size={18} />}
    />
  );
}

export function EdgeLightIllustration(): ReactElement {
  const { colors } = useAppTheme();
  return (
    <IllustrationFrame>
      {(mascotSize) => (
        <View style={styles.phoneScene}>
          <View
            style={[
              styles.phone,
              {
                width: Math.max(MIN_PHONE_WIDTH, mascotSize * 0.94),
                backgroundColor: colors.surface,
                borderColor: colors.onSurface,
              },
            ]}
          >
            <Icon name="play-circle-outline" size={40} color="outline" />
          </View>
          <Mascot stage="adult" band="mid" size={mascotSize} isAnimated />
        </View>
      )}
    </IllustrationFrame>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: RADII.extraLarge, overflow: 'hidden' },
  cardScene: {
    flex: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACING.xl,
    paddingBottom: SPACING.md,
  },
  cardMascot: { alignSelf: 'center', zIndex: 1 },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: 14,
    borderRadius: RADII.large,
  },
  badge: {
    width: 38,
    height: 38,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.full,
  },
  cardTexts: { flex: 1 },
  phoneScene: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'center',
    gap: SPACING.md,
    paddingTop: SPACING.xxl,
  },
  phone: {
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: -32,
    paddingBottom: 32,
    borderWidth: 5,
    borderRadius: 24,
    boxShadow: `inset 0 0 18px 2px ${EDGE_LIGHT_COLOR}`,
  },
});
