import type { ReactElement } from 'react';

import { ADD_COMPOUND_ACTION } from '@/hooks/compounds/compound-routes';
import { navigateBack } from '@/hooks/navigation';
import { useProtocol } from '@/hooks/use-protocol';
import { useRouteRecord } from '@/hooks/use-route-record';
import { useScreenForm } from '@/hooks/forms/use-screen-form';
import { useServices } from '@/hooks/use-services';
import { useStackActions } from '@/hooks/compounds/use-stack-actions';
import type { Stack } from '@/models/protocol/stack';
import { stackFormSchema } from '@/models/stacks/stack-form';
import { MissingRecordScreen } from '@/providers/compounds/compound-boundary';
import { DeleteRow } from '@/ui/components/compounds/delete-row';
import { FormScreen } from '@/ui/components/form';
import { StackFields } from '@/ui/components/stacks/stack-fields';

function closeForm(): void {
  navigateBack('/stacks');
}

function StackEditor({ stack }: { stack: Stack | undefined }): ReactElement {
  const { compounds } = useProtocol();
  const { createId } = useServices();
  const { saveStack, requestDeletion } = useStackActions();
  const form = useScreenForm({
    initialValues: { name: stack?.name ?? '', compoundIds: stack?.compoundIds ?? [] },
    schema: stackFormSchema,
    onSave: (values) => saveStack({ ...(stack ?? { id: createId(), active: true }), ...values }),
    onSaved: closeForm,
  });

  return (
    <FormScreen title={stack ? 'Edit stack' : 'New stack'} form={form} onBack={closeForm}>
      <StackFields fields={form} compounds={compounds} emptyAction={ADD_COMPOUND_ACTION} />
      {stack && (
        <DeleteRow
          title="Delete stack"
          form={form}
          onDelete={() => requestDeletion(stack)}
          onDeleted={closeForm}
        />
      )}
    </FormScreen>
  );
}

/** Edits the stack of the `id` parameter, or a new one without it. */
export default function EditStackRoute(): ReactElement {
  const { record, isMissing } = useRouteRecord(useProtocol().stacks);
  if (isMissing) {
    return <MissingRecordScreen title="Stack not found" message="It may have been deleted." />;
  }
  return <StackEditor stack={record} />;
}
