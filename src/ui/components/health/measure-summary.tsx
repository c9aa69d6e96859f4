import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { HEALTH_KIND_LABELS } from '@/models/health/format-health';
import type { HealthKind } from '@/models/health/health-entry';
import { AppText, Decoration, IconMark } from '@/ui/components/base';

export const NO_VALUE_TEXT = 'No entry';

/** `valueText` is empty for a day without an entry. */
type MeasureSummaryProps = { kind: HealthKind; valueText: string };

/** The mark, name and day value of a kind, as the leading content of a row. */
export function MeasureSummary({ kind, valueText }: MeasureSummaryProps): ReactElement {
  return (
    <>
      <Decoration>
        <IconMark icon={kind} tone={valueText ? 'accent' : 'neutral'} />
      </Decoration>
      <View style={styles.texts}>
        <AppText variant="label" color={valueText ? 'textMuted' : 'text'}>
          {HEALTH_KIND_LABELS[kind]}
        </AppText>
        {valueText ? (
          <AppText weight="semibold">{valueText}</AppText>
        ) : (
          <AppText color="textMuted">{NO_VALUE_TEXT}</AppText>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({ texts: { flex: 1 } });
