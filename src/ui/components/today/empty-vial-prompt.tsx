import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { VialSummary } from '@/models/today/today-view';
import { getVialNoun } from '@/models/vials/vial';
import { AppText, Button, Card } from '@/ui/components/base';
import { Icon } from '@/ui/icons';
import { spacing } from '@/ui/tokens';

type EmptyVialPromptProps = {
  summary: VialSummary;
  onAddVial: () => void;
  onChooseSpare: () => void;
};

export function EmptyVialPrompt({
  summary,
  onAddVial,
  onChooseSpare,
}: EmptyVialPromptProps): ReactElement {
  const { compound, spareCount } = summary;
  const noun = getVialNoun(compound.route);
  return (
    <Card variant="sand" style={styles.card}>
      <View style={styles.row}>
        <Icon name="vial" color="warning" />
        <AppText weight="medium" style={styles.message}>
          Your {compound.name} {noun} is empty.
        </AppText>
      </View>
      <View style={styles.row}>
        <Button size="small" label={`Add new ${noun}`} onPress={onAddVial} />
        {spareCount > 0 && (
          <Button size="small" variant="quiet" label="Use a spare" onPress={onChooseSpare} />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  message: { flex: 1 },
});
