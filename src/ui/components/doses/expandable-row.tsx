import { useContext, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { ListRow } from '@/ui/components/base';
import { SheetScrollContext } from '@/ui/components/overlay/sheet-context';
import type { IconName } from '@/ui/icons';

type ExpandableRowProps = {
  icon: IconName;
  title: string;
  subtitle?: string;
  /** Names what the row chooses, for screen readers. */
  label: string;
  renderOptions: (collapseRow: () => void) => ReactNode;
};

/** Shows the current choice, and its options once pressed. */
export function ExpandableRow({
  label,
  renderOptions,
  ...rowProps
}: ExpandableRowProps): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const rowRef = useRef<View>(null);
  const scrollToView = useContext(SheetScrollContext);

  // On a small phone, the options would otherwise open below the visible area.
  function scrollToRow(): void {
    if (rowRef.current) scrollToView?.(rowRef.current);
  }

  return (
    <View ref={rowRef} collapsable={false}>
      <ListRow
        {...rowProps}
        aria-label={[`${label}: ${rowProps.title}`, rowProps.subtitle].filter(Boolean).join(', ')}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <View onLayout={scrollToRow}>{renderOptions(() => setIsExpanded(false))}</View>
      )}
    </View>
  );
}
