import type { ReactElement } from 'react';

import { useSettings, useUpdateSettings } from '@/hooks/use-settings';
import { DisclaimerStep } from '@/ui/components/onboarding/disclaimer-step';
import { UnitsStep } from '@/ui/components/onboarding/units-step';

export default function WelcomeRoute(): ReactElement {
  const { disclaimerAccepted } = useSettings();
  const updateSettings = useUpdateSettings();
  return disclaimerAccepted ? (
    <UnitsStep onSubmit={(units) => updateSettings({ units, unitsChosen: true })} />
  ) : (
    <DisclaimerStep onAccept={() => updateSettings({ disclaimerAccepted: true })} />
  );
}
