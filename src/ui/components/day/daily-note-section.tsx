import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatPattern, type PatternText } from '@/models/health/format-pattern';
import {
  INSUFFICIENT_DATA_TEXT,
  LEADING_PATTERN_COUNT,
  NO_PATTERNS_TEXT,
  REQUIRED_QUALIFYING_DAY_COUNT,
  type NoteContent,
} from '@/models/health/note-content';
import { PATTERN_WINDOW_DAY_COUNT, type Pattern } from '@/models/health/patterns';
import type { UnitSystem } from '@/models/settings/settings';
import { AppText, Button, Card, Section } from '@/ui/components/base';
import { Icon, type IconName } from '@/ui/icons';
import { spacing } from '@/ui/tokens';

type PatternListProps = { patterns: readonly Pattern[]; units: UnitSystem };
type DailyNoteSectionProps = { note: NoteContent; units: UnitSystem };

const SOURCE_TEXT = `From your entries in the ${PATTERN_WINDOW_DAY_COUNT} days up to this one.`;

function NoteLine({ icon, headline, detail }: PatternText & { icon: IconName }): ReactElement {
  return (
    <View accessible style={styles.line}>
      <Icon name={icon} color="accent" />
      <View style={styles.texts}>
        <AppText weight="medium">{headline}</AppText>
        <AppText variant="caption" color="textMuted">
          {detail}
        </AppText>
      </View>
    </View>
  );
}

function PatternList({ patterns, units }: PatternListProps): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  if (patterns.length === 0) {
    return <NoteLine icon="insight" headline={NO_PATTERNS_TEXT} detail={SOURCE_TEXT} />;
  }
  const remainingCount = patterns.length - LEADING_PATTERN_COUNT;
  const visiblePatterns = isExpanded ? patterns : patterns.slice(0, LEADING_PATTERN_COUNT);
  return (
    <>
      {visiblePatterns.map((pattern, index) => (
        <NoteLine
          key={index}
          icon={pattern.correlation > 0 ? 'peak' : 'trough'}
          {...formatPattern(pattern, units)}
        />
      ))}
      {remainingCount > 0 && (
        <Button
          size="small"
          variant="quiet"
          icon={isExpanded ? 'collapse' : 'expand'}
          label={isExpanded ? 'Show fewer' : `Show ${remainingCount} more`}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
      <AppText variant="caption" color="textMuted">
        {SOURCE_TEXT} Measures can move together by chance.
      </AppText>
    </>
  );
}

export function DailyNoteSection({ note, units }: DailyNoteSectionProps): ReactElement {
  return (
    <Section title="Daily note">
      <Card variant="sand">
        {note.status === 'ready' ? (
          <PatternList patterns={note.patterns} units={units} />
        ) : (
          <NoteLine
            icon="insight"
            headline={INSUFFICIENT_DATA_TEXT}
            detail={`The note starts after ${REQUIRED_QUALIFYING_DAY_COUNT} days with both a dose and a health entry. ${note.qualifyingDayCount || 'None'} so far.`}
          />
        )}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: spacing.md },
  texts: { flex: 1, gap: spacing.xxs },
});
