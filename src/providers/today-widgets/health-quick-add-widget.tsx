import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useAddHealthEntry } from '@/hooks/health/use-health-actions';
import { useHealthEntries } from '@/hooks/health/use-health-queries';
import { useSettings } from '@/hooks/use-settings';
import { useToday } from '@/hooks/use-today';
import { HealthQuickAdd } from '@/ui/components/health/health-quick-add';

import { QueryBoundary } from '../query-boundary';

export function HealthQuickAddWidget(): ReactElement {
  const today = useToday();
  const { units } = useSettings();
  const { data, error, refetch } = useHealthEntries({ from: today, to: today });
  const { mutate: addEntry } = useAddHealthEntry('toast');
  // The chips render without values while the query loads, so that the dose rows do not shift.
  return (
    <QueryBoundary query={{ data: data?.entries ?? [], error, refetch }}>
      {(entries) => (
        <HealthQuickAdd
          entries={entries}
          units={units}
          onAdd={(kind, value) => addEntry({ date: today, kind, value, value2: null, text: null })}
          onOpenDay={() => router.push(`/day/${today}`)}
        />
      )}
    </QueryBoundary>
  );
}
