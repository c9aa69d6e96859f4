import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { getCompoundRoute } from '@/hooks/compounds/compound-routes';
import { openNewCompound } from '@/hooks/compounds/library-routes';
import { navigateBack } from '@/hooks/navigation';
import { useProtocol } from '@/hooks/use-protocol';
import { findLibraryEntry } from '@/models/library/library';
import { MissingRecordScreen } from '@/providers/compounds/compound-boundary';
import { Button, ListGroup, ListRow, Screen } from '@/ui/components/base';
import {
  LibraryEntryDetails,
  LibraryEntryHeader,
} from '@/ui/components/library/library-entry-details';

export default function LibraryEntryRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { compounds } = useProtocol();
  const entry = findLibraryEntry(id);
  if (!entry) {
    return <MissingRecordScreen title="Entry not found" message="The library has no such entry." />;
  }

  const linkedCompounds = compounds.filter(
    ({ libraryRef, deletedAt }) => libraryRef === id && deletedAt === null,
  );
  return (
    <Screen
      title="Library"
      onBack={() => navigateBack('/library')}
      footer={
        <Button
          icon="add"
          label="Add to my compounds"
          variant={linkedCompounds.length > 0 ? 'secondary' : 'primary'}
          onPress={() => openNewCompound({ libraryId: id })}
        />
      }
    >
      <LibraryEntryHeader entry={entry} />
      {linkedCompounds.length > 0 && (
        <ListGroup>
          {linkedCompounds.map((compound) => (
            <ListRow
              key={compound.id}
              icon="check"
              title="In your compounds"
              subtitle={compound.name}
              onPress={() => router.push(getCompoundRoute(compound.id))}
            />
          ))}
        </ListGroup>
      )}
      <LibraryEntryDetails entry={entry} />
    </Screen>
  );
}
