import type { ReactElement } from 'react';
import { FlexWidget } from 'react-native-android-widget';
import { splitEmphasis } from '../i18n/markup';
import type { WidgetSize } from '../services/WidgetHost';
import type { Palette } from '../theme/colors';
import { TYPE_SCALES } from '../theme/typography';
import { fitSentence, LINE_HEIGHT_EM } from './fitSentence';
import { TextLine } from './TextLine';
import type { WidgetContent } from './widgetContent';
import { RING_HEIGHT_RATIO, WidgetRing } from './WidgetRing';
import { TITLE_HEIGHT, WidgetTitle } from './WidgetTitle';

const MAX_RING_WIDTH = 86;
const MAX_RING_WIDTH_SHARE = 0.3;
const GAP_RATIO = 0.16;
const MAX_FONT_SIZES = { en: 24, ko: 20 };

interface WidgetHeadlineProps {
  content: WidgetContent;
  size: WidgetSize;
  palette: Palette;
}

function WidgetSentence({
  content: { language, sentence },
  size,
  palette,
}: WidgetHeadlineProps): ReactElement {
  const { fontSize, lines } = fitSentence(sentence ?? '', size, MAX_FONT_SIZES[language]);
  return (
    <FlexWidget>
      {lines.map((line, lineIndex) => (
        <FlexWidget key={lineIndex} style={{ flexDirection: 'row' }}>
          {splitEmphasis(line).map(({ text, isEmphasized }, segmentIndex) => (
            <TextLine
              key={segmentIndex}
              text={text}
              color={isEmphasized ? palette.primary : palette.onSurface}
              fontFamily={
                TYPE_SCALES[language][isEmphasized ? 'titleLarge' : 'headlineMedium'].fontFamily
              }
              fontSize={fontSize}
              height={fontSize * LINE_HEIGHT_EM}
              isFlexible={!isEmphasized}
            />
          ))}
        </FlexWidget>
      ))}
    </FlexWidget>
  );
}

/** The ring, and beside it the title over the sentence. */
export function WidgetHeadline({ content, size, palette }: WidgetHeadlineProps): ReactElement {
  const { widthDp, heightDp } = size;
  const ringWidth = Math.floor(
    Math.min(MAX_RING_WIDTH, heightDp / RING_HEIGHT_RATIO, widthDp * MAX_RING_WIDTH_SHARE),
  );
  const gap = Math.round(ringWidth * GAP_RATIO);
  const sentenceSize = { widthDp: widthDp - ringWidth - gap, heightDp: heightDp - TITLE_HEIGHT };
  return (
    <FlexWidget
      style={{ width: widthDp, height: heightDp, flexDirection: 'row', alignItems: 'center' }}
    >
      <WidgetRing value={content.ringValue} width={ringWidth} palette={palette} />
      <FlexWidget style={{ width: sentenceSize.widthDp, marginLeft: gap }}>
        <WidgetTitle content={content} fontSize={content.sentence ? 14 : 12} palette={palette} />
        {content.sentence !== null && (
          <WidgetSentence content={content} size={sentenceSize} palette={palette} />
        )}
      </FlexWidget>
    </FlexWidget>
  );
}
