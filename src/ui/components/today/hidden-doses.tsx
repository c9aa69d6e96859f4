import { useState, type ReactElement } from 'react';

import type { AgendaDose } from '@/models/doses/agenda';
import { IconMark, ListGroup, ListRow } from '@/ui/components/base';

type HiddenDosesProps = {
  doses: readonly AgendaDose[];
  renderDose: (dose: AgendaDose) => ReactElement;
};

/** One row for the due doses of hidden routines and compounds. Pressing it lists them. */
export function HiddenDoses({ doses, renderDose }: HiddenDosesProps): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const openCount = doses.filter((dose) => dose.status === 'open').length;
  return (
    <ListGroup>
      <ListRow
        leading={<IconMark icon="hide" tone="neutral" />}
        title={`${doses.length} hidden`}
        subtitle={openCount > 0 ? `${openCount} still open` : 'None open'}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && doses.map(renderDose)}
    </ListGroup>
  );
}
