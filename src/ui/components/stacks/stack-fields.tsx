import type { ReactElement } from 'react';

import { groupCompounds } from '@/models/compounds/compound-groups';
import type { Compound } from '@/models/protocol/compound';
import type { StackFormValues } from '@/models/stacks/stack-form';
import {
  Banner,
  CheckboxRow,
  CompoundMark,
  EmptyState,
  ListGroup,
  Section,
  toggleValue,
  type ButtonAction,
} from '@/ui/components/base';
import {
  bindField,
  FormCard,
  memoizeField,
  TextField,
  type FormFields,
} from '@/ui/components/form';

type StackFieldsProps = {
  fields: FormFields<StackFormValues>;
  compounds: readonly Compound[];
  /** Offered when there is no compound to choose. */
  emptyAction: ButtonAction;
};

type MemberRowProps = { compound: Compound; value: boolean; onChange: () => void };

const MemberRow = memoizeField(function MemberRow({
  compound,
  ...toggleProps
}: MemberRowProps): ReactElement {
  return (
    <CheckboxRow
      leading={<CompoundMark color={compound.color} route={compound.route} size="small" />}
      title={compound.name}
      subtitle={compound.archivedAt === null ? undefined : 'Archived'}
      {...toggleProps}
    />
  );
});

export function StackFields({ fields, compounds, emptyAction }: StackFieldsProps): ReactElement {
  const { compoundIds } = fields.values;
  const membersError = fields.getError('compoundIds');
  const options = groupCompounds(compounds).flatMap((group) => group.data);
  return (
    <>
      <FormCard>
        <TextField label="Name" {...bindField(fields, 'name')} />
      </FormCard>
      <Section title="Compounds" detail={`${compoundIds.length} chosen`}>
        {membersError && <Banner tone="danger" message={membersError} />}
        {options.length === 0 ? (
          <EmptyState
            compact
            illustration="stacks"
            message="No compounds to choose from yet."
            action={emptyAction}
          />
        ) : (
          <ListGroup>
            {options.map((compound) => (
              <MemberRow
                key={compound.id}
                compound={compound}
                value={compoundIds.includes(compound.id)}
                onChange={() =>
                  fields.setValues({ compoundIds: toggleValue(compoundIds, compound.id) })
                }
              />
            ))}
          </ListGroup>
        )}
      </Section>
    </>
  );
}
