import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { formatDayValue, HEALTH_KIND_LABELS } from '@/models/health/format-health';
import { HEALTH_KINDS, type HealthEntry, type HealthKind } from '@/models/health/health-entry';
import { findCurrentEntry } from '@/models/health/health-measures';
import { getSparklineRange, listTrendPoints } from '@/models/health/trend';
import type { UnitSystem } from '@/models/settings/settings';
import { joinDetails, truncateText } from '@/models/text';
import type { LocalDate } from '@/models/time/local-date';
import {
  Chip,
  ChipRow,
  IconButton,
  interactionStyles,
  ListGroup,
  markSizes,
  Section,
} from '@/ui/components/base';
import { useRowStyles } from '@/ui/components/base/row-content';
import { spacing } from '@/ui/tokens';
import { useIsLargeText } from '@/ui/use-is-large-text';
import { useWindowSize } from '@/ui/window-size';

import { MeasureSummary, NO_VALUE_TEXT } from './measure-summary';
import { Sparkline } from './sparkline';

type HealthSectionProps = {
  date: LocalDate;
  /** The entries of the sparkline range that ends on `date`. */
  recentEntries: readonly HealthEntry[];
  units: UnitSystem;
  /** `entry` is `null` for a new entry. */
  onOpenEntry: (kind: HealthKind, entry: HealthEntry | null) => void;
  onOpenTrend: (kind: HealthKind) => void;
};

/** Below this window width, divided by the font scale, the value needs the sparkline's space. */
const MIN_WIDTH_FOR_SPARKLINE = 350;
const MAX_CHIP_TEXT_LENGTH = 60;

function KindRow({
  kind,
  date,
  recentEntries,
  units,
  onOpenEntry,
  onOpenTrend,
}: HealthSectionProps & { kind: HealthKind }): ReactElement {
  const rowStyles = useRowStyles();
  const { width, fontScale } = useWindowSize();
  const isLargeText = useIsLargeText();
  const label = HEALTH_KIND_LABELS[kind];
  const entries = recentEntries.filter((entry) => entry.kind === kind && entry.date === date);
  const valueText = formatDayValue(kind, entries, units);
  const currentEntry = findCurrentEntry(entries, kind);
  const listedEntries = entries.filter((entry) => entry !== currentEntry);

  function renderEntryChip(entry: HealthEntry): ReactElement {
    const text = joinDetails(
      entry.text && truncateText(entry.text, MAX_CHIP_TEXT_LENGTH),
      formatDayValue(kind, [entry], units),
    );
    const isSameAsSummary = entries.length === 1 && !entry.text;
    return (
      <Chip
        key={entry.id}
        icon="edit"
        label={isSameAsSummary ? 'Edit' : text}
        aria-label={`Edit ${label.toLowerCase()}, ${text}`}
        onPress={() => onOpenEntry(kind, entry)}
      />
    );
  }

  return (
    <View>
      <View style={styles.header}>
        <Pressable
          role="button"
          aria-label={`${label}, ${valueText || NO_VALUE_TEXT}, show trend`}
          onPress={() => onOpenTrend(kind)}
          style={({ pressed }) => [
            rowStyles.row,
            styles.summary,
            pressed && interactionStyles.pressed,
          ]}
        >
          <MeasureSummary kind={kind} valueText={valueText} />
          {width / fontScale >= MIN_WIDTH_FOR_SPARKLINE && (
            <Sparkline
              measure={kind}
              points={listTrendPoints(recentEntries, kind)}
              range={getSparklineRange(date)}
            />
          )}
        </Pressable>
        <IconButton
          variant={currentEntry ? 'quiet' : 'secondary'}
          icon={currentEntry ? 'edit' : 'add'}
          label={`${currentEntry ? 'Edit' : 'Add'} ${label.toLowerCase()}`}
          onPress={() => onOpenEntry(kind, currentEntry)}
        />
      </View>
      {listedEntries.length > 0 && (
        <View style={[styles.entries, isLargeText && styles.entriesWithoutMark]}>
          <ChipRow label={`${label} entries`}>{listedEntries.map(renderEntryChip)}</ChipRow>
        </View>
      )}
    </View>
  );
}

export function HealthSection(props: HealthSectionProps): ReactElement {
  return (
    <Section title="Health" description="Tap a measure to see its trend.">
      <ListGroup>
        {HEALTH_KINDS.map((kind) => (
          <KindRow key={kind} kind={kind} {...props} />
        ))}
      </ListGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.md },
  summary: { flex: 1, paddingRight: spacing.md },
  entries: {
    paddingLeft: spacing.lg + markSizes.medium + spacing.md,
    paddingRight: spacing.md,
    paddingBottom: spacing.md,
  },
  entriesWithoutMark: { paddingLeft: spacing.lg },
});
