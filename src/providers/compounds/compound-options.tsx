import type { ReactElement } from 'react';

import { openLibraryEntry } from '@/hooks/compounds/library-routes';
import { useCompoundActions } from '@/hooks/compounds/use-compound-actions';
import { findLibraryEntry } from '@/models/library/library';
import type { Compound } from '@/models/protocol/compound';
import { ListGroup, ListRow } from '@/ui/components/base';

type CompoundOptionsProps = { compound: Compound; logCount: number; canPause: boolean };

/** The last rows of a compound's page: its library entry, Pause, Archive and Delete. */
export function CompoundOptions({
  compound,
  logCount,
  canPause,
}: CompoundOptionsProps): ReactElement {
  const { applyPause, applyArchive, requestDeletion } = useCompoundActions(compound);
  const libraryEntry = findLibraryEntry(compound.libraryRef);
  return (
    <>
      {libraryEntry && (
        <ListGroup>
          <ListRow
            icon="library"
            title={`${libraryEntry.name} in the library`}
            subtitle="Half-life, mechanism and citations"
            onPress={() => openLibraryEntry(libraryEntry.id)}
          />
        </ListGroup>
      )}
      <ListGroup>
        {canPause && (
          <ListRow
            icon="pause"
            title="Pause"
            subtitle="Nothing is due until you resume"
            showChevron={false}
            onPress={applyPause}
          />
        )}
        {compound.archivedAt === null && (
          <ListRow
            icon="archive"
            title="Archive"
            subtitle="Put it away and keep its history"
            showChevron={false}
            onPress={applyArchive}
          />
        )}
        <ListRow
          destructive
          icon="delete"
          title="Delete compound"
          showChevron={false}
          onPress={() => requestDeletion(logCount)}
        />
      </ListGroup>
    </>
  );
}
