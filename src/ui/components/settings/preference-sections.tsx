import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { DISCLAIMER } from '@/models/settings/disclaimer';
import type { Settings, UnitSystem } from '@/models/settings/settings';
import { AppText, Card, Section, SegmentedControl } from '@/ui/components/base';
import { spacing } from '@/ui/tokens';

type PreferenceProps<Value> = { value: Value; onChange: (value: Value) => void };

const UNIT_OPTIONS = [
  { value: 'metric', label: 'Metric' },
  { value: 'imperial', label: 'Imperial' },
] as const;

const UNIT_DESCRIPTIONS: Record<UnitSystem, string> = {
  metric: 'Weight in kg and water in mL.',
  imperial: 'Weight in lb and water in US fl oz.',
};

const THEME_OPTIONS = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

export function UnitsSection({ value, onChange }: PreferenceProps<UnitSystem>): ReactElement {
  return (
    <Section title="Units">
      <Card style={styles.card}>
        <SegmentedControl label="Units" options={UNIT_OPTIONS} value={value} onChange={onChange} />
        <AppText variant="caption" color="textMuted">
          {UNIT_DESCRIPTIONS[value]} Doses keep the unit you give them.
        </AppText>
      </Card>
    </Section>
  );
}

export function ThemeSection({
  value,
  onChange,
}: PreferenceProps<Settings['theme']>): ReactElement {
  return (
    <Section title="Theme">
      <Card>
        <SegmentedControl label="Theme" options={THEME_OPTIONS} value={value} onChange={onChange} />
      </Card>
    </Section>
  );
}

export function DisclaimerCard(): ReactElement {
  return (
    <Card style={styles.card}>
      <AppText weight="semibold">Not medical advice</AppText>
      <AppText variant="label" weight="regular" color="textMuted">
        {DISCLAIMER}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.sm } });
