import type { ReactElement } from 'react';

import { groupCompounds } from '@/models/compounds/compound-groups';
import type { Compound } from '@/models/protocol/compound';
import type { StackFormValues } from '@/models/stacks/stack-form';
import {
  Banner,
  CheckboxRow,
  CompoundMark,
  ListGroup,
  Section,
  toggleValue,
} from '@/ui/components/base';
import { bindField, FormCard, TextField, type FormFields } from '@/ui/components/form';

type StackFieldsProps = { fields: FormFields<StackFormValues>; compounds: readonly Compound[] };

export function StackFields({ fields, compounds }: StackFieldsProps): ReactElement {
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
        <ListGroup>
          {options.map(({ id, name, color, route, archivedAt }) => (
            <CheckboxRow
              key={id}
              leading={<CompoundMark color={color} route={route} size="small" />}
              title={name}
              subtitle={archivedAt === null ? undefined : 'Archived'}
              value={compoundIds.includes(id)}
              onChange={() => fields.setValues({ compoundIds: toggleValue(compoundIds, id) })}
            />
          ))}
        </ListGroup>
      </Section>
    </>
  );
}
