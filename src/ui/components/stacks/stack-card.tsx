import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { sortCompounds } from '@/models/compounds/compound-groups';
import type { Protocol } from '@/models/protocol/protocol';
import type { Stack } from '@/models/protocol/stack';
import { formatMemberNote } from '@/models/stacks/format-stack';
import { formatCount, joinDetails } from '@/models/text';
import { AppText, Button, CompoundMark, ListGroup, SwitchRow } from '@/ui/components/base';
import { spacing } from '@/ui/tokens';

type StackCardProps = {
  stack: Stack;
  protocol: Protocol;
  onActiveChange: (active: boolean) => void;
  onEdit: () => void;
};

export function StackCard({
  stack,
  protocol,
  onActiveChange,
  onEdit,
}: StackCardProps): ReactElement {
  const members = sortCompounds(
    protocol.compounds.filter(({ id }) => stack.compoundIds.includes(id)),
  );
  return (
    <ListGroup>
      <SwitchRow
        title={stack.name}
        subtitle={joinDetails(stack.active ? 'On' : 'Off', formatCount(members.length, 'compound'))}
        value={stack.active}
        onChange={onActiveChange}
      />
      <View style={styles.body}>
        <View style={styles.members}>
          {members.map((compound) => {
            const note = formatMemberNote(compound, stack, protocol.stacks);
            return (
              <View key={compound.id} style={styles.member}>
                <CompoundMark color={compound.color} route={compound.route} size="small" />
                <View style={styles.memberText}>
                  <AppText variant="label">{compound.name}</AppText>
                  {note && (
                    <AppText variant="caption" color="textMuted">
                      {note}
                    </AppText>
                  )}
                </View>
              </View>
            );
          })}
        </View>
        <Button
          label="Edit"
          aria-label={`Edit ${stack.name}`}
          variant="secondary"
          size="small"
          onPress={onEdit}
        />
      </View>
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  body: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    gap: spacing.md,
    padding: spacing.lg,
  },
  members: { flexGrow: 1, flexBasis: 160, gap: spacing.sm },
  member: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  memberText: { flex: 1 },
});
