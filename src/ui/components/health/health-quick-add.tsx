import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatDayValue, formatHealthValue, RATING_LABELS } from '@/models/health/format-health';
import type { HealthEntry } from '@/models/health/health-entry';
import { buildDailySeries } from '@/models/health/health-measures';
import { getGlassVolume } from '@/models/health/health-units';
import type { UnitSystem } from '@/models/settings/settings';
import { Button, ListGroup, Section } from '@/ui/components/base';
import { useRowStyles } from '@/ui/components/base/row-content';
import { spacing } from '@/ui/tokens';

import { MeasureSummary } from './measure-summary';
import { RatingOptions } from './rating-options';

type QuickAddKind = 'water' | 'mood';

type HealthQuickAddProps = {
  /** Today's entries, or `null` while they load. */
  entries: readonly HealthEntry[] | null;
  units: UnitSystem;
  onAdd: (kind: QuickAddKind, metricValue: number) => void;
  onOpenDay: () => void;
};

export function HealthQuickAdd({
  entries,
  units,
  onAdd,
  onOpenDay,
}: HealthQuickAddProps): ReactElement {
  const rowStyles = useRowStyles();
  const [isMoodExpanded, setIsMoodExpanded] = useState(false);
  const [mood] = buildDailySeries(entries ?? [], 'mood').values();
  const glassVolume = getGlassVolume(units);
  const glassText = formatHealthValue('water', glassVolume, units);
  const collapsedMoodLabel = mood === undefined ? 'Rate' : 'Change';
  const moodLabel = isMoodExpanded ? 'Cancel' : collapsedMoodLabel;

  function getValueText(kind: QuickAddKind): string {
    return entries ? formatDayValue(kind, entries, units) : '…';
  }

  function selectMood(rating: number): void {
    setIsMoodExpanded(false);
    onAdd('mood', rating);
  }

  return (
    <Section
      title="Health"
      action={{ label: 'More', 'aria-label': 'More health entries', onPress: onOpenDay }}
    >
      <ListGroup>
        <View style={rowStyles.row}>
          <MeasureSummary kind="water" valueText={getValueText('water')} />
          <Button
            size="small"
            variant="secondary"
            icon="add"
            label={glassText}
            aria-label={`Add ${glassText} of water`}
            onPress={() => onAdd('water', glassVolume)}
            style={styles.button}
          />
        </View>
        <View>
          <View style={rowStyles.row}>
            <MeasureSummary kind="mood" valueText={getValueText('mood')} />
            <Button
              size="small"
              variant="secondary"
              label={moodLabel}
              aria-label={`${moodLabel} mood`}
              onPress={() => setIsMoodExpanded(!isMoodExpanded)}
              style={styles.button}
            />
          </View>
          {isMoodExpanded && (
            <View style={styles.options}>
              <RatingOptions
                label="Mood"
                stepLabels={RATING_LABELS.mood}
                value={mood}
                onChange={selectMood}
              />
            </View>
          )}
        </View>
      </ListGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  button: { minWidth: 108, maxWidth: '45%' },
  options: { paddingHorizontal: spacing.md, paddingBottom: spacing.md },
});
