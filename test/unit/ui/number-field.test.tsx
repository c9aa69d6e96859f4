import { fireEvent, render, screen } from '@testing-library/react-native';

import { NumberField } from '@/ui/components/form';

async function renderField(value: string, prefilledText?: string) {
  const onChange = jest.fn();
  await render(
    <NumberField
      label="Amount"
      unit="mg"
      value={value}
      prefilledText={prefilledText}
      onChange={onChange}
    />,
  );
  return onChange;
}

async function blurField() {
  await fireEvent(screen.getByLabelText('Amount'), 'blur');
}

test('does not offer readings of ambiguous text before blur', async () => {
  await renderField('1,250');
  expect(screen.queryByText('Which do you mean?')).toBeNull();
});

test.each(['1.25', '1250'])('sets the chosen reading %s of ambiguous text', async (reading) => {
  const onChange = await renderField('1,250');
  await blurField();
  await fireEvent.press(screen.getByRole('button', { name: `${reading} mg` }));
  expect(onChange).toHaveBeenCalledWith(reading);
});

test('does not offer readings of prefilled text', async () => {
  await renderField('1.125', '1.125');
  await blurField();
  expect(screen.queryByText('Which do you mean?')).toBeNull();
});
