import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { ADD_COMPOUND_ACTION } from '@/hooks/compounds/compound-routes';
import { navigateBack } from '@/hooks/navigation';
import { useProtocol } from '@/hooks/use-protocol';
import { useStackActions } from '@/hooks/compounds/use-stack-actions';
import { sortBy } from '@/models/collections';
import { AppText, EmptyState, IconButton, listContentStyle, Screen } from '@/ui/components/base';
import { StackCard } from '@/ui/components/stacks/stack-card';
import { spacing } from '@/ui/tokens';

const ADD_STACK_ACTION = {
  label: 'Add stack',
  icon: 'add',
  onPress: () => router.push('/stacks/edit'),
} as const;

export default function StacksRoute(): ReactElement {
  const protocol = useProtocol();
  const { setStackActive } = useStackActions();
  const stacks = sortBy(protocol.stacks, ({ name }) => name.toLowerCase());
  const hasCompounds = protocol.compounds.some(({ deletedAt }) => deletedAt === null);
  return (
    <Screen
      title="Stacks"
      scroll={stacks.length === 0}
      onBack={() => navigateBack('/compounds')}
      actions={stacks.length > 0 && <IconButton variant="primary" {...ADD_STACK_ACTION} />}
    >
      {stacks.length > 0 ? (
        <FlatList
          data={stacks}
          initialNumToRender={5}
          windowSize={5}
          contentContainerStyle={[listContentStyle, styles.list]}
          renderItem={({ item: stack }) => (
            <StackCard
              stack={stack}
              protocol={protocol}
              onActiveChange={(active) => setStackActive(stack, active)}
              onEdit={() => router.push({ pathname: '/stacks/edit', params: { id: stack.id } })}
            />
          )}
          ListFooterComponent={
            <AppText variant="caption" color="textMuted">
              A compound pauses while all of its stacks are off. Paused days never count as missed.
            </AppText>
          }
        />
      ) : (
        <EmptyState
          illustration="stacks"
          title="No stacks yet"
          message="Name a group of your compounds, and switch them on or off together."
          action={hasCompounds ? ADD_STACK_ACTION : ADD_COMPOUND_ACTION}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ list: { gap: spacing.xl } });
