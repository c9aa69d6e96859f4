import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import type { Compound } from '@/models/protocol/compound';
import type { Routine } from '@/models/protocol/routine';
import { TODAY_WIDGETS, type Settings, type TodayWidget } from '@/models/settings/settings';
import {
  CompoundMark,
  listContentStyle,
  ListGroup,
  ListGroupItem,
  Section,
  SectionHeader,
  SwitchRow,
} from '@/ui/components/base';
import { memoizeField } from '@/ui/components/form';
import type { IconName } from '@/ui/icons';
import { spacing } from '@/ui/tokens';

export type TodayListSetting = 'todayWidgets' | 'todayHiddenRoutineIds' | 'todayHiddenCompoundIds';

type TodayOptionsProps = {
  settings: Pick<Settings, TodayListSetting>;
  routines: readonly Routine[];
  compounds: readonly Compound[];
  onToggle: (setting: TodayListSetting, id: string) => void;
};

const WIDGET_ROWS: Record<TodayWidget, { icon: IconName; title: string; subtitle: string }> = {
  streak: { icon: 'streak', title: 'Streak', subtitle: 'Your weekly goals' },
  healthQuickAdd: {
    icon: 'health',
    title: 'Health quick-add',
    subtitle: 'Water and mood in a tap or two',
  },
  levelsNow: { icon: 'levels', title: 'Levels now', subtitle: 'Estimates from your logs' },
  nextSite: { icon: 'site', title: 'Next site', subtitle: 'The site that has rested longest' },
};

type CompoundSwitchProps = { compound: Compound; value: boolean; onChange: () => void };

const CompoundSwitch = memoizeField(function CompoundSwitch({
  compound: { name, color, route },
  ...toggleProps
}: CompoundSwitchProps): ReactElement {
  return (
    <SwitchRow
      leading={<CompoundMark color={color} route={route} size="small" />}
      title={name}
      {...toggleProps}
    />
  );
});

/** The virtualised list of Today's edit mode. A switch is on while its item is shown. */
export function TodayOptions({
  settings,
  routines,
  compounds,
  onToggle,
}: TodayOptionsProps): ReactElement {
  const header = (
    <View style={styles.header}>
      <Section title="Widgets" description="Quick-add sits above your doses, the rest below.">
        <ListGroup>
          {TODAY_WIDGETS.map((name) => (
            <SwitchRow
              key={name}
              {...WIDGET_ROWS[name]}
              value={settings.todayWidgets.includes(name)}
              onChange={() => onToggle('todayWidgets', name)}
            />
          ))}
        </ListGroup>
      </Section>
      {routines.length > 0 && (
        <Section title="Routines" description="Switch one off to fold its doses into a single row.">
          <ListGroup>
            {routines.map(({ id, name }) => (
              <SwitchRow
                key={id}
                icon="routine"
                title={name}
                value={!settings.todayHiddenRoutineIds.includes(id)}
                onChange={() => onToggle('todayHiddenRoutineIds', id)}
              />
            ))}
          </ListGroup>
        </Section>
      )}
      {compounds.length > 0 && (
        <SectionHeader
          title="Compounds"
          description="A hidden compound stays due and keeps its reminders."
        />
      )}
    </View>
  );
  return (
    <FlatList
      data={compounds}
      windowSize={5}
      contentContainerStyle={listContentStyle}
      ListHeaderComponent={header}
      renderItem={({ item: compound, index }) => (
        <ListGroupItem index={index} count={compounds.length}>
          <CompoundSwitch
            compound={compound}
            value={!settings.todayHiddenCompoundIds.includes(compound.id)}
            onChange={() => onToggle('todayHiddenCompoundIds', compound.id)}
          />
        </ListGroupItem>
      )}
    />
  );
}

const styles = StyleSheet.create({ header: { gap: spacing.xl, paddingBottom: spacing.md } });
