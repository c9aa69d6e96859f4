import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles } from '@/ui/theme';
import { cornerRadii } from '@/ui/tokens';

import { Card } from './card';
import { Deferred } from './deferred';
import { Divider } from './divider';

/** More rows than fit on one screen. */
const INITIAL_ROW_COUNT = 16;

/** A card of rows with a divider between its direct children. Later rows of a long one are deferred. */
export function ListGroup({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const rows = Children.toArray(children)
    .filter(isValidElement)
    .map((row, index) => (
      <Fragment key={row.key}>
        {index > 0 && <Divider inset />}
        {row}
      </Fragment>
    ));
  return (
    <Card padded={false}>
      <View style={[styles.item, styles.first, styles.last]}>
        {rows.slice(0, INITIAL_ROW_COUNT)}
        {rows.length > INITIAL_ROW_COUNT && <Deferred>{rows.slice(INITIAL_ROW_COUNT)}</Deferred>}
      </View>
    </Card>
  );
}

type ListGroupItemProps = { index: number; count: number; children: ReactNode };

/** Wraps one row of a virtualised list, so that `count` adjacent rows look like a ListGroup. */
export function ListGroupItem({ index, count, children }: ListGroupItemProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.item, index === 0 && styles.first, index === count - 1 && styles.last]}>
      {index > 0 && <Divider inset />}
      {children}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  item: { overflow: 'hidden', backgroundColor: colors.surface },
  first: { borderTopLeftRadius: cornerRadii.lg, borderTopRightRadius: cornerRadii.lg },
  last: { borderBottomLeftRadius: cornerRadii.lg, borderBottomRightRadius: cornerRadii.lg },
}));
