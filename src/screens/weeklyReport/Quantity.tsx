import type { ReactElement } from 'react';
import { Text } from 'react-native';
import { AppText } from '../../components/text/AppText';
import { useAppTheme } from '../../theme/appTheme';

/** Sets the digits of a formatted quantity as figures, and its units small and muted. */
export function Quantity({ children }: { children: string }): ReactElement {
  const { colors, typeScale } = useAppTheme();
  const figureStyle = [typeScale.numericMedium, { color: colors.onSurface }];
  return (
    <AppText
      variant="bodySmall"
      color="onSurfaceVariant"
      style={{ flexShrink: 0, lineHeight: typeScale.numericMedium.lineHeight }}
    >
      {children.split(/(\d+)/).map((part, partIndex) => (
        <Text key={partIndex} style={/\d/.test(part) && figureStyle}>
          {part}
        </Text>
      ))}
    </AppText>
  );
}
