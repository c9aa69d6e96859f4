import type { ReactElement } from 'react';

import { Banner, ListGroup, ListRow, Section } from '@/ui/components/base';

type AccountSectionProps = {
  email: string;
  disabled: boolean;
  isDeleting: boolean;
  deletionError: string | null;
  onSignOut: () => void;
  onDelete: () => void;
};

export function AccountSection({
  email,
  disabled,
  isDeleting,
  deletionError,
  onSignOut,
  onDelete,
}: AccountSectionProps): ReactElement {
  return (
    <Section title="Your account">
      <ListGroup>
        <ListRow icon="mail" title="Signed in as" subtitle={email} />
        <ListRow
          icon="signOut"
          title="Sign out"
          showChevron={false}
          disabled={disabled}
          onPress={onSignOut}
        />
        <ListRow
          destructive
          icon="delete"
          title={isDeleting ? 'Deleting account…' : 'Delete account'}
          showChevron={false}
          disabled={disabled}
          onPress={onDelete}
        />
      </ListGroup>
      {deletionError !== null && <Banner tone="danger" message={deletionError} />}
    </Section>
  );
}
