import type { ReactElement } from 'react';

import { navigateBack } from '@/hooks/navigation';
import { useProtocol } from '@/hooks/use-protocol';
import { useSettings, useUpdateSettings } from '@/hooks/use-settings';
import { sortCompounds } from '@/models/compounds/compound-groups';
import { sortRoutines } from '@/models/protocol/routine';
import { Screen, toggleValue } from '@/ui/components/base';
import { TodayOptions, type TodayListSetting } from '@/ui/components/today/today-options';

export default function EditTodayRoute(): ReactElement {
  const { routines, compounds } = useProtocol();
  const settings = useSettings();
  const updateSettings = useUpdateSettings();
  const currentCompounds = compounds.filter(
    ({ archivedAt, deletedAt }) => !archivedAt && !deletedAt,
  );

  function toggleId(setting: TodayListSetting, id: string): void {
    updateSettings((current) => ({ [setting]: toggleValue(current[setting], id) }));
  }

  return (
    <Screen title="Edit Today" scroll={false} onBack={() => navigateBack()}>
      <TodayOptions
        settings={settings}
        routines={sortRoutines(routines)}
        compounds={sortCompounds(currentCompounds)}
        onToggle={toggleId}
      />
    </Screen>
  );
}
