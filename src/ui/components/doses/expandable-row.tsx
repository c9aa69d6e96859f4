import { useState, type ReactElement, type ReactNode } from 'react';

import { ListRow } from '@/ui/components/base';
import { Icon, type IconName } from '@/ui/icons';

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
  return (
    <>
      <ListRow
        {...rowProps}
        aria-label={[`${label}: ${rowProps.title}`, rowProps.subtitle].filter(Boolean).join(', ')}
        showChevron={false}
        trailing={<Icon name={isExpanded ? 'collapse' : 'expand'} color="textMuted" />}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && renderOptions(() => setIsExpanded(false))}
    </>
  );
}
