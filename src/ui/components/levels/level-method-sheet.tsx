import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Card } from '@/ui/components/base';
import { Sheet } from '@/ui/components/overlay';
import { spacing } from '@/ui/tokens';

const TOPICS = [
  {
    title: 'It is not a blood level',
    text: 'It is arithmetic on what you logged, in the unit you logged it in. It can’t be compared with a lab result, and it doesn’t say what to take.',
  },
  {
    title: 'It assumes instant absorption',
    text: 'The whole dose counts from the moment you take it. A real dose takes time to absorb, and some of it may never be absorbed, so real peaks are later and lower.',
  },
  {
    title: 'It uses one half-life',
    text: 'That is the one saved on the compound. Real half-lives vary with the person, the route and the form.',
  },
  {
    title: 'Peak, trough and typical',
    text: 'These are the highest, lowest and average estimate in the range shown, up to now. Time before your first dose is left out, and so are scheduled doses.',
  },
];

type LevelMethodSheetProps = { isOpen: boolean; onClose: () => void };

export function LevelMethodSheet(props: LevelMethodSheetProps): ReactElement {
  return (
    <Sheet title="How this is estimated" {...props}>
      <Card variant="accent">
        <AppText>
          Each dose you log halves once every half-life. The level is what is left of all of them,
          added up.
        </AppText>
        <View
          accessible
          role="img"
          aria-label="What is left equals the dose times one half to the power of the time since the dose divided by the half-life"
          style={styles.formula}
        >
          <AppText variant="subheading" color="accent" style={styles.base}>
            left = dose × 0.5
          </AppText>
          <AppText variant="caption" weight="medium" color="accent">
            time ÷ half-life
          </AppText>
        </View>
      </Card>
      {TOPICS.map(({ title, text }) => (
        <View key={title} style={styles.topic}>
          <AppText role="heading" aria-level={3} weight="semibold">
            {title}
          </AppText>
          <AppText variant="label" weight="regular" color="textMuted">
            {text}
          </AppText>
        </View>
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  formula: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: spacing.xxs },
  base: { paddingTop: spacing.sm },
  topic: { gap: spacing.xxs },
});
