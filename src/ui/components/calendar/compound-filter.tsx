import { memo, type ReactElement } from 'react';

import type { Compound } from '@/models/protocol/compound';
import { Chip, ChipRow, toggleValue } from '@/ui/components/base';

type CompoundFilterProps = {
  compounds: readonly Compound[];
  /** Empty selects all compounds. */
  selectedIds: readonly string[];
  onChange: (selectedIds: string[]) => void;
};

export const CompoundFilter = memo(function CompoundFilter({
  compounds,
  selectedIds,
  onChange,
}: CompoundFilterProps): ReactElement {
  return (
    <ChipRow scroll label="Compounds shown">
      <Chip
        role="checkbox"
        label="All"
        selected={selectedIds.length === 0}
        onPress={() => onChange([])}
      />
      {compounds.map(({ id, name, color }) => (
        <Chip
          key={id}
          role="checkbox"
          label={name}
          compoundColor={color}
          selected={selectedIds.includes(id)}
          onPress={() => onChange(toggleValue(selectedIds, id))}
        />
      ))}
    </ChipRow>
  );
});
