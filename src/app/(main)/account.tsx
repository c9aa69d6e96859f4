import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { navigateBack } from '@/hooks/navigation';
import { useAccount } from '@/hooks/backup/use-account';
import { useAccountActions } from '@/hooks/backup/use-account-actions';
import { useBackupActions } from '@/hooks/backup/use-backup-actions';
import { useBackupSummary } from '@/hooks/backup/use-backup-summary';
import { useServices } from '@/hooks/use-services';
import { SignInFlow } from '@/providers/backup/sign-in-flow';
import { UndoReplacementBanner } from '@/providers/data/undo-replacement-banner';
import { AccountSection } from '@/ui/components/account/account-section';
import { BackupCard } from '@/ui/components/account/backup-card';
import { TransferProgress } from '@/ui/components/account/transfer-progress';
import { Banner, EmptyState, LoadingState, Screen } from '@/ui/components/base';

function SignedInContent({ email }: { email: string }): ReactElement {
  const summary = useBackupSummary();
  const { backUpData, restoreData, transfer, errorMessage } = useBackupActions();
  const { isBusy, isDeleting, deletionError, confirmSignOut, confirmDeletion } =
    useAccountActions();
  if (!summary) return <LoadingState />;
  return (
    <>
      <BackupCard
        summary={summary}
        disabled={isBusy}
        onBackUp={backUpData}
        onRestore={restoreData}
      />
      {transfer && <TransferProgress {...transfer} />}
      {errorMessage !== null && <Banner tone="danger" message={errorMessage} />}
      <UndoReplacementBanner />
      <AccountSection
        email={email}
        disabled={isBusy}
        isDeleting={isDeleting}
        deletionError={deletionError}
        onSignOut={confirmSignOut}
        onDelete={confirmDeletion}
      />
    </>
  );
}

function AccountContent(): ReactElement {
  const { backupApi } = useServices();
  const { email, isLoading } = useAccount();
  if (!backupApi) {
    return (
      <EmptyState
        illustration="backup"
        title="Backup is not set up"
        message="This version of Ebbline has no backup server. You can keep a copy of your data in a file."
        action={{ label: 'Export your data', onPress: () => router.push('/settings/data') }}
      />
    );
  }
  if (isLoading) return <LoadingState />;
  return email === null ? <SignInFlow api={backupApi} /> : <SignedInContent email={email} />;
}

export default function AccountRoute(): ReactElement {
  return (
    <Screen title="Account" onBack={() => navigateBack('/settings')}>
      <AccountContent />
    </Screen>
  );
}
