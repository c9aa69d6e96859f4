import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  formatCautions,
  formatHalfLifeRange,
  LIBRARY_NOTICE,
  SOURCE_KIND_LABELS,
} from '@/models/library/format-library';
import type { LibraryEntry } from '@/models/library/library-entry';
import { formatDuration, formatExactHours } from '@/models/time/format-duration';
import { AppText, Badge, Banner, Card, Decoration, Divider, Section } from '@/ui/components/base';
import { spacing } from '@/ui/tokens';

import { LibraryMark } from './library-mark';

type EntryProps = { entry: LibraryEntry };

function Fact({ label, text }: { label: string; text: string }): ReactElement {
  return (
    <View accessible style={styles.fact}>
      <AppText variant="label" color="textMuted">
        {label}
      </AppText>
      <AppText>{text}</AppText>
    </View>
  );
}

function HalfLifeCard({ entry }: EntryProps): ReactElement {
  const cautions = formatCautions(entry);
  const range = formatHalfLifeRange(entry);
  return (
    <Card aria-label="Half-life">
      <View accessible style={styles.fact}>
        <AppText variant="label" color="textMuted">
          Half-life
        </AppText>
        <View style={styles.figure}>
          <AppText variant="title" color="accent">
            {formatDuration(entry.halfLifeHours)}
          </AppText>
          <AppText color="textMuted">{formatExactHours(entry.halfLifeHours)}</AppText>
        </View>
      </View>
      {cautions ? <Banner tone="warning" {...cautions} /> : <Divider />}
      {range !== null && (
        <Fact
          label="Range"
          text={
            entry.isMidpoint
              ? `${range}. The source gives only this range, so the curve uses its middle.`
              : range
          }
        />
      )}
      <Fact label="Measured on" text={entry.measuredOn} />
      <Fact label="Kind of source" text={SOURCE_KIND_LABELS[entry.sourceKind]} />
    </Card>
  );
}

export function LibraryEntryHeader({ entry }: EntryProps): ReactElement {
  return (
    <View style={styles.header}>
      <Decoration>
        <LibraryMark entry={entry} size="large" />
      </Decoration>
      <View style={styles.titles}>
        <AppText role="heading" aria-level={2} variant="heading">
          {entry.name}
        </AppText>
        {entry.aliases.length > 0 && (
          <AppText variant="label" weight="regular" color="textMuted">
            Also called {entry.aliases.join(', ')}
          </AppText>
        )}
        <Badge label={entry.category} />
      </View>
    </View>
  );
}

export function LibraryEntryDetails({ entry }: EntryProps): ReactElement {
  return (
    <>
      <HalfLifeCard entry={entry} />
      <Section title="Mechanism" description="General pharmacology, not always from the citations.">
        <Card>
          <AppText>{entry.mechanism}</AppText>
        </Card>
      </Section>
      <Section title="Citations">
        <Card aria-label="Citations">
          {entry.citations.map((citation, index) => (
            <Fragment key={citation}>
              {index > 0 && <Divider />}
              <AppText selectable variant="label" weight="regular">
                {citation}
              </AppText>
            </Fragment>
          ))}
        </Card>
      </Section>
      <Banner tone="neutral" message={LIBRARY_NOTICE} />
    </>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  titles: { flex: 1, gap: spacing.xs },
  fact: { gap: spacing.xxs },
  figure: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.sm },
});
