import type { ReactElement } from 'react';
import { FlexWidget } from 'react-native-android-widget';
import { HOME_LINK } from '../domain/outputs/homeLink';
import { getTranslator } from '../i18n/i18n';
import type { WidgetSize } from '../services/WidgetHost';
import type { Palette } from '../theme/colors';
import { RADII, SPACING } from '../theme/layout';
import { TextLine } from './TextLine';
import type { WidgetContent, WidgetDetails } from './widgetContent';
import { WidgetHeadline } from './WidgetHeadline';
import { MANAGED_TIME_HEIGHT, WidgetManagedTime } from './WidgetManagedTime';
import { RING_HEIGHT_RATIO, WidgetRing } from './WidgetRing';
import { WidgetSparkline } from './WidgetSparkline';
import { TITLE_HEIGHT, WidgetTitle } from './WidgetTitle';

// The library calls widget components as plain functions: no hooks, fragments or null results.

const PADDING_RATIO = 0.12;
const MIN_STACKED_HEIGHT = 56;
const SMALL_RING_WIDTH_SHARE = 0.88;
const MAX_HEADLINE_HEIGHT = 80;
const HEADLINE_HEIGHT_SHARE = 0.34;
const AXIS_HEIGHT = 20;

interface LayoutProps {
  content: WidgetContent;
  size: WidgetSize;
  palette: Palette;
}

function SmallLayout({ content, size, palette }: LayoutProps): ReactElement {
  const ringWidth = Math.floor(
    Math.min(
      size.widthDp * SMALL_RING_WIDTH_SHARE,
      (size.heightDp - TITLE_HEIGHT - SPACING.xs) / RING_HEIGHT_RATIO,
    ),
  );
  return (
    <FlexWidget style={{ alignItems: 'center' }}>
      <WidgetRing value={content.ringValue} width={ringWidth} palette={palette} />
      <FlexWidget style={{ height: SPACING.xs }} />
      <WidgetTitle content={content} fontSize={13} palette={palette} />
    </FlexWidget>
  );
}

function LargeLayout({
  content,
  details,
  size,
  palette,
}: LayoutProps & { details: WidgetDetails }): ReactElement {
  const t = getTranslator(content.language, 'outputs');
  const { widthDp: width, heightDp: height } = size;
  const headlineHeight = Math.floor(Math.min(MAX_HEADLINE_HEIGHT, height * HEADLINE_HEIGHT_SHARE));
  const chartHeight = height - headlineHeight - AXIS_HEIGHT - MANAGED_TIME_HEIGHT - 2 * SPACING.sm;
  const axisLabel = { color: palette.onSurfaceVariant, fontSize: 12, height: AXIS_HEIGHT };
  return (
    <FlexWidget>
      <WidgetHeadline
        content={content}
        size={{ widthDp: width, heightDp: headlineHeight }}
        palette={palette}
      />
      <FlexWidget style={{ marginVertical: SPACING.sm }}>
        <WidgetSparkline details={details} width={width} height={chartHeight} palette={palette} />
        <FlexWidget style={{ width, flexDirection: 'row' }}>
          <TextLine {...axisLabel} text={t('widget.dayAgo')} isFlexible />
          <TextLine {...axisLabel} text={t('widget.now')} />
        </FlexWidget>
      </FlexWidget>
      <WidgetManagedTime
        details={details}
        language={content.language}
        width={width}
        palette={palette}
      />
    </FlexWidget>
  );
}

function WidgetBody(props: LayoutProps): ReactElement {
  const { content, size } = props;
  if (content.details) return <LargeLayout {...props} details={content.details} />;
  const isStacked = content.sentence === null && size.heightDp >= MIN_STACKED_HEIGHT;
  return isStacked ? <SmallLayout {...props} /> : <WidgetHeadline {...props} />;
}

export function BalanceWidget({ content, size, palette }: LayoutProps): ReactElement {
  const getInnerSide = (sideDp: number): number =>
    sideDp - 2 * Math.min(SPACING.lg, Math.floor(sideDp * PADDING_RATIO));
  const innerSize = { widthDp: getInnerSide(size.widthDp), heightDp: getInnerSide(size.heightDp) };
  return (
    <FlexWidget
      accessibilityLabel={content.accessibilityLabel}
      clickAction="OPEN_URI"
      clickActionData={{ uri: HOME_LINK }}
      style={{
        width: 'match_parent',
        height: 'match_parent',
        alignItems: 'center',
        justifyContent: 'center',
        backgroundColor: palette.surface,
        borderRadius: RADII.extraLarge,
      }}
    >
      <WidgetBody content={content} size={innerSize} palette={palette} />
    </FlexWidget>
  );
}
