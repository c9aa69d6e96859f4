import { summarizeSnapshot, type DataSummary } from '@/models/snapshot/data-summary';
import type { Snapshot } from '@/models/snapshot/snapshot';
import { DataComparison } from '@/ui/components/data/data-comparison';

import { useDialog } from '../use-dialog';

const SOURCE_TITLES = { file: 'In the file', cloud: 'In your backup' };
export type SnapshotSource = keyof typeof SOURCE_TITLES;

type ReplacementQuestion = {
  snapshot: Snapshot;
  source: SnapshotSource;
  /** `null` for a damaged store, whose replacement cannot be undone. */
  localSummary: DataSummary | null;
};

/** Returns the function that shows both sets of data and resolves to the user's consent. */
export function useConfirmReplacement(): (question: ReplacementQuestion) => Promise<boolean> {
  const { requestConfirmation } = useDialog();
  return ({ snapshot, source, localSummary }) =>
    requestConfirmation({
      title: 'Replace all data on this phone?',
      message: localSummary
        ? 'You can undo this until you next log or edit something.'
        : 'This can’t be undone. To keep what is still readable, export it first.',
      children: (
        <DataComparison
          local={localSummary}
          incoming={summarizeSnapshot(snapshot)}
          incomingTitle={SOURCE_TITLES[source]}
          savedAt={snapshot.exportedAt}
        />
      ),
      confirmLabel: 'Replace data',
      isDestructive: true,
    });
}
