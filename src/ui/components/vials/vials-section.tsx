import type { ReactElement } from 'react';

import type { CompoundVials } from '@/models/compounds/compound-view';
import type { Compound } from '@/models/protocol/compound';
import { capitalizeText } from '@/models/text';
import type { LocalDate } from '@/models/time/local-date';
import { formatVialContents } from '@/models/vials/format-vial';
import { getVialNoun, type Vial } from '@/models/vials/vial';
import {
  AppText,
  Button,
  Card,
  IconButton,
  ListGroup,
  ListRow,
  Section,
} from '@/ui/components/base';

import { VialCard } from './vial-card';

type VialsSectionProps = {
  compound: Compound;
  vials: CompoundVials;
  today: LocalDate;
  onAdd: () => void;
  onSwitchTo: (vial: Vial) => void;
  onOpenOptions: (vial: Vial) => void;
};

export function VialsSection({
  compound,
  vials: { vialInUse, forecast, spareVials },
  today,
  onAdd,
  onSwitchTo,
  onOpenOptions,
}: VialsSectionProps): ReactElement {
  const noun = getVialNoun(compound.route);
  return (
    <Section
      title={capitalizeText(noun)}
      action={{ label: 'Add', icon: 'add', 'aria-label': `Add new ${noun}`, onPress: onAdd }}
    >
      {vialInUse ? (
        <VialCard
          compound={compound}
          vial={vialInUse}
          forecast={forecast}
          today={today}
          onOpenOptions={() => onOpenOptions(vialInUse)}
        />
      ) : (
        <Card>
          <AppText color="textMuted">No {noun} is in use, so nothing is counted down.</AppText>
        </Card>
      )}
      {spareVials.length > 0 && (
        <ListGroup>
          {spareVials.map((vial, index) => {
            const name = vial.label === null ? `Spare ${index + 1}` : `Spare: ${vial.label}`;
            return (
              <ListRow
                key={vial.id}
                title={name}
                subtitle={formatVialContents(vial, compound.doseUnit)}
                actions={
                  <>
                    <Button
                      size="small"
                      variant="quiet"
                      label="Use"
                      aria-label={`Use ${name}`}
                      onPress={() => onSwitchTo(vial)}
                    />
                    <IconButton
                      icon="more"
                      color="textMuted"
                      label={`Options for ${name}`}
                      onPress={() => onOpenOptions(vial)}
                    />
                  </>
                }
              />
            );
          })}
        </ListGroup>
      )}
    </Section>
  );
}
