import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { Sheet, SheetHost } from '@/ui/components/overlay';

jest.mock('@/ui/components/overlay/sheet-panel', () => ({ SheetPanel: () => null }));

function renderHost(isOpen: boolean) {
  return render(
    <SheetHost>
      <Text>Today</Text>
      <Sheet title="Dose" isOpen={isOpen} onClose={jest.fn()}>
        {null}
      </Sheet>
    </SheetHost>,
  );
}

test('an open sheet hides the screens from TalkBack', async () => {
  await renderHost(true);

  expect(screen.queryByText('Today')).toBeNull();
  expect(screen.getByText('Today', { includeHiddenElements: true })).toBeOnTheScreen();
});

test('a closed sheet leaves the screens accessible', async () => {
  await renderHost(false);

  expect(screen.getByText('Today')).toBeOnTheScreen();
});
