import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import { useTheme } from '@/ui/theme';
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
  const { colors } = useTheme();
  return (
    <Text
      {...textProps}
      style={[
        typography[variant],
        { color: colors[color], textAlign: align },
        weight && { fontFamily: fontFamilies[weight] },
        tabular && tabularFigures,
        style,
      ]}
    />
  );
}
