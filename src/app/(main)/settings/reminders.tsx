import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { navigateBack } from '@/hooks/navigation';
import { useProtocol } from '@/hooks/use-protocol';
import { useReminderPermission } from '@/hooks/reminders/use-reminder-permission';
import { useReminders } from '@/hooks/reminders/use-reminders';
import { useServices } from '@/hooks/use-services';
import { useSetCompoundReminder } from '@/hooks/reminders/use-set-compound-reminder';
import { useSettings, useUpdateSettings } from '@/hooks/use-settings';
import { useToday } from '@/hooks/use-today';
import { listCompoundReminders } from '@/models/reminders/compound-reminders';
import { formatReminderStatus } from '@/models/reminders/format-reminder-status';
import { ReminderBanner } from '@/providers/reminders/reminder-banner';
import {
  EmptyState,
  listContentStyle,
  ListGroup,
  ListGroupItem,
  ListRow,
  Screen,
  SectionHeader,
  SwitchRow,
} from '@/ui/components/base';
import { CompoundReminderRow } from '@/ui/components/reminders/compound-reminder-row';
import { spacing } from '@/ui/tokens';

function ReminderOptions(): ReactElement {
  const { notifications } = useServices();
  const { openExactAlarmSettings } = useReminderPermission();
  const { remindersHideNames } = useSettings();
  const updateSettings = useUpdateSettings();
  return (
    <ListGroup>
      <SwitchRow
        icon="lock"
        title="Hide compound names"
        subtitle="Notifications say only that a dose is due."
        value={remindersHideNames}
        onChange={(value) => updateSettings({ remindersHideNames: value })}
      />
      {notifications.hasExactAlarmSetting && (
        <ListRow
          icon="alarm"
          title="On-time delivery"
          subtitle="Allow “Alarms & reminders”, or reminders can be up to an hour late."
          onPress={openExactAlarmSettings}
        />
      )}
    </ListGroup>
  );
}

export default function RemindersRoute(): ReactElement {
  const today = useToday();
  const statusText = formatReminderStatus(useReminders(), today);
  const compoundReminders = listCompoundReminders(useProtocol(), today);
  const setCompoundReminder = useSetCompoundReminder();
  return (
    <Screen
      title="Reminders"
      subtitle={statusText}
      scroll={false}
      onBack={() => navigateBack('/settings')}
    >
      <FlatList
        data={compoundReminders}
        keyExtractor={({ compound }) => compound.id}
        contentContainerStyle={listContentStyle}
        ListHeaderComponent={
          <View style={styles.header}>
            <ReminderBanner />
            <ReminderOptions />
            {compoundReminders.length > 0 && (
              <SectionHeader
                title="Compounds"
                description="Reminders come only on days a dose is due. Each time you open Ebbline, it sets the next ones."
              />
            )}
          </View>
        }
        ListEmptyComponent={
          <EmptyState
            illustration="reminders"
            message="Give a compound a schedule, and you can be reminded when it’s due."
            action={{ label: 'Go to Compounds', onPress: () => router.dismissTo('/compounds') }}
          />
        }
        renderItem={({ item, index }) => (
          <ListGroupItem index={index} count={compoundReminders.length}>
            <CompoundReminderRow
              reminder={item}
              today={today}
              onChange={(isOn) => setCompoundReminder({ compoundId: item.compound.id, isOn })}
            />
          </ListGroupItem>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.xl, paddingBottom: spacing.md },
});
