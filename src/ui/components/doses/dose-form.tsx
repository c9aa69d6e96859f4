import type { ReactElement } from 'react';

import { formatQuantity, formatUnit } from '@/models/amounts/dose-unit';
import { parseNumber } from '@/models/amounts/parse-number';
import {
  findSelectedVial,
  isOfferAccepted,
  listEligibleVials,
  type DoseFormValues,
} from '@/models/doses/dose-form';
import type { DoseSheetData, OpenDoseOffer } from '@/models/doses/dose-sheet';
import { formatDueTime } from '@/models/doses/format-dose';
import type { LocalDate } from '@/models/time/local-date';
import { formatDoseVolume } from '@/models/vials/dose-volume';
import { Banner, ListGroup, SwitchRow } from '@/ui/components/base';
import {
  bindField,
  DateField,
  FieldRow,
  NumberField,
  TextField,
  TimeField,
  type FormFields,
} from '@/ui/components/form';

import { DoseSiteRow } from './dose-site-row';
import { DoseVialRow } from './dose-vial-row';

export type DoseFormState = FormFields<DoseFormValues> & {
  initialValues: DoseFormValues;
  offer: OpenDoseOffer | null;
};

export type DoseFormProps = { data: DoseSheetData; form: DoseFormState; today: LocalDate };

function formatVolume({ data, form }: DoseFormProps): string | undefined {
  const amount = parseNumber(form.values.amount, form.initialValues.amount);
  if (amount.status !== 'valid' || amount.value === 0) return undefined;
  const vial = findSelectedVial(data, form.values);
  // A new dose does not come from an empty vial, and its replacement may be mixed differently.
  const isSource = vial && (vial.status === 'active' || vial.id === data.log?.vialId);
  return (
    formatDoseVolume(amount.value, data.compound, isSource ? vial.concentrationPerMl : null) ??
    undefined
  );
}

export function DoseForm(props: DoseFormProps): ReactElement {
  const { data, form, today } = props;
  const { values, offer, setValues } = form;
  const { compound } = data;
  const hasSite = compound.route === 'injection';
  const volumeText = formatVolume(props);
  const hasVials = data.vials.length > 0;
  return (
    <>
      <NumberField
        label="Amount"
        unit={formatUnit(compound.doseUnit)}
        {...bindField(form, 'amount')}
        prefilledText={form.initialValues.amount}
        isProminent
      />
      {volumeText && <Banner icon={compound.route} message={volumeText} />}
      <FieldRow>
        <DateField label="Date" {...bindField(form, 'date')} maximumDate={today} />
        <TimeField label="Time" {...bindField(form, 'time')} />
      </FieldRow>
      {(offer || hasSite || hasVials) && (
        <ListGroup>
          {offer && (
            <SwitchRow
              title="Count as the scheduled dose"
              subtitle={`${formatQuantity(offer.dose.schedule.doseAmount, compound.doseUnit)} due ${formatDueTime(offer.dose, today)}. Otherwise this is an extra dose.`}
              value={isOfferAccepted(offer, values)}
              onChange={(answersOffer) => setValues({ answersOffer })}
            />
          )}
          {hasSite && (
            <DoseSiteRow
              data={data}
              today={today}
              value={values.siteId}
              onChange={(siteId) => setValues({ siteId })}
            />
          )}
          {hasVials && (
            <DoseVialRow
              compound={compound}
              vials={listEligibleVials(data, values.date)}
              selectedVial={findSelectedVial(data, values)}
              today={today}
              onChange={(vialId) => setValues({ vialId })}
            />
          )}
        </ListGroup>
      )}
      <TextField label="Note" placeholder="Optional" {...bindField(form, 'note')} />
    </>
  );
}
