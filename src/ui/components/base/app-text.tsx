import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps, type TextStyle } from 'react-native';

import { createStyles } from '@/ui/theme';
import {
  fontFamilies,
  tabularFigures,
  typography,
  type ColorName,
  type FontWeight,
  type TextVariant,
} from '@/ui/tokens';

export type AppTextProps = TextProps & {
  variant?: TextVariant;
  color?: ColorName;
  weight?: FontWeight;
  align?: 'left' | 'center' | 'right';
  /** Uses fixed-width digits, for amounts and times. */
  tabular?: boolean;
};

export function AppText({
  variant = 'body',
  color = 'text',
  weight,
  align,
  tabular = false,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const colorStyles = useColorStyles();
  return (
    <Text
      {...textProps}
      style={[
        styles[variant],
        colorStyles[color],
        weight && styles[weight],
        align && styles[align],
        tabular && styles.tabular,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  ...typography,
  regular: { fontFamily: fontFamilies.regular },
  medium: { fontFamily: fontFamilies.medium },
  semibold: { fontFamily: fontFamilies.semibold },
  left: { textAlign: 'left' },
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
  tabular: tabularFigures,
});

const useColorStyles = createStyles<Record<string, TextStyle>>(({ colors }) =>
  Object.fromEntries(Object.entries(colors).map(([name, color]) => [name, { color }])),
);
