import type { ReactElement } from 'react';

import { ListRow } from '@/ui/components/base';

import { STATUS_CONTENT, type BackupSummary } from './backup-summary';

type AccountRowProps = {
  /** `null` for a guest. */
  summary: BackupSummary | null;
  onPress: () => void;
};

export function AccountRow({ summary, onPress }: AccountRowProps): ReactElement {
  return (
    <ListRow
      icon="account"
      title="Account"
      subtitle={summary ? STATUS_CONTENT[summary.status].title : 'Optional backup for a new phone'}
      onPress={onPress}
    />
  );
}
