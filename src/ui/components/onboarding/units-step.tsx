import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import type { UnitSystem } from '@/models/settings/settings';
import { ListGroup, RadioRow } from '@/ui/components/base';

import { StepLayout } from './step-layout';

export function UnitsStep({ onSubmit }: { onSubmit: (units: UnitSystem) => void }): ReactElement {
  const [units, setUnits] = useState<UnitSystem>('metric');
  return (
    <StepLayout
      illustration="units"
      title="Choose your units"
      message="For weight and water. Doses keep the unit you give them. You can change this in Settings."
      action={{ label: 'Continue', onPress: () => onSubmit(units) }}
    >
      <View role="radiogroup" aria-label="Units">
        <ListGroup>
          <RadioRow
            title="Metric"
            subtitle="kg and mL"
            selected={units === 'metric'}
            onSelect={() => setUnits('metric')}
          />
          <RadioRow
            title="Imperial"
            subtitle="lb and US fl oz"
            selected={units === 'imperial'}
            onSelect={() => setUnits('imperial')}
          />
        </ListGroup>
      </View>
    </StepLayout>
  );
}
