import type { ReactElement } from 'react';

import { ListGroup, ListRow } from '@/ui/components/base';

type DeleteRowProps = {
  title: string;
  form: { allowNavigation: () => void };
  /** Resolves to false if the user cancels. */
  onDelete: () => Promise<boolean>;
  onDeleted: () => void;
};

/** Deletes the record that `form` edits, and lets its screen close without the discard question. */
export function DeleteRow({ title, form, onDelete, onDeleted }: DeleteRowProps): ReactElement {
  async function deleteRecord(): Promise<void> {
    if (!(await onDelete())) return;
    form.allowNavigation();
    onDeleted();
  }

  return (
    <ListGroup>
      <ListRow destructive icon="delete" title={title} showChevron={false} onPress={deleteRecord} />
    </ListGroup>
  );
}
