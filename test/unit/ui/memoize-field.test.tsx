import { fireEvent, render, screen } from '@testing-library/react-native';
import { TextInput } from 'react-native';

import { memoizeField } from '@/ui/components/form';

function createField() {
  const renderInput = jest.fn((props: { value: string; onChange: (text: string) => void }) => (
    <TextInput aria-label="Amount" value={props.value} onChangeText={props.onChange} />
  ));
  return { Field: memoizeField(renderInput), renderInput };
}

test('does not rerender for a new onChange', async () => {
  const { Field, renderInput } = createField();
  await render(<Field value="1" onChange={jest.fn()} />);
  await screen.rerender(<Field value="1" onChange={jest.fn()} />);
  expect(renderInput).toHaveBeenCalledTimes(1);
});

test('rerenders for a new value', async () => {
  const { Field } = createField();
  await render(<Field value="1" onChange={jest.fn()} />);
  await screen.rerender(<Field value="2" onChange={jest.fn()} />);
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('2');
});

test('calls only the latest onChange', async () => {
  const { Field } = createField();
  const [staleHandler, latestHandler] = [jest.fn(), jest.fn()];
  await render(<Field value="1" onChange={staleHandler} />);
  await screen.rerender(<Field value="1" onChange={latestHandler} />);
  await fireEvent.changeText(screen.getByLabelText('Amount'), '12');
  expect(latestHandler).toHaveBeenCalledWith('12');
  expect(staleHandler).not.toHaveBeenCalled();
});
