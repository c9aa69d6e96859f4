import type { ReactElement } from 'react';

import type { Compound } from '@/models/protocol/compound';
import { capitalizeText } from '@/models/text';
import type { LocalDate } from '@/models/time/local-date';
import { formatVialContents, formatVialName } from '@/models/vials/format-vial';
import { getVialNoun, type Vial } from '@/models/vials/vial';
import { RadioRow } from '@/ui/components/base';

import { ExpandableRow } from './expandable-row';

type DoseVialRowProps = {
  compound: Compound;
  /** The vials that were opened by the dose's date. */
  vials: Vial[];
  selectedVial: Vial | undefined;
  today: LocalDate;
  onChange: (vialId: string | null) => void;
};

export function DoseVialRow({
  compound,
  vials,
  selectedVial,
  today,
  onChange,
}: DoseVialRowProps): ReactElement {
  const { doseUnit, route } = compound;
  const noun = getVialNoun(route);

  function describeVial(vial: Vial | undefined): { title: string; subtitle: string } {
    if (!vial) {
      const subtitle =
        vials.length > 0 ? 'Nothing is counted down' : 'None was opened by this date';
      return { title: `No ${noun}`, subtitle };
    }
    return {
      title: formatVialName(vial, route, today),
      subtitle: formatVialContents(vial, doseUnit),
    };
  }

  return (
    <ExpandableRow
      icon="vial"
      label={capitalizeText(noun)}
      {...describeVial(selectedVial)}
      renderOptions={(collapseRow) =>
        [...vials, undefined].map((vial) => (
          <RadioRow
            key={vial?.id ?? 'none'}
            {...describeVial(vial)}
            selected={vial === selectedVial}
            onSelect={() => {
              onChange(vial?.id ?? null);
              collapseRow();
            }}
          />
        ))
      }
    />
  );
}
