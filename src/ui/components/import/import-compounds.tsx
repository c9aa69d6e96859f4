import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatCompoundFacts } from '@/models/compounds/format-compound';
import {
  completeCompound,
  getCompoundInput,
  type CompoundInput,
  type CompoundInputs,
} from '@/models/import/import-review';
import type { PlannedCompound } from '@/models/import/types';
import { formatCount, joinDetails } from '@/models/text';
import {
  Badge,
  CheckboxRow,
  CompoundMark,
  ListGroup,
  Section,
  toggleValue,
} from '@/ui/components/base';
import { ROUTE_OPTIONS } from '@/ui/components/compounds/compound-fields';
import { HALF_LIFE_UNIT_OPTIONS } from '@/ui/components/compounds/compound-name-fields';
import { FieldRow, NumberField, SegmentedField } from '@/ui/components/form';
import { spacing } from '@/ui/tokens';

type CompoundInputFieldsProps = {
  planned: PlannedCompound;
  input: CompoundInput;
  onChange: (input: CompoundInput) => void;
};

function CompoundInputFields({
  planned: { compound, isRouteAssumed },
  input,
  onChange,
}: CompoundInputFieldsProps): ReactElement | null {
  const needsHalfLife = compound.halfLifeHours === null;
  if (!needsHalfLife && !isRouteAssumed) return null;
  return (
    <View role="group" aria-label={compound.name} style={styles.fields}>
      {needsHalfLife && (
        <FieldRow>
          <NumberField
            label="Half-life"
            unit={input.halfLifeUnit}
            value={input.halfLife}
            error={input.halfLife === '' ? null : completeCompound(compound, input).error}
            onChange={(halfLife) => onChange({ ...input, halfLife })}
          />
          <SegmentedField
            label="Half-life in"
            options={HALF_LIFE_UNIT_OPTIONS}
            value={input.halfLifeUnit}
            onChange={(halfLifeUnit) => onChange({ ...input, halfLifeUnit })}
          />
        </FieldRow>
      )}
      {isRouteAssumed && (
        <SegmentedField
          label="Route"
          options={ROUTE_OPTIONS}
          value={input.route}
          onChange={(route) => onChange({ ...input, route })}
        />
      )}
    </View>
  );
}

function formatSubtitle(
  { compound, isNew, doseCount }: PlannedCompound,
  { route }: CompoundInput,
): string {
  const { halfLifeHours, deletedAt, archivedAt } = compound;
  const count = doseCount > 0 ? formatCount(doseCount, 'dose') : null;
  if (!isNew)
    return joinDetails(
      count,
      deletedAt ? 'Deleted, with its history kept' : archivedAt && 'Archived',
    );
  if (halfLifeHours === null) return joinDetails(count, 'Not in the library');
  const facts = formatCompoundFacts({ ...compound, halfLifeHours, route });
  return count ? `${count}\n${facts}` : facts;
}

type ImportCompoundsProps = {
  compounds: readonly PlannedCompound[];
  excludedNameKeys: readonly string[];
  inputs: CompoundInputs;
  onExcludedChange: (excludedNameKeys: string[]) => void;
  onInputChange: (nameKey: string, input: CompoundInput) => void;
};

export function ImportCompounds({
  compounds,
  excludedNameKeys,
  inputs,
  onExcludedChange,
  onInputChange,
}: ImportCompoundsProps): ReactElement {
  return (
    <Section title="Compounds">
      <ListGroup>
        {compounds.map((planned) => {
          const { nameKey, compound, isNew, doseCount } = planned;
          const input = getCompoundInput(planned, inputs);
          return (
            <View key={nameKey}>
              <CheckboxRow
                title={compound.name}
                subtitle={formatSubtitle(planned, input)}
                leading={<CompoundMark color={compound.color} route={input.route} size="small" />}
                trailing={
                  <Badge label={isNew ? 'New' : 'Matched'} tone={isNew ? 'accent' : 'neutral'} />
                }
                value={!excludedNameKeys.includes(nameKey)}
                onChange={() => onExcludedChange(toggleValue(excludedNameKeys, nameKey))}
              />
              {doseCount > 0 && (
                <CompoundInputFields
                  planned={planned}
                  input={input}
                  onChange={(input) => onInputChange(nameKey, input)}
                />
              )}
            </View>
          );
        })}
      </ListGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
