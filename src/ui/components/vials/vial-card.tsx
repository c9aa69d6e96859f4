import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatQuantity } from '@/models/amounts/dose-unit';
import type { Compound } from '@/models/protocol/compound';
import { capitalizeText, joinDetails } from '@/models/text';
import { formatDay } from '@/models/time/format-date';
import type { LocalDate } from '@/models/time/local-date';
import { formatConcentration } from '@/models/vials/dose-volume';
import { formatForecast } from '@/models/vials/format-vial';
import { getVialNoun, type Vial } from '@/models/vials/vial';
import type { VialForecast } from '@/models/vials/vial-forecast';
import { AppText, Badge, Card, IconButton, ProgressBar } from '@/ui/components/base';
import { useTheme } from '@/ui/theme';
import { spacing } from '@/ui/tokens';

type VialCardProps = {
  compound: Compound;
  vial: Vial;
  forecast: VialForecast | null;
  today: LocalDate;
  onOpenOptions: () => void;
};

export function VialCard({
  compound,
  vial,
  forecast,
  today,
  onOpenOptions,
}: VialCardProps): ReactElement {
  const { doseUnit, route, color } = compound;
  const { strong } = useTheme().compoundColors[color];
  const name = `${getVialNoun(route)} in use`;
  const isEmpty = vial.status === 'empty';
  return (
    <Card aria-label={capitalizeText(name)}>
      <View style={styles.header}>
        <View style={styles.amounts}>
          <AppText variant="heading" tabular>
            {formatQuantity(vial.remainingAmount, doseUnit)}
          </AppText>
          <AppText variant="label" color="textMuted" tabular>
            left of {formatQuantity(vial.totalAmount, doseUnit)}
          </AppText>
        </View>
        {isEmpty && <Badge label="Empty" tone="warning" />}
        <IconButton
          icon="more"
          color="textMuted"
          label={`Options for the ${name}`}
          style={styles.options}
          onPress={onOpenOptions}
        />
      </View>
      <ProgressBar value={vial.remainingAmount / vial.totalAmount} tint={strong} />
      <View style={styles.details}>
        {forecast && !isEmpty && (
          <AppText variant="label" weight="medium">
            {formatForecast(forecast, today)}
          </AppText>
        )}
        <AppText variant="caption" color="textMuted">
          {joinDetails(
            vial.label,
            vial.concentrationPerMl !== null &&
              formatConcentration(vial.concentrationPerMl, doseUnit),
            `Opened ${formatDay(vial.openedAt, today)}`,
          )}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  amounts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
  options: { margin: -spacing.sm },
  details: { gap: spacing.xxs },
});
