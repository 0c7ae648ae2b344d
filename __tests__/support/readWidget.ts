import {
  buildWidgetTree,
  type WidgetTree,
} from 'react-native-android-widget/src/api/build-widget-tree';
import type { TestPhone } from './createTestPhone';

function listProps({ props, children = [] }: WidgetTree): Record<string, unknown>[] {
  return [props as Record<string, unknown>, ...children.flatMap(listProps)];
}

/** Returns what the library would send to Android for the widget's light or only drawing. */
export function readWidget({ services }: Pick<TestPhone, 'services'>, widgetId = 1) {
  const drawn = services.widgetHost.representations.get(widgetId)!;
  const allProps = listProps(buildWidgetTree('light' in drawn ? drawn.light : drawn));
  return {
    rootProps: allProps[0]!,
    text: allProps
      .flatMap(({ text }) => text ?? [])
      .join(' ')
      .replace(/\s+/g, ' '),
    svgs: allProps.flatMap(({ svgString }) => svgString ?? []) as string[],
  };
}
