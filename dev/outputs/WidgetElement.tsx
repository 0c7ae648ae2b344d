import type { CSSProperties, JSX, ReactElement } from 'react';
import type {
  FlexWidgetProps,
  FlexWidgetStyle,
  TextWidgetProps,
} from 'react-native-android-widget';
import { getBaselineOffsetEm } from '../../src/widget/fontMetrics';

const SYSTEM_FONT = 'Roboto, sans-serif';

/** An Android view clips its children, and shrinks only if it has a weight. */
function toBoxStyle({
  flex,
  marginVertical,
  width,
  height,
  ...style
}: FlexWidgetStyle = {}): CSSProperties {
  return {
    boxSizing: 'border-box',
    overflow: 'hidden',
    maxWidth: '100%',
    flex: flex ? `${flex} 1 auto` : 'none',
    width: width === 'match_parent' ? '100%' : width,
    height: height === 'match_parent' ? '100%' : height,
    marginBlock: marginVertical,
    ...style,
  };
}

function renderChildren({ children }: FlexWidgetProps): ReactElement[] {
  return [children]
    .flat()
    .filter(Boolean)
    .map((child, childIndex) => <WidgetElement key={childIndex} element={child} />);
}

function TextView({ text, style = {} }: TextWidgetProps): ReactElement {
  const { fontFamily, fontSize = 12 } = style;
  return (
    <div
      style={{
        ...toBoxStyle(style),
        fontFamily: fontFamily ? `"${fontFamily}", ${SYSTEM_FONT}` : SYSTEM_FONT,
        lineHeight: 0,
        whiteSpace: 'pre',
        textOverflow: 'ellipsis',
      }}
    >
      {/* Puts the baseline where a TextView has it. */}
      <span
        style={{ display: 'inline-block', height: fontSize * getBaselineOffsetEm(fontFamily) }}
      />
      {text}
    </div>
  );
}

/** Draws a widget's element tree in the DOM, following Android's layout rules. */
export function WidgetElement({
  element: { type, props },
}: {
  element: JSX.Element;
}): ReactElement {
  // By name, because the panel and the app's frame each load their own copy of the library.
  switch (type.name) {
    case 'FlexWidget':
      return (
        <div
          role={props.accessibilityLabel && 'img'}
          aria-label={props.accessibilityLabel}
          style={{
            display: 'flex',
            flexDirection: 'column',
            alignItems: 'flex-start',
            ...toBoxStyle(props.style),
          }}
        >
          {renderChildren(props)}
        </div>
      );
    case 'OverlapWidget':
      return (
        <div className="overlap" style={toBoxStyle(props.style)}>
          {renderChildren(props)}
        </div>
      );
    case 'TextWidget':
      return <TextView {...props} />;
    case 'SvgWidget':
      return (
        <img
          alt=""
          src={`data:image/svg+xml,${encodeURIComponent(props.svg)}`}
          style={toBoxStyle(props.style)}
        />
      );
    default:
      return <WidgetElement element={type(props)} />;
  }
}
