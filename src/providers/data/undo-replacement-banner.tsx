import type { ReactElement } from 'react';

import { QUERY_KEYS } from '@/hooks/query-keys';
import { useDialog } from '@/hooks/use-dialog';
import { useStoreMutation } from '@/hooks/store/use-store-mutation';
import { useStoreQuery } from '@/hooks/store/use-store-query';
import { undoCommit } from '@/storage/undo-repository';
import { Banner } from '@/ui/components/base';

/** Offers to undo the last restore or import, for as long as no record has changed since. */
export function UndoReplacementBanner(): ReactElement | null {
  const { requestConfirmation } = useDialog();
  const { data: undoPoint } = useStoreQuery(QUERY_KEYS.undoPoint, (reader) => reader.undoPoint);
  const undo = useStoreMutation(undoCommit, { getSuccessMessage: () => 'Undone' });
  if (!undoPoint || undoPoint.kind === 'change') return null;
  const { kind, revision } = undoPoint;

  async function confirmUndo(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: `Undo the ${kind}?`,
      message: `This phone goes back to the data it had before the ${kind}.`,
      confirmLabel: `Undo ${kind}`,
      isDestructive: true,
    });
    if (isConfirmed) undo.mutate(revision);
  }

  return (
    <Banner
      tone="neutral"
      icon="undo"
      message={`You can undo the last ${kind} until you next log or edit something.`}
      action={{ label: `Undo ${kind}`, loading: undo.isPending, onPress: confirmUndo }}
    />
  );
}
