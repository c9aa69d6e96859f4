import type { ReactElement } from 'react';

import type { LibraryCategory, LibraryEntry } from '@/models/library/library-entry';
import type { CompoundColor } from '@/models/protocol/compound';
import { CompoundMark, type MarkSize } from '@/ui/components/base';

const CATEGORY_COLORS: Record<LibraryCategory, CompoundColor> = {
  'GLP-1 and amylin': 'teal',
  'Growth hormone axis': 'violet',
  'Other peptides': 'coral',
  Hormones: 'blue',
  'Hormone modulators': 'plum',
  Vitamins: 'amber',
  Minerals: 'slate',
  'Amino acids': 'teal',
  Botanicals: 'green',
  Stimulants: 'coral',
  'Other supplements': 'olive',
  'Metabolic and heart': 'rose',
  Biologics: 'violet',
  'Other medicines': 'slate',
};

export function LibraryMark({
  entry,
  size,
}: {
  entry: LibraryEntry;
  size?: MarkSize;
}): ReactElement {
  return <CompoundMark color={CATEGORY_COLORS[entry.category]} route={entry.route} size={size} />;
}
