import type { BackupStatus } from '@/models/backup/backup-link';
import type { IconName } from '@/ui/icons';
import type { Tone } from '@/ui/tokens';

export type BackupSummary = { status: BackupStatus | 'uploading'; lastBackupAt: string | null };

type StatusContent = { icon: IconName; tone: Tone; title: string; description: string };

const AUTOMATIC_BACKUP_TEXT = 'Changes are backed up when you leave the app, at most once an hour.';

export const STATUS_CONTENT: Record<BackupSummary['status'], StatusContent> = {
  unlinked: {
    icon: 'backup',
    tone: 'accent',
    title: 'Not backing up yet',
    description:
      'On a new phone, restore your backup. Otherwise, back up now. After either one, this phone backs up by itself.',
  },
  uploading: {
    icon: 'backup',
    tone: 'accent',
    title: 'Backing up…',
    description: AUTOMATIC_BACKUP_TEXT,
  },
  pending: {
    icon: 'offline',
    tone: 'warning',
    title: 'Backup will retry when online.',
    description: 'Everything is still on this phone. Ebbline tries again when you next open it.',
  },
  conflict: {
    icon: 'warning',
    tone: 'warning',
    title: 'Backup is paused',
    description:
      'Your backup may hold entries that aren’t on this phone. Tap “Back up now” to compare the two and choose.',
  },
  tooLarge: {
    icon: 'warning',
    tone: 'warning',
    title: 'Backup is paused',
    description:
      'Your data is larger than the server accepts. It’s all still on this phone, and you can export it to a file from Settings.',
  },
  changed: {
    icon: 'backup',
    tone: 'accent',
    title: 'New changes to back up',
    description: AUTOMATIC_BACKUP_TEXT,
  },
  current: {
    icon: 'backupDone',
    tone: 'success',
    title: 'Everything is backed up',
    description: AUTOMATIC_BACKUP_TEXT,
  },
};
