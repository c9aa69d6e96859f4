import fc from 'fast-check';

import { divideAmounts } from '@/models/amounts/amount';
import { createTypedAmount, setTypedUnit } from '@/models/amounts/typed-amount';
import { recountVial } from '@/models/vials/vial';
import { createVial, editVial, switchToVial } from '@/models/vials/vial-changes';
import { drawFromVial } from '@/models/vials/vial-draw';
import {
  createVialFormSchema,
  getNewVialValues,
  getNextVialValues,
  getStoredVialValues,
  setDraftTotal,
  type VialFormValues,
} from '@/models/vials/vial-form';

import { makeContext, makeVial } from '../../../support/builders';
import { getFormErrors } from '../../../support/form-errors';

const TODAY = '2027-01-07';
const schema = createVialFormSchema('mcg');

function makeValues(overrides: Partial<VialFormValues> = {}) {
  return {
    ...getNewVialValues('mcg', TODAY),
    totalAmount: { text: '5', unit: 'mg' },
    ...overrides,
  };
}

describe('the vial form', () => {
  it('derives the concentration in dose units from the liquid added', () => {
    expect(
      schema.parse(makeValues({ concentrationSource: 'liquid', liquidMl: '2' })).concentrationPerMl,
    ).toBe(2500);
  });

  it('converts a concentration typed in another mass unit', () => {
    const values = makeValues({
      concentrationSource: 'typed',
      concentration: { text: '2,5', unit: 'mg' },
    });
    expect(schema.parse(values).concentrationPerMl).toBe(2500);
  });

  it('rejects 0 mL of liquid', () => {
    const values = makeValues({ concentrationSource: 'liquid', liquidMl: '0' });
    expect(getFormErrors(schema, values)).toEqual({ liquidMl: 'Enter an amount greater than 0.' });
  });

  it('rejects a remainder above the total', () => {
    const values = makeValues({ isPartUsed: true, remainingAmount: { text: '6', unit: 'mg' } });
    expect(getFormErrors(schema, values)).toEqual({
      remainingAmount: 'This is more than the total amount.',
    });
  });

  it('prefills the size of the last vial but not its concentration', () => {
    const values = getNextVialValues(
      [makeVial({ concentrationPerMl: 5, status: 'empty' })],
      'mg',
      TODAY,
    );
    expect(createVialFormSchema('mg').parse(values)).toMatchObject({
      totalAmount: 10,
      concentrationPerMl: null,
    });
  });

  it('asks whether a second vial is in use or a spare', () => {
    const values = getNextVialValues([makeVial()], 'mcg', TODAY);
    expect(Object.keys(getFormErrors(schema, values))).toEqual(['usage']);
  });

  it('converts a prefilled amount when its unit changes', () => {
    expect(setTypedUnit(createTypedAmount('mcg', 5000), 'mg').text).toBe('5');
  });

  it('requires the concentration again when a stored total is corrected', () => {
    const values = getStoredVialValues(makeVial({ concentrationPerMl: 5 }), 'mcg');
    const changes = setDraftTotal(values, { ...values.totalAmount, text: '20' });
    expect(getFormErrors(schema, { ...values, ...changes })).toEqual({
      concentration: 'Enter the concentration.',
    });
  });

  it('keeps the concentration when a stored total is only shown in another unit', () => {
    const values = getStoredVialValues(makeVial({ concentrationPerMl: 5 }), 'mcg');
    const changes = setDraftTotal(values, setTypedUnit(values.totalAmount, 'mg'));
    expect(schema.parse({ ...values, ...changes }).concentrationPerMl).toBe(5);
  });

  it('changes nothing when a stored vial is saved untouched', () => {
    fc.assert(
      fc.property(
        fc.integer({ min: 1, max: 999_999 }),
        fc.integer({ min: 1, max: 9 }),
        (size, liquidMl) => {
          const totalAmount = size / 1000;
          const vial = makeVial({
            totalAmount,
            concentrationPerMl: divideAmounts(totalAmount, liquidMl),
          });
          expect(
            editVial(vial, createVialFormSchema('mg').parse(getStoredVialValues(vial, 'mg'))),
          ).toEqual(vial);
        },
      ),
    );
  });
});

describe('vial changes', () => {
  it('does not subtract a back-dated dose from a vial entered part-used', () => {
    const vial = createVial('compound-a', makeVial({ remainingAmount: 6 }), makeContext());
    expect(
      drawFromVial(vial, { amount: 1, takenAt: '2027-01-05T08:00:00.000Z' }).vial.remainingAmount,
    ).toBe(6);
  });

  it('keeps the used amount when the size is corrected', () => {
    expect(
      editVial(makeVial({ remainingAmount: 9 }), makeVial({ totalAmount: 5 })).remainingAmount,
    ).toBe(4);
  });

  it('keeps a recount when the size is corrected', () => {
    const vial = recountVial(makeVial(), 3, makeContext().now);
    expect(editVial(vial, makeVial({ totalAmount: 5 })).remainingAmount).toBe(3);
  });

  it('opens an unused spare on the day of the switch', () => {
    expect(switchToVial(makeVial({ isInUse: false }), TODAY)).toMatchObject({
      isInUse: true,
      openedAt: TODAY,
    });
  });
});
