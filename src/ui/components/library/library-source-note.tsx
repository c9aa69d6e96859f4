import type { ReactElement } from 'react';

import { formatCautions, formatHalfLifeRange } from '@/models/library/format-library';
import type { LibraryEntry } from '@/models/library/library-entry';
import { formatDuration } from '@/models/time/format-duration';
import { Banner } from '@/ui/components/base';

type LibrarySourceNoteProps = { entry: LibraryEntry; onUnlink: () => void };

/** Says in the compound editor what the linked entry's half-life was measured on. */
export function LibrarySourceNote({ entry, onUnlink }: LibrarySourceNoteProps): ReactElement {
  const cautions = formatCautions(entry);
  const midpointNote = entry.isMidpoint ? `, the middle of ${formatHalfLifeRange(entry)}` : '';
  const paragraphs = [
    `${entry.name}: ${formatDuration(entry.halfLifeHours)}${midpointNote}. ${entry.measuredOn} Not reviewed by a clinician.`,
    cautions?.message,
  ];
  return (
    <Banner
      tone={cautions ? 'warning' : 'accent'}
      title={cautions?.title ?? 'Half-life in the library'}
      message={paragraphs.filter(Boolean).join('\n\n')}
      action={{ label: 'Unlink from library', onPress: onUnlink }}
    />
  );
}
