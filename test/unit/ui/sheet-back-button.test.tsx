import { render } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import { Sheet } from '@/ui/components/overlay';

jest.mock('@gorhom/bottom-sheet', () => ({}));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

afterEach(() => jest.restoreAllMocks());

/** `pressBack` returns whether a listener consumed the press. */
async function renderOnAndroid(isOpen: boolean) {
  jest.replaceProperty(Platform, 'OS', 'android');
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  const onClose = jest.fn();
  await render(
    <Sheet title="Dose" isOpen={isOpen} onClose={onClose}>
      {null}
    </Sheet>,
  );
  const pressBack = () =>
    addListener.mock.calls.some(([type, listener]) => listener({ type, timeStamp: 0 }));
  return { onClose, pressBack };
}

test('the back button closes an open sheet instead of its screen', async () => {
  const { onClose, pressBack } = await renderOnAndroid(true);

  expect(pressBack()).toBe(true);
  expect(onClose).toHaveBeenCalledTimes(1);
});

test('a closed sheet does not consume the back button', async () => {
  const { pressBack } = await renderOnAndroid(false);

  expect(pressBack()).toBe(false);
});
