import type { ReactElement } from 'react';

import { AppText, Card, Section } from '@/ui/components/base';

export type TextSectionProps = { title: string; paragraphs: readonly string[] };

export function TextSection({ title, paragraphs }: TextSectionProps): ReactElement {
  return (
    <Section title={title}>
      <Card>
        {paragraphs.map((paragraph) => (
          <AppText key={paragraph} color="textMuted">
            {paragraph}
          </AppText>
        ))}
      </Card>
    </Section>
  );
}
