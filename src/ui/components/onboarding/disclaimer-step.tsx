import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { DISCLAIMER } from '@/models/settings/disclaimer';
import { AppText, Card } from '@/ui/components/base';
import { spacing } from '@/ui/tokens';

import { StepLayout } from './step-layout';

export function DisclaimerStep({ onAccept }: { onAccept: () => void }): ReactElement {
  return (
    <StepLayout
      illustration="welcome"
      title="Welcome to Ebbline"
      message="Your doses, vials and cycles in one place. No account needed."
      action={{ label: 'I understand and accept', onPress: onAccept }}
    >
      <Card style={styles.card}>
        <AppText role="heading" aria-level={2} variant="subheading">
          Before you start
        </AppText>
        <AppText color="textMuted">{DISCLAIMER}</AppText>
      </Card>
    </StepLayout>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.sm } });
