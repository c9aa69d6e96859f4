import { useState, type ReactElement } from 'react';

import type { Compound } from '@/models/protocol/compound';
import { Button, CompoundMark, ListGroup, ListRow } from '@/ui/components/base';
import { Sheet } from '@/ui/components/overlay';

type ExtraDoseButtonProps = {
  compounds: readonly Compound[];
  onSelect: (compoundId: string) => void;
};

/** Opens a list of `compounds` to log one off its schedule. */
export function ExtraDoseButton({ compounds, onSelect }: ExtraDoseButtonProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        variant="secondary"
        icon="add"
        label="Record another dose"
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} title="Which compound?" onClose={() => setIsOpen(false)}>
        <ListGroup>
          {compounds.map(({ id, name, color, route }) => (
            <ListRow
              key={id}
              leading={<CompoundMark color={color} route={route} size="small" />}
              title={name}
              onPress={() => {
                setIsOpen(false);
                onSelect(id);
              }}
            />
          ))}
        </ListGroup>
      </Sheet>
    </>
  );
}
