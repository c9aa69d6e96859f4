import { act, renderHook } from '@testing-library/react-native';

import { useSingleCommit } from '@/hooks/store/use-single-commit';
import { ToastContext } from '@/hooks/use-toast';
import { UserFacingError } from '@/models/errors';

/** `runOnce` comes from the open render, like the handlers that a closing sheet keeps. */
async function renderOpenSheet() {
  const onClose = jest.fn();
  const toast = { showToast: jest.fn(), hideToast: jest.fn() };
  const { result, rerender, unmount } = await renderHook(
    (isOpen: boolean) => useSingleCommit({ isOpen, onClose }),
    {
      initialProps: true,
      wrapper: ({ children }) => <ToastContext value={toast}>{children}</ToastContext>,
    },
  );
  const closeSheet = () => rerender(false);
  return { runOnce: result.current.runOnce, onClose, toast, closeSheet, unmount };
}

test('a double tap commits once', async () => {
  const { runOnce } = await renderOpenSheet();
  const commitChange = jest.fn();

  await act(() => Promise.all([runOnce(commitChange), runOnce(commitChange)]));

  expect(commitChange).toHaveBeenCalledTimes(1);
});

test('a closed sheet commits nothing', async () => {
  const { runOnce, closeSheet } = await renderOpenSheet();
  const commitChange = jest.fn();
  await closeSheet();

  await act(() => runOnce(commitChange));

  expect(commitChange).not.toHaveBeenCalled();
});

describe('with a pending commit', () => {
  async function startCommit() {
    const sheet = await renderOpenSheet();
    let resolveCommit!: () => void;
    let rejectCommit!: (error: Error) => void;
    const commit = new Promise<void>((resolve, reject) => {
      resolveCommit = resolve;
      rejectCommit = reject;
    });
    await act(() => void sheet.runOnce(() => commit));
    return { ...sheet, resolveCommit, rejectCommit };
  }

  test('success closes the sheet', async () => {
    const { onClose, resolveCommit } = await startCommit();

    await act(resolveCommit);

    expect(onClose).toHaveBeenCalledTimes(1);
  });

  test('success after the sheet is unmounted does not call onClose', async () => {
    const { onClose, unmount, resolveCommit } = await startCommit();
    await unmount();

    await act(resolveCommit);

    expect(onClose).not.toHaveBeenCalled();
  });

  test('a failure after the sheet is closed shows as a toast', async () => {
    const { toast, closeSheet, rejectCommit } = await startCommit();
    await closeSheet();

    await act(() => rejectCommit(new UserFacingError('This wasn’t saved.')));

    expect(toast.showToast).toHaveBeenCalledWith({ message: 'This wasn’t saved.' });
  });
});
