import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { formatAmount } from '@/models/amounts/amount';
import { formatUnit, type DoseUnit } from '@/models/amounts/dose-unit';
import { formatLevel, roundLevel } from '@/models/levels/format-level';
import type { Compound } from '@/models/protocol/compound';
import { AppText, type AppTextProps } from '@/ui/components/base';
import { useTheme } from '@/ui/theme';
import { typography } from '@/ui/tokens';

type LevelTextProps = AppTextProps & { level: number; unit: DoseUnit };

/** A rounded level, followed by its unit in smaller type. */
export function LevelText({ level, unit, ...textProps }: LevelTextProps): ReactElement {
  const amount = roundLevel(level);
  return (
    <AppText {...textProps}>
      {formatAmount(amount)}
      <Text style={styles.unit}>{` ${formatUnit(unit, amount)}`}</Text>
    </AppText>
  );
}

type LevelFigureProps = {
  compound: Compound;
  level: number;
  caption: string;
  align?: 'left' | 'right';
};

/** A level in large type and the compound's colour, above a caption. */
export function LevelFigure({ compound, level, caption, align }: LevelFigureProps): ReactElement {
  const color = useTheme().compoundColors[compound.color].strong;
  const unit = compound.doseUnit;
  return (
    <View accessible role="group" aria-label={`${caption}: ${formatLevel(level, unit)}`}>
      <LevelText level={level} unit={unit} variant="title" align={align} style={{ color }} />
      <AppText variant="caption" color="textMuted" align={align}>
        {caption}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  unit: { fontSize: typography.caption.fontSize, letterSpacing: 0 },
});
