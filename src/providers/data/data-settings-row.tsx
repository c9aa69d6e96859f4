import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useExportStatus } from '@/hooks/data/use-exports';
import { ListRow } from '@/ui/components/base';

export function DataSettingsRow(): ReactElement {
  const exportStatus = useExportStatus();
  return (
    <ListRow
      icon="data"
      title="Export, import and delete"
      subtitle={exportStatus}
      onPress={() => router.push('/settings/data')}
    />
  );
}
