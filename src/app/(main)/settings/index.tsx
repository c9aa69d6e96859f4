import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { navigateBack } from '@/hooks/navigation';
import { useBackupSummary } from '@/hooks/backup/use-backup-summary';
import { useReminders } from '@/hooks/reminders/use-reminders';
import { useSettings, useUpdateSettings } from '@/hooks/use-settings';
import { DataSettingsRow } from '@/providers/data/data-settings-row';
import { ReminderBanner } from '@/providers/reminders/reminder-banner';
import { ReminderSettingsRow } from '@/providers/reminders/reminder-settings-row';
import { UndoReplacementBanner } from '@/providers/data/undo-replacement-banner';
import { AccountRow } from '@/ui/components/account/account-row';
import { Deferred, ListGroup, ListRow, Screen, Section } from '@/ui/components/base';
import {
  DisclaimerCard,
  ThemeSection,
  UnitsSection,
} from '@/ui/components/settings/preference-sections';

export default function SettingsRoute(): ReactElement {
  const settings = useSettings();
  const updateSettings = useUpdateSettings();
  const backupSummary = useBackupSummary();
  const { status, hasFailed } = useReminders();
  // If the first sync ends after mounting, its banner goes last, where it cannot move a row.
  const [isBannerFirst] = useState(status !== null || hasFailed);
  return (
    <Screen title="Settings" onBack={() => navigateBack()}>
      <UndoReplacementBanner />
      {isBannerFirst && <ReminderBanner />}
      <ListGroup>
        <ListRow
          icon="customize"
          title="Edit Today"
          subtitle="Widgets, routines and compounds"
          onPress={() => router.push('/settings/today')}
        />
        <ListRow
          icon="goal"
          title="Goals"
          subtitle="Weekly targets and streaks"
          onPress={() => router.push('/goals')}
        />
        <ReminderSettingsRow />
        <AccountRow summary={backupSummary} onPress={() => router.push('/account')} />
      </ListGroup>
      <UnitsSection value={settings.units} onChange={(units) => updateSettings({ units })} />
      <ThemeSection value={settings.theme} onChange={(theme) => updateSettings({ theme })} />
      <Section title="Your data">
        <ListGroup>
          <DataSettingsRow />
        </ListGroup>
      </Section>
      <Deferred>
        <Section title="About">
          <ListGroup>
            <ListRow
              icon="privacy"
              title="Privacy"
              subtitle="Where your data is kept"
              onPress={() => router.push('/settings/privacy')}
            />
            <ListRow
              icon="info"
              title="About Ebbline"
              subtitle="Version, sources and credits"
              onPress={() => router.push('/settings/about')}
            />
          </ListGroup>
          <DisclaimerCard />
        </Section>
        {!isBannerFirst && <ReminderBanner />}
      </Deferred>
    </Screen>
  );
}
