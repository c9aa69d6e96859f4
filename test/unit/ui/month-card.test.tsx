import { fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import type { CalendarMonth } from '@/models/calendar/calendar-month';
import { shiftMonth } from '@/models/time/local-date';
import { MonthCard } from '@/ui/components/calendar/month-card';

jest.mock('@/ui/components/calendar/month-grid', () => ({ MonthGrid: () => null }));

const announceMessage = jest.mocked(AccessibilityInfo.announceForAccessibility);

function PagedMonthCard() {
  const [month, setMonth] = useState('2027-01');
  return (
    <MonthCard
      view={{ month } as CalendarMonth}
      onShiftMonth={(monthCount) => setMonth(shiftMonth(month, monthCount))}
      onDayPress={jest.fn()}
    />
  );
}

beforeEach(async () => {
  announceMessage.mockClear();
  await render(<PagedMonthCard />);
});

test('mounting announces nothing to VoiceOver', () => {
  expect(announceMessage).not.toHaveBeenCalled();
});

test('a change of month is announced to VoiceOver', async () => {
  await fireEvent.press(screen.getByRole('button', { name: 'Next month' }));

  expect(announceMessage.mock.calls).toEqual([['February 2027']]);
});
