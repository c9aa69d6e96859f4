import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatDayValue, formatHealthValue, RATING_LABELS } from '@/models/health/format-health';
import type { HealthEntry } from '@/models/health/health-entry';
import { buildDailySeries } from '@/models/health/health-measures';
import { getGlassVolume } from '@/models/health/health-units';
import type { UnitSystem } from '@/models/settings/settings';
import { joinDetails } from '@/models/text';
import { Chip, ChipRow } from '@/ui/components/base';
import { spacing } from '@/ui/tokens';

import { RatingOptions } from './rating-options';

type QuickAddKind = 'water' | 'mood';

type HealthQuickAddProps = {
  /** Today's entries. */
  entries: readonly HealthEntry[];
  units: UnitSystem;
  onAdd: (kind: QuickAddKind, metricValue: number) => void;
  onOpenDay: () => void;
};

/** One line of chips. It scrolls instead of wrapping, so that its values never move the dose rows. */
export function HealthQuickAdd({
  entries,
  units,
  onAdd,
  onOpenDay,
}: HealthQuickAddProps): ReactElement {
  const [isMoodExpanded, setIsMoodExpanded] = useState(false);
  const [mood] = buildDailySeries(entries, 'mood').values();
  const moodText = mood === undefined ? undefined : RATING_LABELS.mood[mood - 1];
  const waterText = formatDayValue('water', entries, units);
  const glassVolume = getGlassVolume(units);
  const glassText = formatHealthValue('water', glassVolume, units);

  function selectMood(rating: number): void {
    setIsMoodExpanded(false);
    onAdd('mood', rating);
  }

  return (
    <View style={styles.container}>
      <ChipRow scroll label="Health quick-add">
        <Chip
          icon="add"
          label={joinDetails('Water', waterText)}
          aria-label={joinDetails(`Add ${glassText} of water`, waterText && `${waterText} today`)}
          onPress={() => onAdd('water', glassVolume)}
        />
        <Chip
          icon="mood"
          label={moodText ?? 'Mood'}
          aria-label={moodText ? `Change mood, ${moodText}` : 'Rate mood'}
          selected={isMoodExpanded}
          onPress={() => setIsMoodExpanded(!isMoodExpanded)}
        />
        <Chip label="More" aria-label="More health entries" onPress={onOpenDay} />
      </ChipRow>
      {isMoodExpanded && (
        <RatingOptions
          label="Mood"
          stepLabels={RATING_LABELS.mood}
          value={mood}
          onChange={selectMood}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ container: { gap: spacing.md } });
