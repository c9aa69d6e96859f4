import { memo, type ReactElement } from 'react';

import type { LibraryEntry } from '@/models/library/library-entry';
import type { LibraryHit } from '@/models/library/library-search';
import { joinDetails } from '@/models/text';
import { formatDuration } from '@/models/time/format-duration';
import { ListRow } from '@/ui/components/base';

import { LibraryMark } from './library-mark';

type LibraryRowProps = LibraryHit & {
  showChevron?: boolean;
  onPress: (entry: LibraryEntry) => void;
};

export const LibraryRow = memo(function LibraryRow({
  entry,
  alias,
  showChevron,
  onPress,
}: LibraryRowProps): ReactElement {
  return (
    <ListRow
      leading={<LibraryMark entry={entry} size="small" />}
      title={entry.name}
      subtitle={joinDetails(
        alias ?? entry.category,
        `Half-life ${formatDuration(entry.halfLifeHours)}`,
      )}
      showChevron={showChevron}
      onPress={() => onPress(entry)}
    />
  );
});
