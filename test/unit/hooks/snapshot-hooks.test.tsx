import { act, renderHook } from '@testing-library/react-native';

import { useReplaceData } from '@/hooks/data/use-replace-data';
import { useExportSnapshot } from '@/hooks/data/use-snapshot-file';
import { createBackupLink } from '@/models/backup/backup-link';
import { parseSnapshotText } from '@/models/snapshot/parse-snapshot';

import { makeSnapshot } from '../../support/builders';
import { createHookWrapper } from '../../support/hook-wrapper';
import { makePopulatedSnapshot, openPopulatedDatabase } from '../../support/populated-database';
import { readAllData } from '../../support/test-database';

async function renderWithDatabase<Result>(useHook: () => Result, isConfirmed = true) {
  const { database } = await openPopulatedDatabase();
  const showToast = jest.fn();
  const shareTextFile = jest.fn();
  const dialog = { requestChoice: jest.fn(), requestConfirmation: async () => isConfirmed };
  const services = { files: { shareTextFile }, haptics: { playSuccess: jest.fn() } };

  const wrapper = createHookWrapper({ database, services, dialog, showToast });
  const { result } = await renderHook(useHook, { wrapper });
  return { hook: result.current, database, showToast, shareTextFile };
}

describe('useReplaceData', () => {
  const request = { snapshot: makeSnapshot(), source: 'cloud' } as const;

  test('changes nothing if the user cancels', async () => {
    const { hook, database } = await renderWithDatabase(useReplaceData, false);

    await act(() => hook.replaceData(request));

    expect(await readAllData(database)).toEqual(makePopulatedSnapshot());
  });

  test('commits the changes of extendTransaction with the snapshot', async () => {
    const { hook, database } = await renderWithDatabase(useReplaceData);
    const backupLink = {
      ...createBackupLink('user@example.com'),
      baseRevision: 4,
      dataRevision: 2,
    };
    const onCommit = jest.fn();
    database.subscribe(onCommit);

    await act(() =>
      hook.replaceData({
        ...request,
        extendTransaction: (transaction) => transaction.updateDeviceState({ backupLink }),
      }),
    );

    expect(onCommit).toHaveBeenCalledTimes(1);
    expect(await readAllData(database)).toEqual(request.snapshot);
    expect(await database.read((reader) => reader.deviceState.backupLink)).toEqual(backupLink);
  });

  test('offers Undo in a toast', async () => {
    const { hook, database, showToast } = await renderWithDatabase(useReplaceData);
    await act(() => hook.replaceData(request));

    showToast.mock.lastCall[0].action.onPress();

    await database.waitUntilIdle();
    expect(await readAllData(database)).toEqual(makePopulatedSnapshot());
  });
});

describe('useExportSnapshot', () => {
  test('shares all data and records the time', async () => {
    const { hook, database, shareTextFile } = await renderWithDatabase(useExportSnapshot);

    await act(() => hook.mutateAsync());

    const exportedAt = await database.read((reader) => reader.deviceState.lastExportAt);
    expect(parseSnapshotText(shareTextFile.mock.lastCall[0].text)).toEqual({
      ...makePopulatedSnapshot(),
      exportedAt,
    });
  });

  test('records no export if sharing fails', async () => {
    const { hook, database, shareTextFile } = await renderWithDatabase(useExportSnapshot);
    shareTextFile.mockRejectedValue(new Error('Sharing failed.'));

    await act(() => expect(hook.mutateAsync()).rejects.toThrow('Sharing failed.'));

    expect(await database.read((reader) => reader.deviceState.lastExportAt)).toBeNull();
  });
});
