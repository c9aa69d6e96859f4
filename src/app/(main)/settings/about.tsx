import Constants from 'expo-constants';
import type { ReactElement } from 'react';

import { navigateBack } from '@/hooks/navigation';
import { DISCLAIMER } from '@/models/settings/disclaimer';
import { readOperator } from '@/services/operator';
import { AppText, Card, Screen } from '@/ui/components/base';
import { OperatorSection } from '@/ui/components/settings/operator-section';
import { TextSection, type TextSectionProps } from '@/ui/components/settings/text-section';

const SECTIONS: readonly TextSectionProps[] = [
  { title: 'Not medical advice', paragraphs: [DISCLAIMER] },
  {
    title: 'Levels are estimates',
    paragraphs: [
      'Each logged dose counts in full from the time you took it, then halves with every half-life. A level is the sum of what is left. It is not a measurement of your blood.',
    ],
  },
  {
    title: 'The library',
    paragraphs: [
      'The library’s entries are model-labelled, and no clinician has reviewed them. An AI model took the half-lives and citations from medicine labels, abstracts and reviews, some as quoted by others, and wrote the mechanisms from general pharmacology.',
      'Check a figure against its citation before you rely on it.',
    ],
  },
  {
    title: 'Credits',
    paragraphs: [
      'The typeface is Onest, © 2021 The Onest Project Authors, under the SIL Open Font License 1.1.',
      'The icons are Ionicons, by Ionic, under the MIT License.',
      'Ebbline is built with React Native, Expo and other open-source software.',
    ],
  },
];

export default function AboutRoute(): ReactElement {
  return (
    <Screen title="About" onBack={() => navigateBack('/settings')}>
      <Card variant="sand">
        <AppText variant="title">Ebbline</AppText>
        <AppText>
          A personal record of your peptides, hormones and supplements. The name comes from its
          charts, where each dose ebbs away.
        </AppText>
        <AppText variant="label" color="textMuted">
          Version {Constants.expoConfig?.version}
        </AppText>
      </Card>
      {SECTIONS.map((section) => (
        <TextSection key={section.title} {...section} />
      ))}
      <OperatorSection {...readOperator()} />
    </Screen>
  );
}
