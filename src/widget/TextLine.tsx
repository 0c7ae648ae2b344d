import type { ReactElement } from 'react';
import { FlexWidget, TextWidget } from 'react-native-android-widget';
import type { HexColor } from '../theme/colors';
import { getBaselineOffsetEm } from './fontMetrics';

const BASELINE_FRACTION = 0.75;

interface TextLineProps {
  text: string;
  color: HexColor;
  fontSize: number;
  /** Lines of equal `height` share a baseline. */
  height: number;
  fontFamily?: string;
  fontWeight?: '500';
  /** Lets the text take its row's spare width, or give way with an ellipsis. */
  isFlexible?: boolean;
}

/** One line that is exactly `height` dp tall in any font. A widget's size is fixed, so is its text's. */
export function TextLine({ text, height, isFlexible, ...font }: TextLineProps): ReactElement {
  const marginTop =
    height * BASELINE_FRACTION - font.fontSize * getBaselineOffsetEm(font.fontFamily);
  return (
    <FlexWidget style={{ height, flex: isFlexible ? 1 : 0 }}>
      <TextWidget
        text={text}
        maxLines={1}
        truncate="END"
        allowFontScaling={false}
        style={{ ...font, marginTop, height: 2 * font.fontSize }}
      />
    </FlexWidget>
  );
}
