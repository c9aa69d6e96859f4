import type { ReactElement } from 'react';

import type { NewCompoundValues } from '@/models/compounds/new-compound-form';
import { capitalizeText } from '@/models/text';
import { formatDay } from '@/models/time/format-date';
import { getEarlierDate, type LocalDate } from '@/models/time/local-date';
import { getVialNoun } from '@/models/vials/vial';
import { getNewVialValues } from '@/models/vials/vial-form';
import { Banner, ListGroup, ListRow, Section } from '@/ui/components/base';
import { FormCard, selectFields, type FormFields } from '@/ui/components/form';

import { VialFields } from './vial-fields';

type FirstVialSectionProps = { fields: FormFields<NewCompoundValues>; today: LocalDate };

/** The optional vial of a new compound. */
export function FirstVialSection({ fields, today }: FirstVialSectionProps): ReactElement {
  const { vial, schedules, doseUnit, route } = fields.values;
  const noun = getVialNoun(route);
  if (!vial) {
    return (
      <ListGroup>
        <ListRow
          icon="add"
          title={`Add ${noun}`}
          subtitle="Counts down what is left as you log"
          showChevron={false}
          onPress={() => fields.setValues({ vial: getNewVialValues(doseUnit, today) })}
        />
      </ListGroup>
    );
  }

  const vialFields = selectFields(fields, 'vial', vial, (values) =>
    fields.setValues({ vial: values }),
  );
  const startDate = schedules.map((schedule) => schedule.startDate).reduce(getEarlierDate, today);
  return (
    <Section
      title={capitalizeText(noun)}
      action={{
        label: 'Remove',
        'aria-label': `Remove ${noun}`,
        onPress: () => fields.setValues({ vial: null }),
      }}
    >
      <FormCard label={capitalizeText(noun)}>
        <VialFields fields={vialFields} doseUnit={doseUnit} today={today} />
      </FormCard>
      {startDate < today && vial.openedAt === today && (
        <Banner
          message={`Your schedule began before this ${noun} was opened, so doses you log for earlier days won’t count it down.`}
          action={{
            label: `It was opened ${formatDay(startDate, today)}`,
            onPress: () => vialFields.setValues({ openedAt: startDate }),
          }}
        />
      )}
    </Section>
  );
}
