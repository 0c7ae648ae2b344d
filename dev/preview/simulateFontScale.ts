import type { ReactNode } from 'react';
import { Dimensions, StyleSheet, Text, TextInput, type TextProps } from 'react-native';

/** A CSS variable, so that nested text inherits its parent's limit, as on Android. */
const SCALE_VARIABLE = '--font-scale';

interface ForwardRefComponent {
  render: (props: TextProps, ref: unknown) => ReactNode;
}

function scaleLength(length: number | undefined): string | undefined {
  return length === undefined ? undefined : `calc(${length}px * var(${SCALE_VARIABLE}))`;
}

function getScaledStyle(props: TextProps, fontScale: number): object {
  const { fontSize, lineHeight } = StyleSheet.flatten(props.style) ?? {};
  const maxScale = props.allowFontScaling === false ? 1 : props.maxFontSizeMultiplier;
  return {
    fontSize: scaleLength(fontSize),
    lineHeight: scaleLength(lineHeight),
    [SCALE_VARIABLE]: maxScale ? String(Math.min(fontScale, maxScale)) : undefined,
  };
}

/**
 * Stands in for Android's font size setting. react-native-web always reports a `fontScale` of 1,
 * and ignores `allowFontScaling` and `maxFontSizeMultiplier`. Call it before the first render.
 */
export function simulateFontScale(fontScale: number): void {
  Dimensions.get('window').fontScale = fontScale;
  Dimensions.addEventListener('change', ({ window }) => (window.fontScale = fontScale));

  document.documentElement.style.setProperty(SCALE_VARIABLE, String(fontScale));
  for (const component of [Text, TextInput] as unknown as ForwardRefComponent[]) {
    const { render } = component;
    component.render = (props, ref) =>
      render({ ...props, style: [props.style, getScaledStyle(props, fontScale)] }, ref);
  }
}
