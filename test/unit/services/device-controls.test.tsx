import { fireEvent, render, screen } from '@testing-library/react-native';

import { deviceControls } from '@/services/device/device-controls';

jest.mock('@gorhom/bottom-sheet', () => ({}));

const { DateInput, TimeInput } = deviceControls;
const commonProps = {
  label: 'Start',
  displayText: '',
  appearance: { colorScheme: 'light', accentColor: 'teal', textStyle: {} },
} as const;

function pickInNativeControl(date: Date) {
  return fireEvent(screen.getByLabelText('Start'), 'change', {
    nativeEvent: { timestamp: date.getTime(), utcOffset: 0 },
  });
}

it('reports the picked date as a local YYYY-MM-DD', async () => {
  const onChange = jest.fn();
  await render(<DateInput {...commonProps} value="2027-01-07" onChange={onChange} />);

  await pickInNativeControl(new Date(2027, 2, 4, 23, 59));

  expect(onChange.mock.calls).toEqual([['2027-03-04']]);
});

it('reports the picked time as a 24-hour HH:mm', async () => {
  const onChange = jest.fn();
  await render(<TimeInput {...commonProps} value="08:00" onChange={onChange} />);

  await pickInNativeControl(new Date(2026, 0, 15, 21, 5));

  expect(onChange.mock.calls).toEqual([['21:05']]);
});
