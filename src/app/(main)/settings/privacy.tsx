import type { ReactElement } from 'react';

import { navigateBack } from '@/hooks/navigation';
import { readOperator } from '@/services/operator';
import { AppText, Card, Screen } from '@/ui/components/base';
import { OperatorSection } from '@/ui/components/settings/operator-section';
import { TextSection, type TextSectionProps } from '@/ui/components/settings/text-section';
import { Icon } from '@/ui/icons';
import { iconSizes } from '@/ui/tokens';

/** Update this text with any change to the server's schema, the backup rules or the permissions. */
const SECTIONS: readonly TextSectionProps[] = [
  {
    title: 'On this phone',
    paragraphs: [
      'Your compounds, doses, health entries and settings are stored on this phone. Levels and the daily note are worked out here too.',
      'Ebbline has no lock of its own, so anyone who can unlock your phone can open it.',
    ],
  },
  {
    title: 'Your phone’s own backup',
    paragraphs: [
      'Ebbline’s data is part of your phone’s backup, so that it can follow you to a new phone. You control that backup in your phone’s settings. Your sign-in is left out of it.',
      'On an iPhone, that means a backup to iCloud or a computer. On Android 9 and later, it means a direct transfer to a new phone, and a cloud backup only if the phone encrypts it.',
    ],
  },
  {
    title: 'If you sign in',
    paragraphs: [
      'An account is optional. The server stores your email address and a record of each sign-in. Your address also goes to the mail service that delivers your sign-in code.',
      'Once you back up or restore, Ebbline keeps one copy of all your entries and settings on the server, and updates it automatically.',
      'That backup is not end-to-end encrypted: whoever runs the server can read it.',
      'To limit abuse, the server counts sign-in attempts for about a day, under scrambled forms of your email and network addresses. Its own logs hold neither address, and none of your entries.',
    ],
  },
  {
    title: 'Reminders',
    paragraphs: [
      'Your phone schedules reminders by itself, without a server. They can show a compound’s name on the lock screen; you can hide names under Reminders in Settings.',
      'On Android, the code that shows reminders comes with Google’s Firebase Messaging. It stays idle: Ebbline never registers for push messages.',
    ],
  },
  {
    title: 'Files',
    paragraphs: [
      'Exports and reports go only where you send them, and are not encrypted. A file that you import is read on this phone.',
    ],
  },
  {
    title: 'Deleting your data',
    paragraphs: [
      '“Delete all data”, under Your data in Settings, clears this phone. “Delete account”, under Account, removes your email address and your backup from the server.',
      'Neither reaches files that you exported, or backups that your phone has already made.',
    ],
  },
];

export default function PrivacyRoute(): ReactElement {
  return (
    <Screen title="Privacy" onBack={() => navigateBack('/settings')}>
      <Card variant="accent">
        <Icon name="privacy" size={iconSizes.large} color="accent" />
        <AppText variant="heading">Your data is yours</AppText>
        <AppText>
          Ebbline has no ads and no analytics, and your data is never sold. Unless you use an
          account, the app contacts no server.
        </AppText>
      </Card>
      {SECTIONS.map((section) => (
        <TextSection key={section.title} {...section} />
      ))}
      <OperatorSection {...readOperator()} />
    </Screen>
  );
}
