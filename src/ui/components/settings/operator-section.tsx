import type { ReactElement } from 'react';

import type { Operator } from '@/services/operator';
import { AppText, Card, Section } from '@/ui/components/base';

export function OperatorSection({ name, contact }: Operator): ReactElement | null {
  if (name === null && contact === null) return null;
  return (
    <Section title="Who runs Ebbline">
      <Card>
        {name !== null && <AppText variant="subheading">{name}</AppText>}
        {contact !== null && (
          <>
            <AppText color="textMuted">For help, or with a question about your data:</AppText>
            <AppText selectable>{contact}</AppText>
          </>
        )}
      </Card>
    </Section>
  );
}
